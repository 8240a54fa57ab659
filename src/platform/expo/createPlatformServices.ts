import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { PlatformServices } from '@/platform/PlatformServices';

import { resolveApiUrl } from './apiUrl';
import { createClock } from './clock';
import { createDatabaseAdapter } from './databaseAdapter';
import { deviceAuthentication } from './deviceAuthentication';
import { files } from './files';
import { layoutDirection } from './layoutDirection';
import { createNetwork } from './network';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { computeSha256 } from './sha256';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { createWidgetStorage } from './widgetStorage';

function getFirstWeekday(): number | null {
  // expo-localization numbers Sunday as 1.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday === null ? null : firstWeekday - 1;
}

export function createPlatformServices(): PlatformServices {
  return {
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    appVersion: Constants.expoConfig?.version ?? '',
    createDatabaseAdapter,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getFirstWeekday,
    computeSha256,
    setColorScheme: Appearance.setColorScheme,
    clock: createClock(),
    deviceAuthentication,
    files,
    layoutDirection,
    network: createNetwork(),
    reminders,
    secureStorage,
    sharing,
    widgetStorage: createWidgetStorage(),
    TimePicker,
  };
}
