import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';
import withReleaseBlockedPermissions from '@/plugins/withReleaseBlockedPermissions';
import { introspectConfig } from './introspectConfig';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'rollsift-'));

// Introspection skips plugins that write files, so the plugin runs here with the options that app.config.ts gives it.
beforeAll(async () => {
  const { name, slug, plugins = [] } = introspectConfig('development');
  const [, options] = plugins.find(([pluginPath]) => pluginPath === './plugins/withReleaseBlockedPermissions') ?? [];
  const config = withReleaseBlockedPermissions({ name, slug }, options);
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW'])(
  'removes %s from the release build type of a project generated for development',
  (permission) => {
    const manifest = readFileSync(path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'), 'utf8');

    expect(manifest).toContain(
      `<uses-permission android:name="android.permission.${permission}" tools:node="remove"/>`,
    );
  },
);
