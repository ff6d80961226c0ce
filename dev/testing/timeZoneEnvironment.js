const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds a global `setTimeZone(name)`. A test's `process.env` is a copy, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
