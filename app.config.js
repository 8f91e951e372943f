const { version } = require('./package.json');

const APPLICATION_ID = 'app.tripoint.mobile';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#09090B';

/** The text of iOS's location prompt, in each interface language. */
const LOCATION_USAGE = {
  en: 'Tripoint uses your location only to centre the map.',
  fr: 'Tripoint utilise votre position uniquement pour centrer la carte.',
  es: 'Tripoint usa tu ubicación solo para centrar el mapa.',
  de: 'Tripoint verwendet deinen Standort nur, um die Karte zu zentrieren.',
  pt: 'O Tripoint usa sua localização apenas para centralizar o mapa.',
  uk: 'Tripoint використовує вашу геолокацію лише для центрування мапи.',
};

/** Never shown. App Store Connect rejects an upload without it, as expo-location links Core Motion. */
const MOTION_USAGE = 'Tripoint does not read your motion or fitness activity.';

const locales = Object.fromEntries(
  Object.entries(LOCATION_USAGE).map(([language, text]) => [
    language,
    { ios: { NSLocationWhenInUseUsageDescription: text } },
  ]),
);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tripoint',
  slug: 'tripoint',
  scheme: 'tripoint',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The template and libraries declare these. An approximate position centres the map.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    // No interface language is right-to-left, yet Android would mirror the layout on an Arabic phone.
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_USAGE), supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_USAGE,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#7C3AED', defaultChannel: 'briefs' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-video', { supportsPictureInPicture: true }],
  ],
};
