module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Metro does not tree-shake; this imports only the Paper modules in use.
      plugins: ['react-native-paper/babel'],
    },
  },
};
