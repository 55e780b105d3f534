const { version } = require('./package.json');

const APP_ID = 'app.per500.logbook';
const APP_GROUP = `group.${APP_ID}`;
const PAGE = '#0a0a0a';

const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
};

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
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage leaves its files out of the phone's backup unless told otherwise.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
      'com.apple.security.application-groups': [APP_GROUP],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PAGE,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_DISTANCE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Per500 adds the pieces that you log to Health as rowing workouts.',
        NSHealthShareUsageDescription:
          'Per500 only writes rowing workouts. It does not read your health data.',
      },
    ],
    'react-native-health-connect',
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        fonts: ['./node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'],
        widgets: [
          {
            name: 'Week',
            label: 'This week',
            description: 'Your meters since Monday.',
            minWidth: '140dp',
            minHeight: '110dp',
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 1_800_000,
          },
        ],
      },
    ],
    './plugins/withStorageSize',
  ],
  extra: { appGroup: APP_GROUP },
  experiments: { typedRoutes: true, reactCompiler: true },
};
