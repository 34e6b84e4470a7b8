import type { ExpoConfig } from 'expo/config';
import en from './locales/en.json';

const APP_ID = 'app.bahane';
const BACKDROP = '#0A0705';
const ACCENT = '#C86A3A';

// The app checks these when it starts, and names any that is missing.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('BAHANE_'));
const buildNumber = process.env.BUILD_NUMBER ?? '1';

// Libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const collected = (types: string[], purposes: string[], { isLinked = true } = {}) =>
  types.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['AppFunctionality', ...purposes].map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  }));

// Keep this in step with the privacy notice, in domain/src/account/legal.
const COLLECTED_DATA = [
  ...collected(['Name', 'EmailAddress', 'UserID', 'DeviceID', 'PurchaseHistory'], []),
  ...collected(['PhotosorVideos', 'EmailsOrTextMessages', 'OtherUserContent'], []),
  ...collected(['CoarseLocation'], ['ProductPersonalization', 'DeveloperAdvertising']),
  ...collected(['ProductInteraction', 'OtherDataTypes'], ['ProductPersonalization', 'Analytics']),
  ...collected(['CrashData'], [], { isLinked: false }),
];

// What the libraries' own manifests give. Apple does not read those of statically linked pods.
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

export default {
  name: 'Bahane',
  slug: 'bahane',
  scheme: 'bahane',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKDROP,
  primaryColor: ACCENT,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', tr: './locales/tr.json' },
  extra: Object.fromEntries(settings),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKDROP,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKDROP },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      { photosPermission: en.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the module links Core Motion, and Apple refuses that without a text.
        motionUsagePermission: en.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    '@sentry/react-native/expo',
  ],
} satisfies ExpoConfig;
