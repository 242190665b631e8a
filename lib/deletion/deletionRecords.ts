import { DELETION_RECORD_RETENTION_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import { findItem, type LibraryIndex } from '@/lib/library/libraryIndex';
import { addSizeTotals, sumSizes } from '@/lib/sizes/sizeTotals';
import type { DeletionRecord } from '@/types/deletion.types';
import type { SizeTotal, TrashedAsset } from '@/types/media.types';

/** A null record deletes its entry. */
export type RecordChange = [recordId: string, record: DeletionRecord | null];

function getAssetKey(assetId: string, fingerprint: string | null): string {
  return JSON.stringify([assetId, fingerprint]);
}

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

/**
 * Returns the changes that leave each asset in the newest completed record only. A record that was completed late
 * also lists the assets that a later deletion removed.
 */
export function getDeduplicationChanges(records: ReadonlyMap<string, DeletionRecord>): RecordChange[] {
  const completedEntries = [...records]
    .filter(([, record]) => record.status === 'completed')
    .sort(([, left], [, right]) => right.deletedAt - left.deletedAt);
  const newerKeys = new Set<string>();
  const changes: RecordChange[] = [];
  for (const [recordId, record] of completedEntries) {
    const assets = record.assets.filter((asset) => !newerKeys.has(getAssetKey(asset.assetId, asset.fingerprint)));
    for (const asset of assets) newerKeys.add(getAssetKey(asset.assetId, asset.fingerprint));
    if (assets.length < record.assets.length)
      changes.push([recordId, assets.length > 0 ? { ...record, assets } : null]);
  }
  return changes;
}

/** Returns those of `trashedAssets` that this app trashed according to `records`. */
export function selectRecordedAssets(trashedAssets: TrashedAsset[], records: DeletionRecord[]): TrashedAsset[] {
  const recordedKeys = new Set(
    records.flatMap((record) => record.assets).map((asset) => getAssetKey(asset.assetId, asset.fingerprint)),
  );
  return trashedAssets.filter((asset) => recordedKeys.has(getAssetKey(asset.id, asset.fingerprint)));
}
