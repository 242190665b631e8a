import { DELETION_RECORD_RETENTION_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import { findItem, type LibraryIndex } from '@/lib/library/libraryIndex';
import { addSizeTotals, sumSizes } from '@/lib/sizes/sizeTotals';
import type { DeletionRecord } from '@/types/deletion.types';
import type { SizeTotal, TrashedAsset } from '@/types/media.types';

function getRecordTotal(record: DeletionRecord): SizeTotal {
  return record.expiredTotal ?? sumSizes(record.assets, (asset) => asset.byteCount);
}

export function getDeletedTotal(records: DeletionRecord[]): SizeTotal {
  return addSizeTotals(records.map(getRecordTotal));
}

/** Returns the total of the deletions that may still be in the system trash. */
export function getRecentlyDeletedTotal(records: DeletionRecord[], now: number): SizeTotal {
  return getDeletedTotal(records.filter((record) => now - record.deletedAt < TRASH_RETENTION_MS));
}

/**
 * Drops the assets of a completed `record` that are back in the library, and reduces an old record to its total.
 * Returns `record` itself if nothing changed, and null if nothing of it remains.
 */
export function refreshRecord(record: DeletionRecord, index: LibraryIndex, now: number): DeletionRecord | null {
  if (record.status === 'pending' || record.expiredTotal) return record;
  const assets = record.assets.filter((asset) => !findItem(index, asset.assetId, asset.fingerprint));
  if (assets.length === 0) return null;
  const current = assets.length === record.assets.length ? record : { ...record, assets };
  const isExpired = now - record.deletedAt >= DELETION_RECORD_RETENTION_MS;
  return isExpired ? { ...record, assets: [], expiredTotal: getRecordTotal(current) } : current;
}

/** Returns those of `trashedAssets` that this app trashed according to `records`. */
export function selectRecordedAssets(trashedAssets: TrashedAsset[], records: DeletionRecord[]): TrashedAsset[] {
  const getKey = (assetId: string, fingerprint: string | null) => JSON.stringify([assetId, fingerprint]);
  const recordedKeys = new Set(
    records.flatMap((record) => record.assets).map((asset) => getKey(asset.assetId, asset.fingerprint)),
  );
  return trashedAssets.filter((asset) => recordedKeys.has(getKey(asset.id, asset.fingerprint)));
}
