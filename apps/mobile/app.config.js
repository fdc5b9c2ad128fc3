const palette = require('@lukoshko/core/palette.json');

const { env } = process;
const picture = (name) => require.resolve(`./src/assets/${name}.png`);

const CAMERA = 'Камера нужна, чтобы отправить фото в чат.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Лукошко',
  slug: 'lukoshko',
  scheme: 'lukoshko',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: palette.white,
  icon: picture('icon'),
  ios: {
    bundleIdentifier: 'ru.lukoshko.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'ru', NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: 'ru.lukoshko.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: picture('emblem'),
      monochromeImage: picture('outline'),
      backgroundColor: palette.primary.tint,
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_FINE_LOCATION',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'ru' },
  plugins: [
    require.resolve('./without-remote-push'),
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: picture('emblem'), imageWidth: 240, backgroundColor: palette.white }],
    ['expo-localization', { supportedLocales: ['ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Доступ к фото нужен, чтобы отправить снимок в чат.',
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Геопозиция нужна, чтобы показать ближайшие магазины.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: picture('outline'), color: palette.primary.text }],
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_KEY }],
    ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
  ],
  extra: {
    apiUrl: env.API_URL,
    hasMapsKey: Boolean(env.GOOGLE_MAPS_KEY),
    mapTilesUrl: env.MAP_TILES_URL,
    sentryDsn: env.SENTRY_DSN,
  },
};
