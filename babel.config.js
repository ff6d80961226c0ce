module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies every helper newer than 7.0 into each file that uses it.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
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
