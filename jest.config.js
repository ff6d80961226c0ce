/** Package name prefixes of the dependencies that publish ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@sentry',
  '@bam.tech',
  '@dr.pogodin',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/dev/testing/resolveModule.js',
  testMatch: ['**/__tests__/**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // With an empty cache, the first render of a suite also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
