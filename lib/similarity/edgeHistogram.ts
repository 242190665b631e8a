import { encodeHistogram } from './histogram';
import type { LumaGrid } from './lumaGrid';

const DIRECTION_BIN_COUNT = 12;
const MAGNITUDE_BIN_COUNT = 3;
const BINS_PER_RADIAN = DIRECTION_BIN_COUNT / (2 * Math.PI);
/** The gradient, in luma levels per cell, that maps to the last magnitude bin. */
const MAX_MAGNITUDE = 48;
const COUNT_EXPONENT = 0.5;

/** Counts luma gradients by direction and magnitude, wherever they are. Each is shared between its 4 nearest bins. */
export function computeEdgeHistogram({ size, values }: LumaGrid): Uint8Array {
  const counts = new Float32Array(MAGNITUDE_BIN_COUNT * DIRECTION_BIN_COUNT);

  function addToDirection(directionBin: number, magnitudePosition: number, weight: number): void {
    const magnitudeBin = magnitudePosition | 0;
    const bin = (directionBin % DIRECTION_BIN_COUNT) * MAGNITUDE_BIN_COUNT + magnitudeBin;
    const nextBinWeight = weight * (magnitudePosition - magnitudeBin);
    counts[bin] += weight - nextBinWeight;
    counts[bin + 1] += nextBinWeight;
  }

  for (let y = 0; y < size - 1; y++) {
    for (let x = 0; x < size - 1; x++) {
      const index = y * size + x;
      const diagonal = values[index + size + 1] - values[index];
      const antidiagonal = values[index + 1] - values[index + size];
      const gradientX = (diagonal + antidiagonal) / 2;
      const gradientY = (diagonal - antidiagonal) / 2;
      const magnitude = Math.sqrt(gradientX * gradientX + gradientY * gradientY) / MAX_MAGNITUDE;
      const magnitudePosition = (magnitude < 0.999 ? Math.sqrt(magnitude) : 0.999) * (MAGNITUDE_BIN_COUNT - 1);
      const directionPosition = Math.atan2(gradientY, gradientX) * BINS_PER_RADIAN + DIRECTION_BIN_COUNT;
      const directionBin = directionPosition | 0;
      addToDirection(directionBin, magnitudePosition, directionBin + 1 - directionPosition);
      addToDirection(directionBin + 1, magnitudePosition, directionPosition - directionBin);
    }
  }
  return encodeHistogram(counts, COUNT_EXPONENT);
}
