/** Rounds down, so that only a complete count reads as 100. */
export function getPercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((100 * count) / totalCount);
}
