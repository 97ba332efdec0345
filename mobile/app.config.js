const { version } = require('./package.json');
const { colours } = require('./src/styles/theme/colours.json');

const { env } = process;
const APP_ID = env.APP_ID ?? 'app.visitorcompanion';
const BUILD_NUMBER = env.BUILD_NUMBER ?? '1';

/** What the system shows for the app. The Arabic is model-translated. */
const WORDING = {
  en: {
    name: 'Visitor Companion',
    location: 'Your location shows what is nearest, and where you are in an emergency. It stays on this device.',
    photos: 'Choose a photo to share.',
  },
  ar: {
    name: 'رفيق الزائر',
    location: 'يُستخدم موقعك لعرض الأقرب إليك ولتحديد مكانك عند الطوارئ. يبقى على هذا الجهاز.',
    photos: 'اختر صورة لمشاركتها.',
  },
};

const locale = ({ name, location, photos }) => ({
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: location,
    NSPhotoLibraryUsageDescription: photos,
  },
  android: { app_name: name },
});

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

module.exports = {
  name: WORDING.en.name,
  slug: 'visitor-companion',
  scheme: 'visitorcompanion',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: locale(WORDING.en), ar: locale(WORDING.ar) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleLocalizations: Object.keys(WORDING),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colours.primary },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { ...(env.EAS_PROJECT_ID && { eas: { projectId: env.EAS_PROJECT_ID } }) },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colours.primary }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WORDING.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: WORDING.en.photos, cameraPermission: false, microphonePermission: false },
    ],
    // Its backup rules also keep the app's files out of Android's phone-to-phone transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-notifications', { icon: './assets/notification.png', color: colours.primary }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS,
        androidGoogleMapsApiKey: env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID,
      },
    ],
    './plugins/withoutICloudBackup',
  ],
};
