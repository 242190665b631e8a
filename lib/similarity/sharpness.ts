import { getContentKind } from './contentKind';
import { FEATURE_FIELDS, PIXEL_BUFFER_SIZES, readInteger } from './featureFormat';
import type { ImageFeatures } from './similarity.types';

const IMAGE_SIZE = PIXEL_BUFFER_SIZES.grayscaleSize;
const TILE_SIZE = 40;
const IMAGE_MARGIN = 8;
const SAMPLE_STRIDE = 5;
const SAMPLES_PER_TILE = (TILE_SIZE / SAMPLE_STRIDE) ** 2;

/** A diagonal step is longer than a horizontal or vertical one, which raises its ratio by about this factor. */
const DIAGONAL_GAIN = 1.3;
/** The distance in pixels at which coarse detail is measured; fine detail is measured at 1. */
const COARSE_DISTANCE = 2;
/** Added to each sample's coarse energy, so that noise in a flat tile does not read as fine detail. */
const NOISE_ENERGY = 30;

/** Sharpness is stored as an integer from 0 to this value. */
const MAX_SHARPNESS = 10_000;
const MAX_BLURRY_SHARPNESS = 2250;

/** Returns the ratio of fine to coarse second-derivative energy in one direction. Contrast cancels out of it. */
function measureDetailRatio(grayscale: Uint8Array, tileIndex: number, fineOffset: number): number {
  const coarseOffset = fineOffset * COARSE_DISTANCE;
  let fineEnergy = 0;
  let coarseEnergy = NOISE_ENERGY * SAMPLES_PER_TILE;
  for (let y = 0; y < TILE_SIZE; y += SAMPLE_STRIDE) {
    const startIndex = tileIndex + y * IMAGE_SIZE;
    const endIndex = startIndex + TILE_SIZE;
    for (let index = startIndex; index < endIndex; index += SAMPLE_STRIDE) {
      const center = 2 * grayscale[index];
      const fine = grayscale[index - fineOffset] + grayscale[index + fineOffset] - center;
      const coarse = grayscale[index - coarseOffset] + grayscale[index + coarseOffset] - center;
      fineEnergy += fine * fine;
      coarseEnergy += coarse * coarse;
    }
  }
  return fineEnergy / coarseEnergy;
}

/** Averages the two sharpest tiles, so that a sharp subject on a blurred background counts as sharp. */
function measureDirection(grayscale: Uint8Array, directionOffset: number): number {
  const ratios: number[] = [];
  for (let y = IMAGE_MARGIN; y < IMAGE_SIZE - IMAGE_MARGIN; y += TILE_SIZE) {
    for (let x = IMAGE_MARGIN; x < IMAGE_SIZE - IMAGE_MARGIN; x += TILE_SIZE) {
      ratios.push(measureDetailRatio(grayscale, y * IMAGE_SIZE + x, directionOffset));
    }
  }
  ratios.sort((left, right) => right - left);
  return (ratios[0] + ratios[1]) / 2;
}

/** Takes the least sharp direction, because camera shake leaves the edges along its path sharp. */
export function measureSharpness(grayscale: Uint8Array): number {
  const horizontal = measureDirection(grayscale, 1);
  const vertical = measureDirection(grayscale, IMAGE_SIZE);
  const diagonal = measureDirection(grayscale, IMAGE_SIZE + 1) / DIAGONAL_GAIN;
  const antidiagonal = measureDirection(grayscale, IMAGE_SIZE - 1) / DIAGONAL_GAIN;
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
