const { inlineRequiresPlugin } = require('metro-transform-plugins');

// Test modules register hooks as they load, so their imports must stay eager.
const inlineRequiresPreset = () => ({
  overrides: [{ exclude: /\/tests\/|\/jest/, plugins: [inlineRequiresPlugin] }],
});

// As in the store build, a module runs on first use. Presets run from last to first.
module.exports = { presets: [inlineRequiresPreset, 'babel-preset-expo'] };
