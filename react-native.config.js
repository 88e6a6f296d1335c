module.exports = {
  dependencies: {
    // On iOS the app reads shared images from its App Group, so it needs none of this package's native code.
    'react-native-receive-sharing-intent': { platforms: { ios: null } },
  },
};
