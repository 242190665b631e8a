const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 101;

/** Extrapolates from the median of recent batches, so that a batch during which the app was suspended has no effect. */
export class RemainingTimeEstimator {
  private readonly durationsMs: number[] = [];

  addBatchDuration(durationMs: number): void {
    this.durationsMs.push(durationMs);
    if (this.durationsMs.length > MAX_SAMPLE_COUNT) this.durationsMs.shift();
  }

  /** Returns null until enough batches have been timed. */
  estimateRemainingMs(remainingBatchCount: number): number | null {
    if (this.durationsMs.length < MIN_SAMPLE_COUNT) return null;
    const sortedDurationsMs = [...this.durationsMs].sort((left, right) => left - right);
    return sortedDurationsMs[Math.floor(sortedDurationsMs.length / 2)] * remainingBatchCount;
  }
}
