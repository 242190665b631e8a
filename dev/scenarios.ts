import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { generateAssets } from '@/test/fakes/generateAssets';
import { createSampleAssets } from './library/createSampleAssets';
import type { DevOptions, ScenarioName } from './options';
import type { DevServices } from './services/createDevServices';

interface Scenario {
  /** Replaces the sample library. */
  createAssets?(options: DevOptions, endTime: number): FakeAsset[];
  /** Runs at every launch, before the saved state is restored. */
  configureServices?(services: DevServices): void;
}

const LIMITED_SELECTION_COUNT = 24;
const LARGE_LIBRARY_ASSET_COUNT = 100_000;
/** About 400 GB. */
const CLOUD_LIBRARY_ASSET_COUNT = 40_000;

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  default: {},
  limited: {
    configureServices({ library }) {
      const assetIds = [...library.assets.keys()].filter((_assetId, index) => index % 3 === 0);
      library.setSelection(assetIds.slice(0, LIMITED_SELECTION_COUNT));
      library.setAccess('limited');
    },
  },
  denied: {
    configureServices: ({ library }) => library.setAccess('denied'),
  },
  empty: {
    createAssets: () => [],
  },
  offline: {
    createAssets: ({ platform }, endTime) =>
      createSampleAssets(platform, endTime).map((asset, index) => ({
        ...asset,
        isInCloud: platform === 'ios' && index % 3 !== 0,
      })),
    configureServices: ({ network }) => network.setOnline(false),
  },
  cloud: {
    createAssets: ({ platform, count = CLOUD_LIBRARY_ASSET_COUNT }, endTime) =>
      generateAssets({ platform, count, endTime, cloudRatio: 0.92 }),
    configureServices: ({ mediaContent }) => mediaContent.stallDownloads(),
  },
  slow: {
    configureServices({ mediaLibrary, mediaContent, share }) {
      const controllers = [mediaLibrary, mediaContent, share].flatMap((service) => Object.values(service.calls));
      for (const controller of controllers) controller.delayMs = 1000;
      mediaLibrary.calls.listAssets.delayMs = 3000;
    },
  },
  'partial-delete': {
    configureServices({ library, mediaLibrary }) {
      mediaLibrary.retainedAssetIds = new Set([...library.assets.keys()].filter((_assetId, index) => index % 3 === 0));
    },
  },
  'listing-error': {
    configureServices: ({ mediaLibrary }) => mediaLibrary.calls.listAssets.failOnce(),
  },
  'read-error': {
    configureServices: ({ keyValue }) => keyValue.failReads(),
  },
  'disk-full': {
    configureServices({ keyValue, cache, system }) {
      keyValue.isFull = true;
      cache.isFull = true;
      system.setFreeByteCount(0);
    },
  },
  large: {
    createAssets: ({ platform, count = LARGE_LIBRARY_ASSET_COUNT }, endTime) =>
      generateAssets({ platform, count, endTime }),
  },
};
