import type { FeatureField } from './featureFormat';
import type { ImageFeatures } from './similarity.types';

const ENCODED_VECTOR_LENGTH = 255;

/**
 * Raises each count to `exponent` and scales the vector to a fixed Euclidean length.
 * The lower the exponent, the more a rare bin counts against a common one.
 */
export function encodeHistogram(counts: Float32Array, exponent: number): Uint8Array {
  const values = counts.map((count) => count ** exponent);
  const scale = ENCODED_VECTOR_LENGTH / Math.sqrt(values.reduce((sum, value) => sum + value * value, 0));
  return new Uint8Array(values.map((value) => Math.round(value * scale)));
}

/** Returns 0 for equal histograms and 1 for histograms that share no bin. */
export function getHistogramDistance(left: ImageFeatures, right: ImageFeatures, { start, end }: FeatureField): number {
  let sumOfSquares = 0;
  for (let index = start; index < end; index++) {
    const difference = left[index] - right[index];
    sumOfSquares += difference * difference;
  }
  return Math.sqrt(sumOfSquares / 2) / ENCODED_VECTOR_LENGTH;
}
