export const UNDATED_MONTH_KEY = 'undated';

/** `monthIndex` is 0 for January. */
export function createMonthKey(year: number, monthIndex: number): string {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

/** Returns null for `UNDATED_MONTH_KEY`. */
export function parseMonthKey(monthKey: string): { year: number; monthIndex: number } | null {
  if (monthKey === UNDATED_MONTH_KEY) return null;
  const [year, month] = monthKey.split('-').map(Number);
  return { year, monthIndex: month - 1 };
}

/** Orders distinct month keys newest first, with `UNDATED_MONTH_KEY` last. */
export function compareMonthKeys(left: string, right: string): number {
  if (left === UNDATED_MONTH_KEY) return 1;
  if (right === UNDATED_MONTH_KEY) return -1;
  return left < right ? 1 : -1;
}
