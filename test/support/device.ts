import { Platform } from 'react-native';
import { DECISION_FORMAT } from '@/lib/persistence/decisionFormat';
import { createFakeAsset, type FakeAsset } from '@/test/fakes/createFakeAsset';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import type { Choice } from '@/types/decision.types';
import type { AccessState } from '@/types/media.types';
import type { DevicePlatform } from '@/types/services.types';

/** The platform of the running Jest preset. */
export const PLATFORM: DevicePlatform = Platform.OS === 'android' ? 'android' : 'ios';

export function createDevice(assets: FakeAsset[], access: AccessState = 'full'): FakeServices {
  return createFakeServices({ platform: PLATFORM, assets, access });
}

/** Creates `count` assets, oldest first. Without a `creationTime` they are from June 2025. */
export function createAssets(count: number, overrides: Partial<FakeAsset> = {}): FakeAsset[] {
  return Array.from({ length: count }, (_, index) => {
    const asset = createFakeAsset(overrides);
    const creationTime = overrides.creationTime ? overrides.creationTime + index : asset.creationTime;
    const fingerprint = overrides.fingerprint ?? (PLATFORM === 'android' ? asset.fileName : null);
    return { ...asset, creationTime, fingerprint };
  });
}

/** Reads the choices in the device's key-value store, by asset id. */
export function getStoredChoices(device: FakeServices): Record<string, Choice> {
  const choices: Record<string, Choice> = {};
  for (const [key, value] of device.keyValue.values) {
    if (!key.startsWith(DECISION_FORMAT.keyPrefix)) continue;
    for (const [assetId, choice] of JSON.parse(value) as [string, Choice][]) choices[assetId] = choice;
  }
  return choices;
}
