import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';

export interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; expoPlist: Record<string, unknown> };
      android: { manifest: AndroidManifest; gradleProperties: AndroidConfig.Properties.PropertiesItem[] };
    };
  };
}

/** Runs the config plugins without writing files. Without `appVariant`, the result is the release configuration. */
export function introspectConfig(appVariant?: 'development'): IntrospectedConfig {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, commandArguments, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output) as IntrospectedConfig;
}
