import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import fontFiles from './src/constants/fontFiles.json';

const APPLICATION_ID = 'com.dailybiblejournal.app';
const BUILD_NUMBER = 1;

const FACE_ID_DESCRIPTIONS = {
  en: 'Face ID unlocks your journal.',
  hr: 'Face ID otključava tvoj dnevnik.',
  ar: 'يُستخدم Face ID لفتح قفل يومياتك.',
  pt: 'O Face ID desbloqueia seu diário.',
  fr: 'Face ID déverrouille votre journal.',
  de: 'Face ID entsperrt dein Tagebuch.',
  es: 'Face ID desbloquea tu diario.',
};

/** The Android template and libraries declare these for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Push messages and launcher badges, from expo-notifications' dependencies.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Expo CLI evaluates this file with NODE_ENV=production for each release bundle, so the build fails, not the app. */
function validateReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A release bundle requires EXPO_PUBLIC_API_URL to be an https:// URL; received "${apiUrl}". See .env.example.`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  validateReleaseApiUrl();
  return {
    name: 'Daily Bible Journal',
    slug: 'daily-bible-journal',
    version,
    scheme: 'dailybiblejournal',
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    primaryColor: '#007474',
    userInterfaceStyle: 'automatic',
    locales: Object.fromEntries(
      Object.entries(FACE_ID_DESCRIPTIONS).map(([language, description]) => [
        language,
        { ios: { NSFaceIDUsageDescription: description } },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: './assets/adaptive-background.png',
        foregroundImage: './assets/adaptive-foreground.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
    },
    plugins: [
      // Mods run in reverse order of this list, so this entry must precede expo-notifications.
      './plugins/withoutPushEntitlement.ts',
      './plugins/withVerseWidgetReceiver.ts',
      './plugins/withKnownRegions.ts',
      '@bacons/apple-targets',
      '@react-native-community/datetimepicker',
      '@react-native-vector-icons/feather',
      ['expo-font', { fonts: Object.values(fontFiles) }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_DESCRIPTIONS.en }],
      // supportsRTL and forcesRTL stay unset: either one overwrites I18nManager.forceRTL on each launch.
      ['expo-localization', { supportedLocales: Object.keys(FACE_ID_DESCRIPTIONS) }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#007474' }],
      // The plugin's backup rules include only shared preferences, which would omit the journal's database.
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_DESCRIPTIONS.en }],
      // The splash screen and the recovery screen's header are dark, and precede the app's StatusBar component.
      ['expo-status-bar', { style: 'light' }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#00494F',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#121819' },
        },
      ],
    ],
  };
}
