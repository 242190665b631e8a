import { FEATURE_FIELDS } from './featureFormat';
import type { LumaGrid } from './lumaGrid';
import type { ImageFeatures } from './similarity.types';

/** Cells on each side of the hash: one less than the 16 × 16 grid that it is computed from. */
const HASH_SIZE = 15;
export const LAYOUT_ROW_COUNT = HASH_SIZE;
const BITS_PER_CELL = 2;
const BYTES_PER_ROW = 4;
const HASH_BIT_COUNT = HASH_SIZE * HASH_SIZE * BITS_PER_CELL;

/** A smaller luma difference gives a 0 bit, so that rounding noise does not decide the bits of a flat area. */
const MIN_LUMA_STEP = 0.6;

/** The bits that two hashes have in common when one is shifted against the other. */
interface Overlap {
  leftBitShift: number;
  rightBitShift: number;
  rowMask: number;
  shiftY: number;
  startY: number;
  endY: number;
  bitCount: number;
  /** Gives chance agreement the same variance at every overlap, so that a large shift has no advantage. */
  correlationDivisor: number;
}

function createOverlap(shiftX: number, shiftY: number): Overlap {
  const rowBitCount = (HASH_SIZE - Math.abs(shiftX)) * BITS_PER_CELL;
  const bitCount = (HASH_SIZE - Math.abs(shiftY)) * rowBitCount;
  return {
    leftBitShift: Math.max(0, shiftX) * BITS_PER_CELL,
    rightBitShift: Math.max(0, -shiftX) * BITS_PER_CELL,
    rowMask: (1 << rowBitCount) - 1,
    shiftY,
    startY: Math.max(0, -shiftY),
    endY: HASH_SIZE - Math.max(0, shiftY),
    bitCount,
    correlationDivisor: Math.sqrt(bitCount * HASH_BIT_COUNT),
  };
}

/** How the framing may move between retakes, in cells. Small shifts are the most likely, so they are tried first. */
const SHIFTS_X = [0, -1, 1, -2, 2, -3, 3, -4, 4];
const SHIFTS_Y = [0, -1, 1, -2, 2, -3, 3];
const SHIFTED_OVERLAPS = SHIFTS_Y.flatMap((shiftY) => SHIFTS_X.map((shiftX) => createOverlap(shiftX, shiftY)));
const FULL_OVERLAP = createOverlap(0, 0);

/** Two bits for each cell: whether the cell to its right is brighter, and whether the cell below it is. */
export function computeLayoutHash({ size, values }: LumaGrid): Uint8Array {
  const view = new DataView(new ArrayBuffer(HASH_SIZE * BYTES_PER_ROW));
  for (let y = 0; y < HASH_SIZE; y++) {
    let row = 0;
    for (let x = 0; x < HASH_SIZE; x++) {
      const index = y * size + x;
      const threshold = values[index] + MIN_LUMA_STEP;
      row =
        (row << BITS_PER_CELL) | (values[index + 1] > threshold ? 2 : 0) | (values[index + size] > threshold ? 1 : 0);
    }
    view.setInt32(y * BYTES_PER_ROW, row);
  }
  return new Uint8Array(view.buffer);
}

/** Returns one 30-bit integer for each row of the hash. */
export function readLayoutRows(features: ImageFeatures): number[] {
  const { start, end } = FEATURE_FIELDS.layoutHash;
  const rows: number[] = [];
  for (let index = start; index < end; index += BYTES_PER_ROW) {
    rows.push((features[index] << 24) | (features[index + 1] << 16) | (features[index + 2] << 8) | features[index + 3]);
  }
  return rows;
}

/** Population count, by summing adjacent 1-bit, 2-bit, 4-bit and 8-bit fields. */
function countSetBits(bits: number): number {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return ((nibbles + (nibbles >> 4)) & 0x0f0f0f0f) % 255;
}

/**
 * Returns 1 minus the correlation of the overlapping bits: 0 for equal hashes, about 1 for unrelated ones.
 * Stops early and returns Infinity if the distance exceeds `maxDistance`.
 */
function getOverlapDistance(leftRows: number[], rightRows: number[], overlap: Overlap, maxDistance: number): number {
  const { leftBitShift, rightBitShift, rowMask, shiftY, startY, endY, bitCount, correlationDivisor } = overlap;
  const maxMismatchCount = (bitCount - (1 - maxDistance) * correlationDivisor) / 2;
  let mismatchCount = 0;
  for (let y = startY; y < endY; y++) {
    mismatchCount += countSetBits(((leftRows[y] >> leftBitShift) ^ (rightRows[y + shiftY] >> rightBitShift)) & rowMask);
    if (mismatchCount > maxMismatchCount) return Infinity;
  }
  return 1 - (bitCount - 2 * mismatchCount) / correlationDivisor;
}

export function doLayoutsMatch(left: ImageFeatures, right: ImageFeatures, maxDistance: number): boolean {
  return getOverlapDistance(readLayoutRows(left), readLayoutRows(right), FULL_OVERLAP, maxDistance) <= maxDistance;
}

/** Returns the smallest distance at any shift, or Infinity if none is below `maxDistance`. */
export function getShiftedLayoutDistance(left: ImageFeatures, right: ImageFeatures, maxDistance: number): number {
  const leftRows = readLayoutRows(left);
  const rightRows = readLayoutRows(right);
  let minDistance = maxDistance;
  for (const overlap of SHIFTED_OVERLAPS) {
    const distance = getOverlapDistance(leftRows, rightRows, overlap, minDistance);
    if (distance < minDistance) minDistance = distance;
  }
  return minDistance < maxDistance ? minDistance : Infinity;
}
