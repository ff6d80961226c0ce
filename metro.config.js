const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Leaves Sentry's browser-only replay and feedback packages out of the bundle.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
