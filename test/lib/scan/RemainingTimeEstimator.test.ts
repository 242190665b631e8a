import { HOUR_MS } from '@/constants/time';
import { RemainingTimeEstimator } from '@/lib/scan/RemainingTimeEstimator';

function estimateTenBatches(durationsMs: number[]): number | null {
  const estimator = new RemainingTimeEstimator();
  for (const durationMs of durationsMs) estimator.addBatchDuration(durationMs);
  return estimator.estimateRemainingMs(10);
}

test('one batch is too few for an estimate', () => {
  expect(estimateTenBatches([100])).toBeNull();
});

test('a batch during which the app was suspended does not affect the estimate', () => {
  expect(estimateTenBatches([100, HOUR_MS, 100])).toBe(1000);
});

test('the estimate follows a lasting change of speed', () => {
  expect(estimateTenBatches([...Array<number>(1000).fill(100), ...Array<number>(100).fill(300)])).toBe(3000);
});
