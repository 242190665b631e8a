import { getContentKind } from './contentKind';
import { measureEdgeCoherence } from './edgeCoherence';
import { FEATURE_FIELDS, PIXEL_BUFFER_SIZES, readInteger } from './featureFormat';
import type { ImageFeatures } from './similarity.types';

const IMAGE_SIZE = PIXEL_BUFFER_SIZES.grayscaleSize;
const IMAGE_MARGIN = 8;
const TILE_SIZE = 8;
const TILES_PER_SIDE = (IMAGE_SIZE - 2 * IMAGE_MARGIN) / TILE_SIZE;
/** Under 2% of the picture, so that a small sharp subject on a blurred background counts as sharp. */
const MEASURED_TILE_COUNT = 12;
/** Pixel offsets from a tile's top left corner to two points on its diagonal. */
const TILE_SAMPLE_OFFSETS = [2, 5].map((distance) => distance * IMAGE_SIZE + distance);
/** The pixel index of each tile's top left corner. */
const TILE_ORIGINS = Array.from({ length: TILES_PER_SIDE ** 2 }, (_value, tileIndex) => {
  const x = IMAGE_MARGIN + (tileIndex % TILES_PER_SIDE) * TILE_SIZE;
  const y = IMAGE_MARGIN + Math.floor(tileIndex / TILES_PER_SIDE) * TILE_SIZE;
  return y * IMAGE_SIZE + x;
});
const TILE_INDEXES = Uint32Array.from(TILE_ORIGINS.keys());

/** Horizontal, vertical and both diagonals: the index offset of the next pixel, and its distance. */
const DIRECTIONS = [
  { stepOffset: 1, stepLength: 1 },
  { stepOffset: IMAGE_SIZE, stepLength: 1 },
  { stepOffset: IMAGE_SIZE + 1, stepLength: Math.SQRT2 },
  { stepOffset: IMAGE_SIZE - 1, stepLength: Math.SQRT2 },
];

/** Added to each pixel's gradient energy, so that noise in a flat tile does not read as fine detail. */
const NOISE_ENERGY = 10;
const MIN_PARALLEL_EDGE_COHERENCE = 0.92;
/** Long streaks of camera shake are parallel edges too, so the cap keeps them below a sharp retake. */
const MAX_PARALLEL_EDGE_RATIO = 0.4;

/** Sharpness is stored as an integer from 0 to this value. */
const MAX_SHARPNESS = 10_000;
const MAX_BLURRY_SHARPNESS = 2800;

/** Returns the origins of the tiles with the most second-derivative energy, estimated from a few pixels of each. */
function findDetailedTiles(grayscale: Uint8Array, stepOffset: number): number[] {
  const tileCount = TILE_ORIGINS.length;
  // Each key is `energy * tileCount + tileIndex`, which sorts without the cost of a comparator.
  const sortKeys = TILE_INDEXES.slice();
  for (const sampleOffset of TILE_SAMPLE_OFFSETS) {
    for (let tileIndex = 0; tileIndex < tileCount; tileIndex++) {
      const index = TILE_ORIGINS[tileIndex] + sampleOffset;
      const curvature = grayscale[index - stepOffset] + grayscale[index + stepOffset] - 2 * grayscale[index];
      sortKeys[tileIndex] += curvature * curvature * tileCount;
    }
  }
  return Array.from(sortKeys.sort().subarray(-MEASURED_TILE_COUNT), (sortKey) => TILE_ORIGINS[sortKey % tileCount]);
}

/**
 * Returns the second-derivative energy divided by the first-derivative energy, in the direction of `stepOffset`.
 * Blur lowers the ratio, and contrast cancels out of it.
 */
function measureDetailRatio(grayscale: Uint8Array, stepOffset: number): number {
  let curvatureEnergy = 0;
  let gradientEnergy = NOISE_ENERGY * TILE_SIZE * TILE_SIZE * MEASURED_TILE_COUNT;
  for (const tileOrigin of findDetailedTiles(grayscale, stepOffset)) {
    for (let y = 0; y < TILE_SIZE; y++) {
      const startIndex = tileOrigin + y * IMAGE_SIZE;
      const endIndex = startIndex + TILE_SIZE;
      for (let index = startIndex; index < endIndex; index++) {
        const previous = grayscale[index - stepOffset];
        const next = grayscale[index + stepOffset];
        const curvature = previous + next - 2 * grayscale[index];
        const gradient = next - previous;
        curvatureEnergy += curvature * curvature;
        gradientEnergy += gradient * gradient;
      }
    }
  }
  return curvatureEnergy / gradientEnergy;
}

/**
 * Takes the least sharp direction, because camera shake leaves the edges along its path sharp.
 * A picture of parallel edges has no detail along them at any focus, so it is measured in its sharpest direction.
 */
export function measureSharpness(grayscale: Uint8Array): number {
  const ratios = DIRECTIONS.map(({ stepOffset, stepLength }) => measureDetailRatio(grayscale, stepOffset) / stepLength);
  let ratio = Math.min(...ratios);
  if (ratio < MAX_PARALLEL_EDGE_RATIO && measureEdgeCoherence(grayscale) >= MIN_PARALLEL_EDGE_COHERENCE) {
    ratio = Math.min(Math.max(...ratios), MAX_PARALLEL_EDGE_RATIO);
  }
  return Math.round(Math.min(1, ratio) * MAX_SHARPNESS);
}

/** From 0 to 10,000. Sort in ascending order for blurriest first. */
export function getSharpness(features: ImageFeatures): number {
  return readInteger(features, FEATURE_FIELDS.sharpness);
}

/** False for a featureless picture, which has no detail that could be in or out of focus. */
export function isBlurry(features: ImageFeatures): boolean {
  return getSharpness(features) <= MAX_BLURRY_SHARPNESS && getContentKind(features) !== 'featureless';
}
