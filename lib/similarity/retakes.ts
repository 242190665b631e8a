import { getContentKind } from './contentKind';
import { FEATURE_FIELDS } from './featureFormat';
import { getHistogramDistance } from './histogram';
import { doLayoutsMatchAtAnyShift } from './layoutHash';
import type { AnalyzedPhoto, ImageFeatures, SimilarityItem } from './similarity.types';

/** How many of the preceding photos each photo is compared with. */
export const RETAKE_NEIGHBOR_COUNT = 4;
export const MAX_RETAKE_INTERVAL_MS = 60_000;

/** Limits on the sum of the colour, edge and layout distances, each of which is from 0 to 1. */
const MAX_RETAKE_DISTANCE = 1.21;
const MAX_DRIFT_DISTANCE = 1.31;
/** Two photos with others between them are less likely to be retakes, so they must be more alike. */
const PENALTY_PER_INTERVENING_PHOTO = 0.04;

/** Returns Infinity if either creation time is unknown. */
export function getCaptureIntervalMs(left: SimilarityItem, right: SimilarityItem): number {
  if (left.creationTime === null || right.creationTime === null) return Infinity;
  return Math.abs(left.creationTime - right.creationTime);
}

function isScene({ item, features }: AnalyzedPhoto): boolean {
  return !item.isScreenCapture && getContentKind(features) === 'scene';
}

function areWithinDistance(left: ImageFeatures, right: ImageFeatures, maxDistance: number): boolean {
  const colorDistance = getHistogramDistance(left, right, FEATURE_FIELDS.colorHistogram);
  const edgeDistance = getHistogramDistance(left, right, FEATURE_FIELDS.edgeHistogram);
  return doLayoutsMatchAtAnyShift(left, right, maxDistance - colorDistance - edgeDistance);
}

export function areRetakes(left: AnalyzedPhoto, right: AnalyzedPhoto, interveningPhotoCount: number): boolean {
  if (getCaptureIntervalMs(left.item, right.item) > MAX_RETAKE_INTERVAL_MS) return false;
  const maxDistance = MAX_RETAKE_DISTANCE - PENALTY_PER_INTERVENING_PHOTO * interveningPhotoCount;
  return isScene(left) && isScene(right) && areWithinDistance(left.features, right.features, maxDistance);
}

/** Whether a chain of small changes has led from a group's first photo to a different scene. */
export function hasSceneDrifted(firstPhoto: AnalyzedPhoto, photo: AnalyzedPhoto): boolean {
  return !areWithinDistance(firstPhoto.features, photo.features, MAX_DRIFT_DISTANCE);
}
