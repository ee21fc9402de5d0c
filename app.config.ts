import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// The server allows the sign-in redirect to this scheme, and addresses iOS pushes to this id.
const APP_ID = 'com.counterdesk.staff';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const ICON_COLOR = '#00A3E4';

const config: ExpoConfig = {
  name: 'Counterdesk',
  slug: 'counterdesk',
  version,
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet needs it.
      NSPhotoLibraryAddUsageDescription: 'Counterdesk saves an image from a ticket when you ask.',
    },
    // Lets an urgent ticket break through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The cache holds the stores' messages, which must not reach a personal cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_COLOR,
    },
    // Expo's template and libraries add these for features that the app does not use.
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F8F9FA',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ICON_COLOR, defaultChannel: 'tickets' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Counterdesk uses the camera to attach a photo to a reply or a note.',
        photosPermission: 'Counterdesk attaches the photos you choose to a reply or a note.',
        microphonePermission: false,
      },
    ],
    // The interface is English, and its swipe actions assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
