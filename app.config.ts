import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import englishCatalogue from './locales/catalogues/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.rollsift';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const NAVY = '#1A3A52';

const CATALOGUE_DIRECTORY = path.join(__dirname, 'locales/catalogues');
const SUPPORTED_LOCALES = ['en', 'ja', 'ko', 'zh-Hans', 'zh-Hant', 'es', 'fr', 'de', 'it', 'pt-BR', 'ru', 'ar', 'hi'];

/** iOS terminates an app without the Add text when the user chooses Save Image or Save Video in the share sheet. */
function readPermissionTexts(languageTag: string) {
  const catalogueText = readFileSync(path.join(CATALOGUE_DIRECTORY, `${languageTag}.json`), 'utf8');
  return (JSON.parse(catalogueText) as typeof englishCatalogue).iosPermissions;
}

/** Declared by libraries or by the project template, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
/** Needed only to load the bundle from Metro and to draw the development overlays. */
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

/** Apple's required-reason API categories, each with the reason code that applies. */
const PRIVACY_REASONS = {
  // Shows the free space to the user.
  NSPrivacyAccessedAPICategoryDiskSpace: '85F4.1',
  // Reads the metadata of files in the app's container.
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  // React Native measures elapsed time.
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  // React Native and Expo read the app's own settings.
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const isDevelopment = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Rollsift',
  slug: 'rollsift',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(
    SUPPORTED_LOCALES.map((languageTag) => [languageTag, { ios: readPermissionTexts(languageTag) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Asset ids are row numbers, so decisions restored on another phone would refer to other photos.
    allowBackup: false,
    blockedPermissions: isDevelopment ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    // Android 11 (API 30) is the first version with a system trash and a delete prompt.
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: SUPPORTED_LOCALES }],
    [
      'expo-media-library',
      {
        photosPermission: englishCatalogue.iosPermissions.NSPhotoLibraryUsageDescription,
        savePhotosPermission: englishCatalogue.iosPermissions.NSPhotoLibraryAddUsageDescription,
        granularPermissions: ['photo', 'video'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY }],
    ['./plugins/withAsyncStorageSize', { maxSizeMb: 256 }],
    ['./plugins/withReleaseBlockedPermissions', { permissions: DEVELOPMENT_PERMISSIONS }],
  ],
};

export default config;
