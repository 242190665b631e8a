import { getContentKind } from './contentKind';
import { FEATURE_FIELDS } from './featureFormat';
import { getHistogramDistance } from './histogram';
import { doLayoutsMatch } from './layoutHash';
import { getCaptureIntervalMs, MAX_RETAKE_INTERVAL_MS } from './retakes';
import type { AnalyzedPhoto, ImageFeatures, SimilarityItem } from './similarity.types';

interface CopyTolerance {
  /** In luma levels, for any cell of the 8 × 8 thumbnail. */
  maxCellDifference: number;
  maxLayoutDistance: number;
}

const SCENE_TOLERANCE: CopyTolerance = { maxCellDifference: 16, maxLayoutDistance: 0.18 };
const DOCUMENT_TOLERANCE: CopyTolerance = { maxCellDifference: 4, maxLayoutDistance: 0.18 };
const MAX_COLOR_DISTANCE = 0.25;
const MAX_ASPECT_RATIO_ERROR = 0.02;

/** True if either size is unknown. */
function doAspectRatiosMatch(left: SimilarityItem, right: SimilarityItem): boolean {
  const crossProduct = left.width * right.height;
  return Math.abs(crossProduct - right.width * left.height) <= MAX_ASPECT_RATIO_ERROR * crossProduct;
}

function areWithinTolerance(left: ImageFeatures, right: ImageFeatures, tolerance: CopyTolerance): boolean {
  const { start, end } = FEATURE_FIELDS.thumbnail;
  for (let index = start; index < end; index++) {
    if (Math.abs(left[index] - right[index]) > tolerance.maxCellDifference) return false;
  }
  return (
    doLayoutsMatch(left, right, tolerance.maxLayoutDistance) &&
    getHistogramDistance(left, right, FEATURE_FIELDS.colorHistogram) <= MAX_COLOR_DISTANCE
  );
}

function isDocument({ item, features }: AnalyzedPhoto): boolean {
  return item.isScreenCapture || getContentKind(features) === 'document';
}

/** Whether two photos are one picture: identical, recompressed or resized. */
export function areCopies(left: AnalyzedPhoto, right: AnalyzedPhoto): boolean {
  if (getContentKind(left.features) === 'featureless' || getContentKind(right.features) === 'featureless') return false;
  if (!doAspectRatiosMatch(left.item, right.item)) return false;

  const hasDocument = isDocument(left) || isDocument(right);
  const intervalMs = getCaptureIntervalMs(left.item, right.item);
  const areSuccessiveCaptures = intervalMs > 0 && intervalMs <= MAX_RETAKE_INTERVAL_MS;
  // A changed digit on a screen or a blink in a burst is smaller than compression noise, so allow no difference.
  if (left.item.width === right.item.width && (hasDocument || areSuccessiveCaptures)) {
    return left.features.every((value, index) => value === right.features[index]);
  }
  return areWithinTolerance(left.features, right.features, hasDocument ? DOCUMENT_TOLERANCE : SCENE_TOLERANCE);
}
