import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';

const BRAND_BACKGROUND = '#0D1522';
// Android's default of 6 MB is less than the synced rows of a large club.
const ASYNC_STORAGE_SIZE_MB = 200;

const config: ExpoConfig = {
  name: 'Splitline',
  slug: 'splitline',
  scheme: 'splitline',
  version: '0.2.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: 'app.splitline',
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ITSAppUsesNonExemptEncryption: false,
      // "Save Image" in the share sheet needs this key.
      NSPhotoLibraryAddUsageDescription: englishTexts.ios.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: 'app.splitline',
    // Android issues a push token only to a build that has this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy children's records off the phone, out of reach of a deletion.
    allowBackup: false,
    // Expo's template requests it for the development overlay, whose debug manifest has its own entry.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-video',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#3FE0B6', defaultChannel: 'club' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: englishTexts.ios.NSMicrophoneUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
      },
    ],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
    { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
  ];
  return gradleConfig;
});
