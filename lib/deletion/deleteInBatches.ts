import { DELETION_BATCH_SIZE } from '@/constants/limits';
import type { MediaItem } from '@/types/media.types';
import { splitIntoBatches } from '@/utils/arrays';

/**
 * `aborted`: the library could not be checked before the prompt, so none was shown.
 * `unverified`: it could not be checked after the prompt, so the batch's record stays pending.
 */
export type DeletionStatus = 'confirmed' | 'cancelled' | 'failed' | 'aborted' | 'unverified';

export interface DeletionResult {
  status: DeletionStatus;
  removedCount: number;
  /** When `status` is `failed`, the items that are still in the library. */
  failedItems: MediaItem[];
}

/** Shows one system prompt for `items`. */
export type DeleteBatch = (items: MediaItem[]) => Promise<DeletionResult>;

export function getBatchCount(itemCount: number): number {
  return Math.ceil(itemCount / DELETION_BATCH_SIZE);
}

/** Deletes `items` in sequential batches and stops at the first one that is not confirmed. */
export async function deleteInBatches(items: MediaItem[], deleteBatch: DeleteBatch): Promise<DeletionResult> {
  const batches = splitIntoBatches(items, DELETION_BATCH_SIZE);
  let removedCount = 0;
  for (const [batchIndex, batch] of batches.entries()) {
    const result = await deleteBatch(batch);
    removedCount += result.removedCount;
    if (result.status === 'failed') {
      const skippedItems = batches.slice(batchIndex + 1).flat();
      return { status: 'failed', removedCount, failedItems: [...result.failedItems, ...skippedItems] };
    }
    if (result.status !== 'confirmed') return { ...result, removedCount };
  }
  return { status: 'confirmed', removedCount, failedItems: [] };
}

function splitInHalves(items: MediaItem[]): MediaItem[][] {
  return splitIntoBatches(items, Math.ceil(items.length / 2));
}

/**
 * Retries `items` after a failure. One undeletable asset fails its whole batch, so each failed batch is halved until
 * only such assets remain. A cancelled prompt stops the retry.
 */
export async function deleteInSmallerBatches(items: MediaItem[], deleteBatch: DeleteBatch): Promise<DeletionResult> {
  const batches = splitIntoBatches(items, DELETION_BATCH_SIZE).flatMap(splitInHalves);
  const failedItems: MediaItem[] = [];
  let removedCount = 0;
  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const result = await deleteBatch(batch);
    removedCount += result.removedCount;
    if (result.status !== 'confirmed' && result.status !== 'failed') return { ...result, removedCount };
    if (batch.length === 1) failedItems.push(...result.failedItems);
    else batches.unshift(...splitInHalves(result.failedItems));
  }
  return { status: failedItems.length > 0 ? 'failed' : 'confirmed', removedCount, failedItems };
}
