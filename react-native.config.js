module.exports = {
  dependencies: {
    // toastify depends on these icon fonts, 3.8 MB on iOS, and the app's own toast uses none.
    'react-native-vector-icons': { platforms: { ios: null, android: null } },
  },
};
