import assert from 'node:assert/strict';

import { exportPhoneBundles } from './exportPhoneBundles';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\/(lokijs|react-native-web|better-sqlite3|idb-keyval)\//;

for (const { platform, sizeBytes, sources } of exportPhoneBundles(['android', 'ios'])) {
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
  console.log(`${platform}: ${sources.length} modules, ${sizeBytes} bytes, no development code`);
}
