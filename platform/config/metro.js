const { getDefaultConfig } = require('expo/metro-config');

/** With inline requires, a screen or a subtest's questions load on first use and not at launch. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
