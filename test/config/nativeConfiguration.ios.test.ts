import { LANGUAGES } from '@/locales/languages';
import { version } from '@/package.json';
import { introspectConfig } from './introspectConfig';

const config = introspectConfig();
const { infoPlist, expoPlist } = config._internal.modResults.ios;

test('identifies the app', () => {
  expect(config.ios?.bundleIdentifier).toBe('app.rollsift');
  expect(infoPlist).toMatchObject({ CFBundleDisplayName: 'Rollsift', CFBundleShortVersionString: version });
});

test('follows the system appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('declares usage only for reading the photo library and for saving from the share sheet', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // expo-dev-client adds the local network key, and an Xcode build phase that removes it from release builds.
  expect(usageKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('suppresses the automatic limited-access alert', () => {
  expect(infoPlist.PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
});

test('declares the 13 languages', () => {
  const expectedLocales = 'en ja ko zh-Hans zh-Hant es fr de it pt-BR ru ar hi'.split(' ');

  expect(infoPlist.CFBundleLocalizations).toEqual(expectedLocales);
});

test('has no over-the-air updates', () => {
  expect(expoPlist.EXUpdatesEnabled).toBe(false);
  expect(expoPlist).not.toHaveProperty('EXUpdatesURL');
});

test('declares no tracking and no collected data', () => {
  expect(config.ios?.privacyManifests).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
});

test('declares the reason for displaying disk space', () => {
  expect(config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['85F4.1'],
  });
});

test.each(Object.entries(LANGUAGES))(
  'declares %s with the permission texts of its catalogue',
  (languageTag, { catalogue }) => {
    expect(infoPlist.CFBundleLocalizations).toContain(languageTag);
    expect(config.locales?.[languageTag]).toEqual({ ios: catalogue.iosPermissions });
  },
);
