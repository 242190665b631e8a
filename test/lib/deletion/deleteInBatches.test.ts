import {
  deleteInBatches,
  deleteInSmallerBatches,
  getBatchCount,
  type DeleteBatch,
  type DeletionStatus,
} from '@/lib/deletion/deleteInBatches';
import { createItems } from '@/test/lib/library/createItems';
import type { MediaItem } from '@/types/media.types';

const items = createItems(1201);

/** Removes a whole batch or none of it, according to `getStatus`. */
class FakeBatchDeleter {
  readonly batchSizes: number[] = [];

  constructor(private readonly getStatus: (batch: MediaItem[], batchIndex: number) => DeletionStatus) {}

  readonly deleteBatch: DeleteBatch = async (batch) => {
    const status = this.getStatus(batch, this.batchSizes.length);
    this.batchSizes.push(batch.length);
    return {
      status,
      removedCount: status === 'confirmed' ? batch.length : 0,
      failedItems: status === 'failed' ? batch : [],
    };
  };
}

test('getBatchCount is one prompt for each 500 items', () => {
  expect([0, 1, 500, 501].map(getBatchCount)).toEqual([0, 1, 1, 2]);
});

describe('deleteInBatches', () => {
  test('deletes at most 500 items with each prompt', async () => {
    const { deleteBatch, batchSizes } = new FakeBatchDeleter(() => 'confirmed');

    expect(await deleteInBatches(items, deleteBatch)).toMatchObject({ status: 'confirmed', removedCount: 1201 });
    expect(batchSizes).toEqual([500, 500, 201]);
  });

  test.each(['cancelled', 'aborted', 'unverified'] as const)('stops at a batch that is %s', async (status) => {
    const { deleteBatch, batchSizes } = new FakeBatchDeleter((_, index) => (index === 1 ? status : 'confirmed'));

    expect(await deleteInBatches(items, deleteBatch)).toEqual({ status, removedCount: 500, failedItems: [] });
    expect(batchSizes).toHaveLength(2);
  });

  test('returns a failed batch and the batches after it for a retry', async () => {
    const { deleteBatch } = new FakeBatchDeleter((_, index) => (index === 1 ? 'failed' : 'confirmed'));

    const result = await deleteInBatches(items, deleteBatch);

    expect(result).toEqual({ status: 'failed', removedCount: 500, failedItems: items.slice(500) });
  });
});

describe('deleteInSmallerBatches', () => {
  function createDeleter(undeletableItems: MediaItem[]): FakeBatchDeleter {
    return new FakeBatchDeleter((batch) =>
      batch.some((item) => undeletableItems.includes(item)) ? 'failed' : 'confirmed',
    );
  }

  test('deletes everything except the undeletable items', async () => {
    const undeletableItems = [items[0], items[777], items[1200]];

    const result = await deleteInSmallerBatches(items, createDeleter(undeletableItems).deleteBatch);

    expect(result).toEqual({ status: 'failed', removedCount: 1198, failedItems: undeletableItems });
  });

  test('isolates one undeletable item by halving', async () => {
    const { deleteBatch, batchSizes } = createDeleter([items[0]]);

    await deleteInSmallerBatches(items.slice(0, 16), deleteBatch);

    expect(batchSizes).toEqual([8, 4, 2, 1, 1, 2, 4, 8]);
  });

  test.each(['cancelled', 'aborted', 'unverified'] as const)('stops at a batch that is %s', async (status) => {
    const { deleteBatch, batchSizes } = new FakeBatchDeleter((_, index) => (index === 1 ? status : 'confirmed'));

    expect(await deleteInSmallerBatches(items, deleteBatch)).toMatchObject({ status, removedCount: 250 });
    expect(batchSizes).toHaveLength(2);
  });
});
