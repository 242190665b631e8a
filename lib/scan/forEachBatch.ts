import { splitIntoBatches } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/async';

/** Calls `processBatch` for each batch of `items`, and yields to the event loop after each call. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items, batchSize)) {
    processBatch(batch);
    await yieldToEventLoop();
  }
}
