module.exports = {
  dependencies: {
    // Android draws a solid background instead.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
