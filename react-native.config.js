module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // Sentry runs with `enableNative: false`, so its native SDKs are not linked.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
  },
};
