import { introspectConfig, type IntrospectedConfig } from './introspectConfig';

const releaseConfig = introspectConfig();
const { manifest, gradleProperties } = releaseConfig._internal.modResults.android;
const applicationAttributes = manifest.manifest.application?.[0].$;

/** A blocked permission is also removed from the manifests of all libraries. */
function listPermissions(config: IntrospectedConfig, { isBlocked }: { isBlocked: boolean }): string[] {
  const elements = config._internal.modResults.android.manifest.manifest['uses-permission'] ?? [];
  return elements
    .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

test('identifies the app', () => {
  expect(releaseConfig.android?.package).toBe('app.rollsift');
});

test('requests photo and video permissions only', () => {
  expect(listPermissions(releaseConfig, { isBlocked: false })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ]);
});

test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])('blocks %s by default', (permission) => {
  expect(listPermissions(releaseConfig, { isBlocked: true })).toContain(permission);
});

test('does not block ACCESS_NETWORK_STATE, which expo-network and expo-image use', () => {
  expect(listPermissions(releaseConfig, { isBlocked: true })).not.toContain('ACCESS_NETWORK_STATE');
});

test('does not block INTERNET in the development variant', () => {
  expect(introspectConfig('development').android?.blockedPermissions).not.toContain('android.permission.INTERNET');
});

test('disables backup', () => {
  expect(applicationAttributes).toMatchObject({ 'android:allowBackup': 'false' });
});

test('declares its languages and right-to-left support', () => {
  expect(applicationAttributes).toMatchObject({
    'android:localeConfig': '@xml/locales_config',
    'android:supportsRtl': 'true',
  });
});

test.each([
  ['android.minSdkVersion', '30'],
  ['AsyncStorage_db_size_in_MB', '256'],
])('sets the Gradle property %s to %s', (key, value) => {
  expect(gradleProperties).toContainEqual({ type: 'property', key, value });
});
