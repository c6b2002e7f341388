const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads a library's `react-native` entry, which is its source. Worklets
// do not survive the CommonJS builds that Jest would load from `main`.
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
