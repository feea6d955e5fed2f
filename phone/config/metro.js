const { getDefaultConfig } = require('expo/metro-config');

module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // Expo's import transform defines a getter per export, which adds 0.3 MB over Babel's.
      experimentalImportSupport: false,
      // A module runs when it is first used, so launch pays only for the first screen.
      inlineRequires: true,
    },
  });
  return config;
};
