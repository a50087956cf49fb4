const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** What each layer may not import. Imports run one way: app, features, store, domain, types. */
const FORBIDDEN = {
  app: ['dev', 'test', 'platform'],
  src: ['app', 'dev', 'platform', 'scripts', 'test'],
  'src/components': ['src/features', 'src/store', 'src/domain', 'src/content'],
  'src/store': ['src/features', 'src/components', 'src/content'],
  'src/domain': ['src/features', 'src/components', 'src/store', 'src/content', 'src/hooks'],
  'src/types': ['src/features', 'src/components', 'src/store', 'src/domain', 'src/content'],
  platform: ['dev', 'test'],
};

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'out'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes may lack it, though Node and browsers have it.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
