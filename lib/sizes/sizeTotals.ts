import type { SizeTotal } from '@/types/media.types';

export function createSizeTotal(): SizeTotal {
  return { itemCount: 0, byteCount: 0, unknownCount: 0 };
}

/** Adds one item to `total` in place. A null `byteCount` is an unknown size. */
export function addToSizeTotal(total: SizeTotal, byteCount: number | null): void {
  total.itemCount++;
  if (byteCount === null) total.unknownCount++;
  else total.byteCount += byteCount;
}

export function sumSizes<Item>(items: readonly Item[], getByteCount: (item: Item) => number | null): SizeTotal {
  const total = createSizeTotal();
  for (const item of items) addToSizeTotal(total, getByteCount(item));
  return total;
}

export function addSizeTotals(totals: SizeTotal[]): SizeTotal {
  const sum = createSizeTotal();
  for (const total of totals) {
    sum.itemCount += total.itemCount;
    sum.byteCount += total.byteCount;
    sum.unknownCount += total.unknownCount;
  }
  return sum;
}
