import { BYTES_PER_COLOR_PIXEL } from './featureFormat';
import { encodeHistogram } from './histogram';
import type { LumaGrid } from './lumaGrid';

const LUMA_BIN_COUNT = 3;
const CHROMA_BIN_COUNT = 7;
const BINS_PER_LUMA_BIN = CHROMA_BIN_COUNT * CHROMA_BIN_COUNT;

/** Added to a pixel's channel sum, so that noise in a dark pixel does not read as a saturated colour. */
const CHANNEL_SUM_OFFSET = 40;
/** The chromaticities that map to the outermost bins. */
const MAX_RED_BLUE = 0.5;
const MAX_GREEN_MAGENTA = 0.35;
/** A small coloured object identifies a scene better than the share of sky or wall does. */
const COUNT_EXPONENT = 0.3;

/** Maps -1..1 to a fractional bin index below the last bin. Bins are narrowest near grey, where most pixels are. */
function getChromaPosition(chroma: number): number {
  const magnitude = chroma < 0 ? -chroma : chroma;
  const radius = magnitude < 0.999 ? Math.sqrt(magnitude) : 0.999;
  return ((chroma < 0 ? 1 - radius : 1 + radius) * (CHROMA_BIN_COUNT - 1)) / 2;
}

/**
 * Counts pixels by luma and by two chromaticities, which change little with exposure.
 * Each pixel is shared between its 8 nearest bins, so a small colour shift makes a small difference.
 */
export function computeColorHistogram(color: Uint8Array, { size, values: luma }: LumaGrid): Uint8Array {
  const counts = new Float32Array(LUMA_BIN_COUNT * BINS_PER_LUMA_BIN);

  function addToChromaPlane(lumaBin: number, row: number, column: number, weight: number): void {
    const bin = lumaBin * BINS_PER_LUMA_BIN + (row | 0) * CHROMA_BIN_COUNT + (column | 0);
    const columnFraction = column - (column | 0);
    const nextRowWeight = weight * (row - (row | 0));
    const rowWeight = weight - nextRowWeight;
    counts[bin] += rowWeight * (1 - columnFraction);
    counts[bin + 1] += rowWeight * columnFraction;
    counts[bin + CHROMA_BIN_COUNT] += nextRowWeight * (1 - columnFraction);
    counts[bin + CHROMA_BIN_COUNT + 1] += nextRowWeight * columnFraction;
  }

  for (let index = 0; index < size * size; index++) {
    const offset = index * BYTES_PER_COLOR_PIXEL;
    const red = color[offset];
    const green = color[offset + 1];
    const blue = color[offset + 2];
    const channelSum = red + green + blue + CHANNEL_SUM_OFFSET;
    const row = getChromaPosition((red - blue) / channelSum / MAX_RED_BLUE);
    const column = getChromaPosition((2 * green - red - blue) / channelSum / MAX_GREEN_MAGENTA);
    const lumaPosition = (luma[index] / 256) * (LUMA_BIN_COUNT - 1);
    const lumaBin = lumaPosition | 0;
    addToChromaPlane(lumaBin, row, column, lumaBin + 1 - lumaPosition);
    addToChromaPlane(lumaBin + 1, row, column, lumaPosition - lumaBin);
  }
  return encodeHistogram(counts, COUNT_EXPONENT);
}
