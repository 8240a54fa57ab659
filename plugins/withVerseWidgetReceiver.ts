import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const RECEIVER_NAME = 'com.dailybiblejournal.widget.VerseWidgetProvider';

// Android exempts the last three from its limit on implicit broadcasts to manifest receivers.
const ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.LOCALE_CHANGED',
];

const RECEIVER = {
  $: {
    'android:name': RECEIVER_NAME,
    'android:exported': 'false' as const,
    'android:label': '@string/verse_widget_name',
  },
  'intent-filter': [{ action: ACTIONS.map((action) => ({ $: { 'android:name': action } })) }],
  'meta-data': [
    { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/verse_widget_info' } },
  ],
};

/** Registers the AppWidgetProvider of modules/verse-widget in the Android manifest. */
const withVerseWidgetReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      ({ $ }) => $['android:name'] !== RECEIVER_NAME,
    );
    application.receiver = [...otherReceivers, RECEIVER];
    return modConfig;
  });

export default withVerseWidgetReceiver;
