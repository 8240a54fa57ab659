import { AppState } from 'react-native';

import { createClock } from './clock';

const HERMES_CACHE_SIZE = 32;

/** Returns the distinct instants whose UTC offset `action` reads. */
function recordOffsetReads(action) {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  action();
  const instants = new Set(getTimezoneOffset.mock.contexts.map((date) => date.getTime()));
  getTimezoneOffset.mockRestore();
  return instants;
}

beforeEach(() => {
  jest.useFakeTimers();
  createClock();
});
afterEach(() => jest.useRealTimers());

it('overflows the time-zone cache of Hermes when the app returns to the foreground', () => {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  expect(recordOffsetReads(() => listener('active')).size).toBeGreaterThan(HERMES_CACHE_SIZE);
});

it('overflows the time-zone cache of Hermes each minute', () => {
  expect(recordOffsetReads(() => jest.advanceTimersByTime(60_000)).size).toBeGreaterThan(HERMES_CACHE_SIZE);
});
