const path = require('node:path');

const locales = require('./assets/locales.json');
const { version } = require('./package.json');
const { withPlanBackupExclusion } = require('./plugins/withPlanBackupExclusion');

const { env } = process;
const BACKGROUND_COLOR = '#081120';
const APPLICATION_ID = env.PAFTA_APPLICATION_ID ?? 'app.pafta';
// The reserved .invalid domain never resolves, so a build without these settings calls no host.
const API_BASE_URL = env.PAFTA_API_URL ?? 'https://pafta.invalid';
const LINK_BASE_URL = env.PAFTA_LINK_URL ?? API_BASE_URL;
const LINK_HOST = new URL(LINK_BASE_URL).hostname;

// Absolute, since the dev entries reuse this configuration from their own directories.
const resolveAsset = (assetPath) => path.join(__dirname, 'assets', assetPath);

module.exports = {
  name: 'Pafta',
  slug: 'pafta',
  scheme: 'pafta',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolveAsset('images/icon.png'),
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: [`applinks:${LINK_HOST}`],
    appStoreUrl: env.PAFTA_APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Save Image in the card's share sheet needs this key.
      NSPhotoLibraryAddUsageDescription: locales.en.ios.NSPhotoLibraryAddUsageDescription,
      // App Store Connect requires a key for each linked API; react-native-share links this one.
      NSPhotoLibraryUsageDescription: 'Pafta does not read your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    googleServicesFile: env.PAFTA_GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('images/mark.png'),
      monochromeImage: resolveAsset('images/mark-monochrome.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        data: [{ scheme: 'https', host: LINK_HOST, pathPrefix: '/p/' }],
        category: ['BROWSABLE', 'DEFAULT'],
      },
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is ended at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('images/mark.png'),
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locales.en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // `false` leaves Core Motion linked without its key, which App Store Connect rejects.
        motionUsagePermission: 'Pafta does not read your motion activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: resolveAsset('images/notification.png'), color: '#2563eb' }],
    'expo-background-task',
    withPlanBackupExclusion,
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
  extra: {
    apiBaseUrl: API_BASE_URL,
    linkBaseUrl: LINK_BASE_URL,
    eas: { projectId: env.PAFTA_EXPO_PROJECT_ID },
  },
};
