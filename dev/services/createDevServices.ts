import { clear, createStore, type UseStore } from 'idb-keyval';
import { createSampleAssets } from '@/dev/library/createSampleAssets';
import { loadSampleImages } from '@/dev/library/sampleMedia';
import type { DevOptions } from '@/dev/options';
import { connectPrompts } from '@/dev/prompts/connectPrompts';
import { SCENARIOS } from '@/dev/scenarios';
import { version } from '@/package.json';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { FakeBrowserMediaContentService } from './FakeBrowserMediaContentService';
import { FakePersistentCacheService } from './FakePersistentCacheService';
import { FakePersistentKeyValueService } from './FakePersistentKeyValueService';
import { enableLibraryPersistence, loadLibraryEndTime } from './libraryPersistence';

export interface DevServices extends FakeServices {
  mediaContent: FakeBrowserMediaContentService;
}

const INITIAL_FREE_BYTE_COUNT = 11e9;

/** Each combination of scenario, platform and count has its own databases. */
async function openStore(storeName: string, { scenario, platform, count, reset }: DevOptions): Promise<UseStore> {
  const store = createStore(['rollsift', scenario, platform, count, storeName].join('/'), storeName);
  if (reset !== undefined) await clear(store);
  return store;
}

function configureSystem({ system }: FakeServices, languageTag: string): void {
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  system.localeSettings = { languageTags: [languageTag], uses24HourClock: !hour12 };
  system.appVersion = version;
  system.setFreeByteCount(INITIAL_FREE_BYTE_COUNT);
}

function forwardBrowserEvents({ network, system }: FakeServices): void {
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () => system.setForeground(!document.hidden));
}

export async function createDevServices(options: DevOptions): Promise<DevServices> {
  const { platform, access = 'notDetermined' } = options;
  const scenario = SCENARIOS[options.scenario];
  const [libraryStore, keyValueStore, cacheStore] = await Promise.all([
    openStore('library', options),
    openStore('key-value', options),
    openStore('cache', options),
    loadSampleImages(),
  ]);

  const endTime = await loadLibraryEndTime(libraryStore);
  const assets = scenario.createAssets?.(options, endTime) ?? createSampleAssets(platform, endTime);
  const fakeServices = createFakeServices({ platform, assets, access });
  const services = {
    ...fakeServices,
    mediaContent: new FakeBrowserMediaContentService(fakeServices.library, fakeServices.cloud),
    keyValue: new FakePersistentKeyValueService(platform, keyValueStore),
    cache: new FakePersistentCacheService(cacheStore),
  };

  configureSystem(services, options.locale);
  scenario.configureServices?.(services);
  await Promise.all([
    enableLibraryPersistence(services.library, libraryStore),
    services.keyValue.restoreValues(),
    services.cache.restoreFiles(),
  ]);
  connectPrompts(services);
  forwardBrowserEvents(services);
  return services;
}
