import {
  buildLibraryIndex,
  findItem,
  groupMonthsByYear,
  removeIndexItems,
  resolveListedItems,
  updateIndexItems,
  type LibraryIndex,
} from '@/lib/library/libraryIndex';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import type { AssetMetadata } from '@/types/media.types';
import { createIndex, NOW } from './createItems';

const junePhoto = createFakeAsset({ fingerprint: 'june.jpg' });
const juneVideo = createFakeAsset({ mediaType: 'video' });
const marchPhoto = createFakeAsset({ creationTime: Date.UTC(2024, 2, 15) });
const undatedPhoto = createFakeAsset({ creationTime: null });
const assets = [undatedPhoto, marchPhoto, junePhoto, juneVideo];
const index = createIndex(assets);

function getMonthKeys({ months }: LibraryIndex): string[] {
  return months.map((month) => month.monthKey);
}

describe('buildLibraryIndex', () => {
  test('orders months newest first, with the undated group last', () => {
    expect(getMonthKeys(index)).toEqual(['2025-06', '2024-03', 'undated']);
  });

  test('counts the items of a month under each filter', () => {
    expect(index.months[0].itemCounts).toEqual({ all: 2, photo: 1, video: 1 });
  });

  test('returns the previous index for an unchanged listing', () => {
    const copies = assets.map((asset) => ({ ...asset }));

    expect(buildLibraryIndex(copies, index, NOW)).toBe(index);
  });

  test('keeps the identity of unchanged months and items when an asset is added', () => {
    const nextIndex = buildLibraryIndex([...assets, createFakeAsset()], index, NOW);

    expect(nextIndex.months[0]).not.toBe(index.months[0]);
    expect(nextIndex.months[1]).toBe(index.months[1]);
    expect(nextIndex.itemsById.get(junePhoto.id)).toBe(index.itemsById.get(junePhoto.id));
  });

  test.each<Partial<AssetMetadata>>([
    { fingerprint: 'other.jpg' },
    { mediaType: 'video' },
    { isLivePhoto: true },
    { isScreenCapture: true },
    { isFavorite: true },
    { creationTime: Date.UTC(2025, 5, 10) },
    { modificationTime: NOW },
    { durationSec: 1 },
    { width: 1 },
    { height: 1 },
  ])('applies the change %j', (change) => {
    const nextIndex = buildLibraryIndex([{ ...junePhoto, ...change }], index, NOW);

    expect(nextIndex.items).toMatchObject([change]);
  });
});

describe('updateIndexItems', () => {
  test('replaces an item at its position', () => {
    const nextIndex = updateIndexItems(index, [{ ...junePhoto, isFavorite: true }], NOW);

    expect(nextIndex.months[0].items).toMatchObject([{ id: junePhoto.id, isFavorite: true }, { id: juneVideo.id }]);
  });

  test('moves an item whose date changed to its new month', () => {
    const nextIndex = updateIndexItems(index, [{ ...marchPhoto, creationTime: Date.UTC(2025, 8, 15) }], NOW);

    expect(getMonthKeys(nextIndex)).toEqual(['2025-09', '2025-06', 'undated']);
  });

  test('ignores an asset that is not listed', () => {
    expect(updateIndexItems(index, [createFakeAsset()], NOW)).toBe(index);
  });
});

describe('removeIndexItems', () => {
  test('drops a month with its last item', () => {
    expect(getMonthKeys(removeIndexItems(index, [marchPhoto.id, junePhoto.id]))).toEqual(['2025-06', 'undated']);
  });

  test('returns the same index for ids that are not listed', () => {
    expect(removeIndexItems(index, ['unknown'])).toBe(index);
  });
});

test('findItem requires the fingerprint to match', () => {
  expect(findItem(index, junePhoto.id, 'june.jpg')?.id).toBe(junePhoto.id);
  expect(findItem(index, junePhoto.id, 'other.jpg')).toBeUndefined();
});

test('resolveListedItems returns the current version of the listed items only', () => {
  const entries = index.items.map((item) => ({ item }));
  const nextIndex = createIndex([{ ...junePhoto, isFavorite: true }]);

  expect(resolveListedItems(nextIndex, entries)).toEqual([{ item: nextIndex.items[0] }]);
});

test('groupMonthsByYear gives the undated group the year null', () => {
  expect([...groupMonthsByYear(index.months).keys()]).toEqual([2025, 2024, null]);
});
