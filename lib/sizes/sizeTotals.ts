import type { SizeTotal } from '@/types/media.types';

export function sumSizes<Item>(items: readonly Item[], getByteCount: (item: Item) => number | null): SizeTotal {
  let byteCount = 0;
  let unknownCount = 0;
  for (const item of items) {
    const itemByteCount = getByteCount(item);
    if (itemByteCount === null) unknownCount++;
    else byteCount += itemByteCount;
  }
  return { itemCount: items.length, byteCount, unknownCount };
}

export function addSizeTotals(totals: SizeTotal[]): SizeTotal {
  const sum = { itemCount: 0, byteCount: 0, unknownCount: 0 };
  for (const total of totals) {
    sum.itemCount += total.itemCount;
    sum.byteCount += total.byteCount;
    sum.unknownCount += total.unknownCount;
  }
  return sum;
}
