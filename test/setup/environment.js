const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes what Jest's sandbox hides: Node's own fetch, and the process's time zone. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.nodeFetch = fetch;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
