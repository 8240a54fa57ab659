import logger from '@nozbe/watermelondb/utils/common/logger';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

// The Node dispatcher runs the SQLite adapter's real SQL on better-sqlite3.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.native.js', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);
// The environment closes these connections after the file's last test.
jest.mock(
  'better-sqlite3',
  () =>
    class extends jest.requireActual('better-sqlite3') {
      constructor(...parameters) {
        super(...parameters);
        globalThis.sqliteConnections.push(this);
      }
    },
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Animations would go on updating state after a test's assertions.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: () => true,
}));
// FlashList renders only the rows that fit, so it needs a measured viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
fc.configureGlobal({ seed: 20270110 });
logger.silence();
afterEach(() => setTimeZone('UTC'));
