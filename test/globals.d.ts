// Provided by setup/environment.js.
declare const nodeFetch: typeof fetch;
declare function setTimeZone(timeZone: string): void;
