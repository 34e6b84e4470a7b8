import type { ExpoConfig } from 'expo/config';
import en from './locales/en.json';

const APP_ID = 'app.bahane';
const BACKDROP = '#0A0705';
const ACCENT = '#C86A3A';

// The app checks these when it starts, and names any that is missing.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('BAHANE_'));

export default {
  name: 'Bahane',
  slug: 'bahane',
  scheme: 'bahane',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKDROP,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', tr: './locales/tr.json' },
  extra: Object.fromEntries(settings),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKDROP },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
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
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    '@sentry/react-native/expo',
  ],
} satisfies ExpoConfig;
