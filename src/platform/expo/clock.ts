import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import type { Clock } from '@/platform/PlatformServices';

// Hermes caches 32 intervals and joins instants up to 19 days apart, so these instants cannot all be cached.
const SAMPLE_COUNT = 48;
const SAMPLE_SPACING_MS = 60 * millisecondsInDay;

/**
 * Hermes caches the UTC offset and compares it with the system's only on a cache miss. React Native never
 * resets that cache, so `Date` would keep the time zone of the launch: https://github.com/facebook/hermes/issues/1751
 */
function refreshTimeZone(): void {
  const now = Date.now();
  for (let index = 1; index <= SAMPLE_COUNT; index += 1) {
    new Date(now + index * SAMPLE_SPACING_MS).getTimezoneOffset();
  }
}

/** Must be called before the first render, so that its AppState listener runs before those that read the date. */
export function createClock(): Clock {
  AppState.addEventListener('change', refreshTimeZone);
  setInterval(refreshTimeZone, millisecondsInMinute);
  return { now: () => Date.now() };
}
