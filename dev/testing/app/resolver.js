const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const NATIVE_ENTRY_PACKAGES = [
  'recoil',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-svg',
];
// The app calls a real server in the test process, so these need their Node builds.
const NODE_BUILD_PACKAGES = ['axios', 'yaml'];

/** Selects the `react-native` entry of a package, as Metro does. */
function selectNativeEntry(manifest) {
  return NATIVE_ENTRY_PACKAGES.includes(manifest.name)
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    conditions: NODE_BUILD_PACKAGES.includes(request)
      ? ['node', 'require', 'default']
      : options.conditions,
    packageFilter: selectNativeEntry,
  });
