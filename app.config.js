const { version } = require('./package.json');

const APP_ID = 'app.per500.logbook';
const PAGE = '#0a0a0a';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Per500',
  slug: 'per500',
  scheme: 'per500',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage leaves its files out of the phone's backup unless told otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PAGE,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE }],
    './plugins/withStorageSize',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
