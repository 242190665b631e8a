import type { AssetMetadata, MediaFilter, MediaItem } from '@/types/media.types';
import { areArraysIdentical, groupByKey } from '@/utils/arrays';
import { compareMonthKeys, parseMonthKey } from '@/utils/monthKeys';
import { groupAssetsByMonth } from './groupAssetsByMonth';
import { areItemsEqual, createMediaItem } from './mediaItems';

export interface Month {
  monthKey: string;
  /** In listing order, which is roughly newest first. */
  items: MediaItem[];
  itemCounts: Record<MediaFilter, number>;
}

/** An immutable snapshot of the library. */
export interface LibraryIndex {
  /** Newest first, with the undated group last. */
  months: Month[];
  monthsByKey: ReadonlyMap<string, Month>;
  /** The items of every month, in the order of `months`. */
  items: MediaItem[];
  itemsById: ReadonlyMap<string, MediaItem>;
}

export const EMPTY_LIBRARY_INDEX = createIndex([]);

function createMonth(monthKey: string, items: MediaItem[]): Month {
  const videoCount = items.filter((item) => item.mediaType === 'video').length;
  return { monthKey, items, itemCounts: { all: items.length, photo: items.length - videoCount, video: videoCount } };
}

function createIndex(months: Month[]): LibraryIndex {
  const itemsById = new Map<string, MediaItem>();
  for (const month of months) {
    for (const item of month.items) itemsById.set(item.id, item);
  }
  const monthsByKey = new Map(months.map((month) => [month.monthKey, month]));
  return { months, monthsByKey, items: [...itemsById.values()], itemsById };
}

/** Keeps the identity of each unchanged month, and of `previous` itself when no month changed. */
function replaceMonths(previous: LibraryIndex, groups: [monthKey: string, items: MediaItem[]][]): LibraryIndex {
  const months = groups
    .filter(([, items]) => items.length > 0)
    .map(([monthKey, items]) => {
      const month = previous.monthsByKey.get(monthKey);
      return month && areArraysIdentical(month.items, items) ? month : createMonth(monthKey, items);
    })
    .sort((left, right) => compareMonthKeys(left.monthKey, right.monthKey));
  return areArraysIdentical(previous.months, months) ? previous : createIndex(months);
}

/** Indexes a listing. Whatever is unchanged since `previous` keeps its identity, so it causes no recomputation. */
export function buildLibraryIndex(assets: AssetMetadata[], previous: LibraryIndex, now: number): LibraryIndex {
  function resolveItem(asset: AssetMetadata, monthKey: string): MediaItem {
    const item = createMediaItem(asset, monthKey);
    const previousItem = previous.itemsById.get(item.id);
    return previousItem && areItemsEqual(previousItem, item) ? previousItem : item;
  }

  return replaceMonths(
    previous,
    [...groupAssetsByMonth(assets, now)].map(([monthKey, monthAssets]) => [
      monthKey,
      monthAssets.map((asset) => resolveItem(asset, monthKey)),
    ]),
  );
}

export function removeIndexItems(index: LibraryIndex, assetIds: string[]): LibraryIndex {
  const removedIds = new Set(assetIds);
  return replaceMonths(
    index,
    index.months.map((month) => [month.monthKey, month.items.filter((item) => !removedIds.has(item.id))]),
  );
}

/** Replaces the metadata of listed items with `assets`. An item whose date changed moves to its new month. */
export function updateIndexItems(index: LibraryIndex, assets: AssetMetadata[], now: number): LibraryIndex {
  const groups = new Map(index.months.map((month) => [month.monthKey, month.items]));
  for (const item of buildLibraryIndex(assets, index, now).items) {
    const previousItem = index.itemsById.get(item.id);
    if (!previousItem) continue;
    const previousGroup = groups.get(previousItem.monthKey) ?? [];
    if (previousItem.monthKey === item.monthKey) {
      groups.set(
        item.monthKey,
        previousGroup.map((other) => (other === previousItem ? item : other)),
      );
    } else {
      groups.set(
        previousItem.monthKey,
        previousGroup.filter((other) => other !== previousItem),
      );
      groups.set(item.monthKey, [...(groups.get(item.monthKey) ?? []), item]);
    }
  }
  return replaceMonths(index, [...groups]);
}

/** Returns the listed item with `assetId`, unless that id now belongs to a file with another `fingerprint`. */
export function findItem(index: LibraryIndex, assetId: string, fingerprint: string | null): MediaItem | undefined {
  const item = index.itemsById.get(assetId);
  return item?.fingerprint === fingerprint ? item : undefined;
}

/** Replaces the `item` of each entry with its current version, and drops the entries whose item is not listed. */
export function resolveListedItems<Entry extends { item: MediaItem }>(
  index: LibraryIndex,
  entries: readonly Entry[],
): Entry[] {
  const listedEntries: Entry[] = [];
  for (const entry of entries) {
    const item = findItem(index, entry.item.id, entry.item.fingerprint);
    if (item) listedEntries.push(item === entry.item ? entry : { ...entry, item });
  }
  return listedEntries;
}

/** The undated group has the year null. */
export function groupMonthsByYear(months: Month[]): Map<number | null, Month[]> {
  return groupByKey(months, (month) => parseMonthKey(month.monthKey)?.year ?? null);
}
