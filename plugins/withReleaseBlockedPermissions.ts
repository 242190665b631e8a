import path from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes `permissions` in the manifest of Android's release build type, which overrides the main manifest and those
 * of all libraries. A release build therefore lacks them even if android/ was generated for development.
 */
const withReleaseBlockedPermissions: ConfigPlugin<{ permissions: string[] }> = (config, { permissions }) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': permissions.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      };
      await XML.writeXMLAsync({
        path: path.join(androidConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: { manifest },
      });
      return androidConfig;
    },
  ]);

export default withReleaseBlockedPermissions;
