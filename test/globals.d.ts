// Provided by setup/environment.js.
declare const nodeFetch: typeof fetch;
declare const sqliteConnections: import('better-sqlite3').Database[];
declare function setTimeZone(timeZone: string): void;
