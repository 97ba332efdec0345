const { version } = require('./package.json');
const { colours } = require('./src/styles/theme/colours.json').light;

const { env } = process;
const APP_ID = env.APP_ID ?? 'app.visitorcompanion';
const BUILD_NUMBER = env.BUILD_NUMBER ?? '1';

/** What the system shows for the app. The Arabic is model-translated. */
const WORDING = {
  en: {
    name: 'Visitor Companion',
    location: 'Your location shows what is nearest, and where you are in an emergency. It stays on this device.',
    photos: 'Choose a photo to share, or a picture of a passport or travel document.',
    savePhoto: 'Save a picture that you are sharing to your photos.',
    camera: 'The camera reads your passport, boarding passes and QR codes, so that you need not type them.',
    motion: 'The app does not read your motion or fitness activity. Its location component includes this ability.',
  },
  ar: {
    name: 'رفيق الزائر',
    location: 'يُستخدم موقعك لعرض الأقرب إليك ولتحديد مكانك عند الطوارئ. يبقى على هذا الجهاز.',
    photos: 'اختر صورة لمشاركتها، أو صورة لجواز سفر أو وثيقة سفر.',
    savePhoto: 'احفظ الصورة التي تشاركها في صورك.',
    camera: 'تقرأ الكاميرا جواز سفرك وبطاقات الصعود ورموز QR حتى لا تحتاج إلى كتابتها.',
    motion: 'لا يقرأ التطبيق بيانات حركتك أو لياقتك. مكوّن تحديد الموقع فيه يتضمن هذه الإمكانية.',
  },
};

const locale = ({ name, location, photos, savePhoto, camera, motion }) => ({
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: location,
    NSPhotoLibraryUsageDescription: photos,
    NSPhotoLibraryAddUsageDescription: savePhoto,
    NSCameraUsageDescription: camera,
    NSMotionUsageDescription: motion,
  },
  android: { app_name: name },
});

const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // The border view brightens its own window, not the phone.
  'WRITE_SETTINGS',
];

module.exports = {
  name: WORDING.en.name,
  slug: 'visitor-companion',
  scheme: 'visitorcompanion',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: locale(WORDING.en), ar: locale(WORDING.ar) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets an urgent alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleLocalizations: Object.keys(WORDING),
      // For Save Image in the share sheet.
      NSPhotoLibraryAddUsageDescription: WORDING.en.savePhoto,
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
    // iOS 27 ends at launch an app that does not use the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colours.primary }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WORDING.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store refuses a build that links Core Motion, as this module does, without a reason.
        motionUsagePermission: WORDING.en.motion,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: WORDING.en.photos, cameraPermission: WORDING.en.camera, microphonePermission: false },
    ],
    ['expo-camera', { cameraPermission: WORDING.en.camera, microphonePermission: false, recordAudioAndroid: false }],
    // Its backup rules also keep the app's files out of Android's phone-to-phone transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: colours.primary, enableBackgroundRemoteNotifications: true },
    ],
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
