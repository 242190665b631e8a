import { findNextUnsortedMonth, getDecidedPercent } from '@/lib/decisions/progress';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import { createIndex } from '@/test/lib/library/createItems';

describe('getDecidedPercent', () => {
  test('is 100 only when every item is decided', () => {
    expect(getDecidedPercent({ totalCount: 1000, keepCount: 900, asideCount: 99 })).toBe(99);
    expect(getDecidedPercent({ totalCount: 1000, keepCount: 900, asideCount: 100 })).toBe(100);
  });

  test('is 0 without items', () => {
    expect(getDecidedPercent({ totalCount: 0, keepCount: 0, asideCount: 0 })).toBe(0);
  });
});

describe('findNextUnsortedMonth', () => {
  const assets = [0, 1, 2, 3].map((monthIndex) => createFakeAsset({ creationTime: Date.UTC(2025, monthIndex, 15) }));
  const { months } = createIndex(assets);

  function findMonthKeyAfterMarch(unsortedMonthKeys: string[]): string | undefined {
    return findNextUnsortedMonth(months, '2025-03', ({ monthKey }) => ({
      totalCount: 1,
      keepCount: unsortedMonthKeys.includes(monthKey) ? 0 : 1,
      asideCount: 0,
    }))?.monthKey;
  }

  test('skips finished months on the way down', () => {
    expect(findMonthKeyAfterMarch(['2025-04', '2025-01'])).toBe('2025-01');
  });

  test('wraps to the newest month', () => {
    expect(findMonthKeyAfterMarch(['2025-04'])).toBe('2025-04');
  });

  test('finds none in a finished library', () => {
    expect(findMonthKeyAfterMarch([])).toBeUndefined();
  });
});
