// Lets this file and its plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { palettes } from './src/ui/theme';

/** The app's name in both stores. The iCloud container and the `.mypreset` type follow from it. */
const IDENTIFIER = 'app.safelight.editor';

/** Libraries ask for these. The system's picker and a save to the library need none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];

/** Apple's codes for why the app, React Native or Expo calls each kind of API. */
const API_REASONS = {
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Safelight',
  slug: 'safelight',
  scheme: 'safelight',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/dark.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    icon: {
      light: './assets/icon/light.png',
      dark: './assets/icon/dark.png',
      tinted: './assets/icon/tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([kind, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${kind}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/icon/mark.png',
      monochromeImage: './assets/icon/mark.png',
      backgroundColor: palettes.dark.ground,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    [
      'expo-build-properties',
      {
        // From Android 11 on, saving a photo needs no storage permission.
        android: { minSdkVersion: 30 },
        // An app built with Xcode 27 does not launch without this.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission:
          'Safelight opens the photos that you pick, and finds their originals again when you return to an edit. They never leave this device.',
        savePhotosPermission: 'Safelight saves your edited photos to your library.',
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/mark.png',
        imageWidth: 200,
        backgroundColor: palettes.light.ground,
        dark: { image: './assets/icon/mark.png', backgroundColor: palettes.dark.ground },
      },
    ],
    './modules/cloud-backup/plugin.ts',
    './plugins/android-privacy.ts',
    './plugins/large-heap.ts',
    './plugins/open-with.ts',
  ],
};

export default config;
