const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes what Jest's sandbox hides: Node's own fetch, and the process's time zone. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  pendingTimers = new Set();

  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.nodeFetch = fetch;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeout = (callback, ...parameters) => {
      const timer = setTimeout(
        (...callbackArguments) => {
          this.pendingTimers.delete(timer);
          callback(...callbackArguments);
        },
        ...parameters,
      );
      this.pendingTimers.add(timer);
      return timer;
    };
  }

  /**
   * Clears the timeouts that libraries offer no way to cancel, which would keep the worker alive: WatermelonDB's
   * check for a stuck writer, the one that lodash.debounce leaves after `flush`, and React Query's cache expiry.
   */
  async teardown() {
    this.pendingTimers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
