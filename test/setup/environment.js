const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const GARBAGE_COLLECTION_THRESHOLD_BYTES = 300_000_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** Exposes what Jest's sandbox hides: Node's own fetch, and the process's time zone. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  pendingTimers = new Set();
  sqliteConnections = [];

  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.nodeFetch = fetch;
    this.global.sqliteConnections = this.sqliteConnections;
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

  /** Jest kills a worker that takes more than 500 ms to exit, and prints a warning. */
  async teardown() {
    // These libraries leave timers that cannot be cancelled: WatermelonDB's check for a stuck writer,
    // lodash.debounce after `flush`, and React Query's cache expiry.
    this.pendingTimers.forEach((timer) => clearTimeout(timer));
    this.pendingTimers.clear();
    // WatermelonDB has no way to close a connection, and each holds a page cache of up to 16 MB.
    this.sqliteConnections.splice(0).forEach((connection) => connection.close());
    await super.teardown();
    // Releasing the garbage of several test files at exit would also take too long.
    if (process.memoryUsage().heapUsed > GARBAGE_COLLECTION_THRESHOLD_BYTES) collectGarbage();
  }
};
