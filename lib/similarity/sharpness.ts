import { getContentKind } from './contentKind';
import { FEATURE_FIELDS, PIXEL_BUFFER_SIZES, readInteger } from './featureFormat';
import type { ImageFeatures } from './similarity.types';

const IMAGE_SIZE = PIXEL_BUFFER_SIZES.grayscaleSize;
const IMAGE_MARGIN = 8;
const TILE_SIZE = 8;
const TILES_PER_SIDE = (IMAGE_SIZE - 2 * IMAGE_MARGIN) / TILE_SIZE;
/** Under 2% of the picture, so that a small sharp subject on a blurred background counts as sharp. */
const MEASURED_TILE_COUNT = 16;
/** Pixel offsets from a tile's top left corner to the centres of its quadrants. */
const TILE_SAMPLE_OFFSETS = [2, 6].flatMap((y) => [2, 6].map((x) => y * IMAGE_SIZE + x));
/** The pixel index of each tile's top left corner. */
const TILE_ORIGINS = Array.from({ length: TILES_PER_SIDE ** 2 }, (_value, tileIndex) => {
  const x = IMAGE_MARGIN + (tileIndex % TILES_PER_SIDE) * TILE_SIZE;
  const y = IMAGE_MARGIN + Math.floor(tileIndex / TILES_PER_SIDE) * TILE_SIZE;
  return y * IMAGE_SIZE + x;
});

/** A diagonal step is longer than a horizontal or vertical one, which raises its ratio by about this factor. */
const DIAGONAL_GAIN = 1.3;
/** Added to each pixel's coarse energy, so that noise in a flat tile does not read as fine detail. */
const NOISE_ENERGY = 30;

/** Sharpness is stored as an integer from 0 to this value. */
const MAX_SHARPNESS = 10_000;
const MAX_BLURRY_SHARPNESS = 1600;

/** Returns the origins of the tiles with the most Laplacian energy, estimated from a few pixels of each. */
function findDetailedTiles(grayscale: Uint8Array): number[] {
  const energies = new Uint32Array(TILE_ORIGINS.length);
  for (const sampleOffset of TILE_SAMPLE_OFFSETS) {
    for (let tileIndex = 0; tileIndex < TILE_ORIGINS.length; tileIndex++) {
      const index = TILE_ORIGINS[tileIndex] + sampleOffset;
      const neighborSum =
        grayscale[index - 1] + grayscale[index + 1] + grayscale[index - IMAGE_SIZE] + grayscale[index + IMAGE_SIZE];
      const laplacian = neighborSum - 4 * grayscale[index];
      energies[tileIndex] += laplacian * laplacian;
    }
  }
  const minEnergy = energies.slice().sort()[energies.length - MEASURED_TILE_COUNT];
  const tiedOrigins = TILE_ORIGINS.filter((_origin, tileIndex) => energies[tileIndex] === minEnergy);
  const origins = TILE_ORIGINS.filter((_origin, tileIndex) => energies[tileIndex] > minEnergy);
  return origins.concat(tiedOrigins).slice(0, MEASURED_TILE_COUNT);
}

/**
 * Returns the second-derivative energy at a step of `fineOffset` divided by the energy at twice that step.
 * Blur lowers the ratio, and contrast cancels out of it.
 */
function measureDetailRatio(grayscale: Uint8Array, tileOrigins: number[], fineOffset: number): number {
  const coarseOffset = 2 * fineOffset;
  let fineEnergy = 0;
  let coarseEnergy = NOISE_ENERGY * TILE_SIZE * TILE_SIZE * tileOrigins.length;
  for (const tileOrigin of tileOrigins) {
    for (let y = 0; y < TILE_SIZE; y++) {
      const startIndex = tileOrigin + y * IMAGE_SIZE;
      const endIndex = startIndex + TILE_SIZE;
      for (let index = startIndex; index < endIndex; index++) {
        const center = 2 * grayscale[index];
        const fine = grayscale[index - fineOffset] + grayscale[index + fineOffset] - center;
        const coarse = grayscale[index - coarseOffset] + grayscale[index + coarseOffset] - center;
        fineEnergy += fine * fine;
        coarseEnergy += coarse * coarse;
      }
    }
  }
  return fineEnergy / coarseEnergy;
}

/** Takes the least sharp direction, because camera shake leaves the edges along its path sharp. */
export function measureSharpness(grayscale: Uint8Array): number {
  const tileOrigins = findDetailedTiles(grayscale);
  const horizontal = measureDetailRatio(grayscale, tileOrigins, 1);
  const vertical = measureDetailRatio(grayscale, tileOrigins, IMAGE_SIZE);
  const diagonal = measureDetailRatio(grayscale, tileOrigins, IMAGE_SIZE + 1) / DIAGONAL_GAIN;
  const antidiagonal = measureDetailRatio(grayscale, tileOrigins, IMAGE_SIZE - 1) / DIAGONAL_GAIN;
  return Math.round(Math.min(1, horizontal, vertical, diagonal, antidiagonal) * MAX_SHARPNESS);
}

/** From 0 to 10,000. Sort in ascending order for blurriest first. */
export function getSharpness(features: ImageFeatures): number {
  return readInteger(features, FEATURE_FIELDS.sharpness);
}

/** False for a featureless picture, which has no detail that could be in or out of focus. */
export function isBlurry(features: ImageFeatures): boolean {
  return getSharpness(features) <= MAX_BLURRY_SHARPNESS && getContentKind(features) !== 'featureless';
}
