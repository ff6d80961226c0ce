module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // Linking would copy the full icon font. The subset from `npm run icons` ships instead.
    '@react-native-vector-icons/material-design-icons': {
      platforms: { android: null, ios: null },
    },
    // Sentry runs with `enableNative: false`, so its native SDKs are not linked.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
  },
};
