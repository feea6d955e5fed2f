const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Metro prefers a package's `react-native` entry to its `main`, which is compiled for browsers. */
const preferNativeEntry = (manifest) =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferNativeEntry });
