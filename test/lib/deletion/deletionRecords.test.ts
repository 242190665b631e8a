import { DELETION_RECORD_RETENTION_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import {
  getDeduplicationChanges,
  getDeletedTotal,
  getRecentlyDeletedTotal,
  refreshRecord,
} from '@/lib/deletion/deletionRecords';
import { EMPTY_LIBRARY_INDEX } from '@/lib/library/libraryIndex';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import { createIndex, NOW } from '@/test/lib/library/createItems';
import type { DeletionRecord } from '@/types/deletion.types';

/** Each asset has 100 bytes and the fingerprint "<id>.jpg". */
function createRecord(assetIds: string[], overrides: Partial<DeletionRecord> = {}): DeletionRecord {
  const assets = assetIds.map((assetId) => ({ assetId, fingerprint: `${assetId}.jpg`, byteCount: 100 }));
  return { status: 'completed', deletedAt: NOW, accessState: 'full', assets, expiredTotal: null, ...overrides };
}

describe('totals', () => {
  test('the deleted total includes expired records', () => {
    const expiredRecord = createRecord([], { expiredTotal: { itemCount: 5, byteCount: 400, unknownCount: 1 } });

    const total = getDeletedTotal([createRecord(['a']), expiredRecord]);

    expect(total).toEqual({ itemCount: 6, byteCount: 500, unknownCount: 1 });
  });

  test('the recent total covers the last 30 days', () => {
    const records = [
      createRecord(['a'], { deletedAt: NOW - TRASH_RETENTION_MS + 1 }),
      createRecord(['b', 'c'], { deletedAt: NOW - TRASH_RETENTION_MS }),
    ];

    expect(getRecentlyDeletedTotal(records, NOW).itemCount).toBe(1);
  });
});

describe('refreshRecord', () => {
  const index = createIndex([createFakeAsset({ id: 'a', fingerprint: 'a.jpg' })]);

  test('drops a restored asset', () => {
    expect(refreshRecord(createRecord(['a', 'b']), index, NOW)).toEqual(createRecord(['b']));
  });

  test('returns null when every asset was restored', () => {
    expect(refreshRecord(createRecord(['a']), index, NOW)).toBeNull();
  });

  test('keeps an asset whose id now belongs to another file', () => {
    const record = createRecord(['a']);
    const reassignedIndex = createIndex([createFakeAsset({ id: 'a', fingerprint: 'other.jpg' })]);

    expect(refreshRecord(record, reassignedIndex, NOW)).toBe(record);
  });

  test('leaves a pending record unchanged', () => {
    const record = createRecord(['a'], { status: 'pending' });

    expect(refreshRecord(record, index, NOW + DELETION_RECORD_RETENTION_MS)).toBe(record);
  });

  test('reduces an old record to its total', () => {
    const record = refreshRecord(createRecord(['a', 'b']), EMPTY_LIBRARY_INDEX, NOW + DELETION_RECORD_RETENTION_MS);

    expect(record).toMatchObject({ assets: [], expiredTotal: { itemCount: 2, byteCount: 200, unknownCount: 0 } });
  });
});

describe('getDeduplicationChanges', () => {
  function getChanges(olderRecord: DeletionRecord, newerRecord: DeletionRecord) {
    const records = { older: olderRecord, newer: { ...newerRecord, deletedAt: NOW + 1 } };
    return getDeduplicationChanges(new Map(Object.entries(records)));
  }

  test('leaves a shared asset in the newer record', () => {
    expect(getChanges(createRecord(['a', 'b']), createRecord(['b']))).toEqual([['older', createRecord(['a'])]]);
  });

  test('deletes a record that has no asset of its own', () => {
    expect(getChanges(createRecord(['a']), createRecord(['a']))).toEqual([['older', null]]);
  });

  test('ignores a pending record', () => {
    expect(getChanges(createRecord(['a']), createRecord(['a'], { status: 'pending' }))).toEqual([]);
  });
});
