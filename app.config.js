const { version } = require('./package.json');

const APPLICATION_ID = 'app.tripoint.mobile';
const BACKGROUND_COLOR = '#09090B';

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es', 'de', 'pt', 'uk'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Tripoint uses your location only to centre the map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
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
