const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** The whole app under one of Expo's phone presets, compiled as it ships. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/platform/*.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mock-native.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  moduleNameMapper,
});

// Day rules are tested across this zone's daylight saving changes.
process.env.TZ = 'America/New_York';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
