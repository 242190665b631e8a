import { AssetCache } from '@/lib/persistence/AssetCache';
import { SIZE_CACHE_FORMAT } from '@/lib/sizes/sizeCacheFormat';
import { FakeCacheService } from '@/test/fakes/FakeCacheService';
import { createItems } from '@/test/lib/library/createItems';
import type { MediaItem } from '@/types/media.types';

async function loadCache(service: FakeCacheService, items: MediaItem[], format = SIZE_CACHE_FORMAT) {
  const cache = new AssetCache(service, 'sizes', format);
  await cache.loadValues(new Map(items.map((item) => [item.id, item])));
  return cache;
}

/** Saves one file for each item, with the item's index as its value. */
async function saveItems(items: MediaItem[]): Promise<FakeCacheService> {
  const service = new FakeCacheService();
  const cache = await loadCache(service, items);
  for (const [index, item] of items.entries()) await cache.addValues([item], [index]);
  return service;
}

test('values load on the next launch', async () => {
  const items = createItems(2);

  const cache = await loadCache(await saveItems(items), items);

  expect(items.map((item) => cache.getValue(item))).toEqual([0, 1]);
});

test.each([{ modificationTime: 1 }, { fingerprint: 'other.jpg' }])(
  'the change %j invalidates a value',
  async (change) => {
    const [item] = createItems(1);

    const cache = await loadCache(await saveItems([item]), [item]);

    expect(cache.getValue({ ...item, ...change })).toBeUndefined();
  },
);

test('a value is readable although it could not be saved', async () => {
  const [item] = createItems(1);
  const service = new FakeCacheService();
  service.isFull = true;
  const cache = await loadCache(service, [item]);

  await cache.addValues([item], [7]);

  expect(cache.getValue(item)).toBe(7);
});

test('a failed directory listing loads as an empty cache', async () => {
  const [item] = createItems(1);
  const service = await saveItems([item]);
  service.calls.listFiles.failOnce();

  const cache = await loadCache(service, [item]);

  expect(cache.getValue(item)).toBeUndefined();
});

test('a file of another format version is deleted', async () => {
  const [item] = createItems(1);
  const service = await saveItems([item]);

  const cache = await loadCache(service, [item], { ...SIZE_CACHE_FORMAT, version: SIZE_CACHE_FORMAT.version + 1 });

  expect(cache.getValue(item)).toBeUndefined();
  expect(service.files.size).toBe(0);
});

describe('many small files', () => {
  test('are merged into one', async () => {
    const items = createItems(20);
    const service = await saveItems(items);
    await loadCache(service, items);

    const cache = await loadCache(service, items);

    expect(service.files.size).toBe(1);
    expect(items.map((item) => cache.getValue(item))).toEqual([...items.keys()]);
  });

  test('are kept if the merged file cannot be written', async () => {
    const items = createItems(20);
    const service = await saveItems(items);
    service.isFull = true;

    await loadCache(service, items);

    expect(service.files.size).toBe(20);
  });
});
