import { FEATURE_FIELDS, PIXEL_BUFFER_SIZES } from './featureFormat';
import type { LumaGrid } from './lumaGrid';
import type { ImageFeatures } from './similarity.types';

/**
 * `document`: a page of text or a rendered screen, whose meaning is in detail that the features do not keep.
 * `featureless`: a flat colour or a smooth gradient, such as a clear sky or a black frame.
 */
export const CONTENT_KINDS = ['scene', 'document', 'featureless'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

const IMAGE_SIZE = PIXEL_BUFFER_SIZES.grayscaleSize;
const TILE_SIZE = 32;
const INNER_TILE_COUNT = (IMAGE_SIZE / TILE_SIZE - 2) ** 2;
/** Coprime with the tile and image sizes, so that the samples cover every row and column. */
const TILE_SAMPLE_STRIDE = 13;
const FLAT_SAMPLE_STRIDE = 59;

/** In a featureless picture, no cell differs from the mean of its neighbours by this many luma levels. */
const MIN_FEATURE_CONTRAST = 3;
/** The luma range from which a tile counts as detailed. */
const MIN_DETAIL_RANGE = 24;
/** Text is a little ink on much paper: the mean of its tile is within this fraction of the range from the maximum. */
const MAX_INK_COVERAGE = 0.46;
const MIN_TEXT_TILE_COUNT = 4;
const MIN_TEXT_TILE_FRACTION = 0.88;
/** Beyond this count, the remaining tiles cannot restore `MIN_TEXT_TILE_FRACTION`. */
const MAX_NON_TEXT_TILE_COUNT = (1 - MIN_TEXT_TILE_FRACTION) * INNER_TILE_COUNT;
/** A rendered screen has runs of exactly equal pixels, which shading and noise make rare in a photograph. */
const MIN_RENDERED_FLAT_FRACTION = 0.45;

function isFeatureless({ size, values }: LumaGrid): boolean {
  for (let y = 1; y < size - 1; y++) {
    for (let x = 1; x < size - 1; x++) {
      const index = y * size + x;
      const neighborMean = (values[index - 1] + values[index + 1] + values[index - size] + values[index + size]) / 4;
      if (Math.abs(values[index] - neighborMean) >= MIN_FEATURE_CONTRAST) return false;
    }
  }
  return true;
}

function isRenderedScreen(grayscale: Uint8Array): boolean {
  const neighborOffset = 2 * IMAGE_SIZE + 2;
  const endIndex = grayscale.length - neighborOffset;
  let flatCount = 0;
  for (let index = 0; index < endIndex; index += FLAT_SAMPLE_STRIDE) {
    if (grayscale[index] === grayscale[index + neighborOffset]) flatCount++;
  }
  return flatCount >= (MIN_RENDERED_FLAT_FRACTION * endIndex) / FLAT_SAMPLE_STRIDE;
}

/** Returns how far the tile's mean is from its maximum, as a fraction of its range, or null if it has no detail. */
function measureInkCoverage(grayscale: Uint8Array, tileOrigin: number): number | null {
  let min = 255;
  let max = 0;
  let sum = 0;
  let sampleCount = 0;
  for (let position = 0; position < TILE_SIZE * TILE_SIZE; position += TILE_SAMPLE_STRIDE) {
    const x = position % TILE_SIZE;
    const y = (position - x) / TILE_SIZE;
    const value = grayscale[tileOrigin + y * IMAGE_SIZE + x];
    if (value < min) min = value;
    if (value > max) max = value;
    sum += value;
    sampleCount++;
  }
  return max - min < MIN_DETAIL_RANGE ? null : (max - sum / sampleCount) / (max - min);
}

/** Skips the outermost tiles, which show the desk around a photographed page. */
function isTextPage(grayscale: Uint8Array): boolean {
  let detailedTileCount = 0;
  let textTileCount = 0;
  for (let y = TILE_SIZE; y < IMAGE_SIZE - TILE_SIZE; y += TILE_SIZE) {
    for (let x = TILE_SIZE; x < IMAGE_SIZE - TILE_SIZE; x += TILE_SIZE) {
      const inkCoverage = measureInkCoverage(grayscale, y * IMAGE_SIZE + x);
      if (inkCoverage === null) continue;
      detailedTileCount++;
      if (inkCoverage <= MAX_INK_COVERAGE) textTileCount++;
      if (detailedTileCount - textTileCount > MAX_NON_TEXT_TILE_COUNT) return false;
    }
  }
  return textTileCount >= Math.max(MIN_TEXT_TILE_COUNT, MIN_TEXT_TILE_FRACTION * detailedTileCount);
}

export function classifyContent(grayscale: Uint8Array, luma: LumaGrid): ContentKind {
  if (isFeatureless(luma)) return 'featureless';
  return isRenderedScreen(grayscale) || isTextPage(grayscale) ? 'document' : 'scene';
}

export function getContentKind(features: ImageFeatures): ContentKind {
  return CONTENT_KINDS[features[FEATURE_FIELDS.contentKind.start]];
}
