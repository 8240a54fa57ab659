/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DailyVerseWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // iOS 17 adds containerBackground and mirrors shapes in right-to-left layouts.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: '#FFDE9C',
    $widgetBackground: { light: '#00494F', dark: '#0B2429' },
    skyTop: { light: '#00494F', dark: '#0B2429' },
    skyBottom: { light: '#076B6A', dark: '#124042' },
    farHill: { light: '#0B7773', dark: '#174A4B' },
    nearHill: { light: '#045A5B', dark: '#0F3335' },
    pill: { light: '#003C41', dark: '#081D20' },
    sun: '#FFDE9C',
  },
});
