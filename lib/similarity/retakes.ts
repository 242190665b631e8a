import { getContentKind } from './contentKind';
import { FEATURE_FIELDS } from './featureFormat';
import { getHistogramDistance } from './histogram';
import { getShiftedLayoutDistance } from './layoutHash';
import type { AnalyzedPhoto, SimilarityItem } from './similarity.types';

/** How many of the preceding photos each photo is compared with. */
export const RETAKE_NEIGHBOR_COUNT = 4;
export const MAX_RETAKE_INTERVAL_MS = 60_000;

/** The limit on the sum of the colour, edge and layout distances, each of which is from 0 to 1, and the penalty. */
const MAX_RETAKE_DISTANCE = 1.25;
/** Two photos with others between them are less likely to be retakes, so they must be more alike. */
const PENALTY_PER_INTERVENING_PHOTO = 0.04;
/** A group is represented by its first members, which bounds the cost and stops it from drifting to another scene. */
const REPRESENTATIVE_COUNT = 4;

/** A photo and its position in the sequence of all photos. */
export interface IndexedPhoto<Item extends SimilarityItem = SimilarityItem> {
  index: number;
  photo: AnalyzedPhoto<Item>;
}

/** Returns Infinity if either creation time is unknown. */
export function getCaptureIntervalMs(left: SimilarityItem, right: SimilarityItem): number {
  if (left.creationTime === null || right.creationTime === null) return Infinity;
  return Math.abs(left.creationTime - right.creationTime);
}

function isScene({ item, features }: AnalyzedPhoto): boolean {
  return !item.isScreenCapture && getContentKind(features) === 'scene';
}

/** Returns Infinity unless the distance is below `maxDistance`. A finite `maxDistance` ends the layout search early. */
function getRetakeDistance(left: IndexedPhoto, right: IndexedPhoto, maxDistance = Infinity): number {
  const leftFeatures = left.photo.features;
  const rightFeatures = right.photo.features;
  const interveningCount = Math.min(Math.abs(left.index - right.index), RETAKE_NEIGHBOR_COUNT) - 1;
  const partialDistance =
    PENALTY_PER_INTERVENING_PHOTO * interveningCount +
    getHistogramDistance(leftFeatures, rightFeatures, FEATURE_FIELDS.colorHistogram) +
    getHistogramDistance(leftFeatures, rightFeatures, FEATURE_FIELDS.edgeHistogram);
  return partialDistance + getShiftedLayoutDistance(leftFeatures, rightFeatures, maxDistance - partialDistance);
}

export function areRetakes(left: IndexedPhoto, right: IndexedPhoto): boolean {
  return (
    getCaptureIntervalMs(left.photo.item, right.photo.item) <= MAX_RETAKE_INTERVAL_MS &&
    isScene(left.photo) &&
    isScene(right.photo) &&
    getRetakeDistance(left, right, MAX_RETAKE_DISTANCE) < MAX_RETAKE_DISTANCE
  );
}

/** Average linkage: one pair of photos that match by chance is not enough to merge their groups. */
export function doGroupsShareScene(leftGroup: readonly IndexedPhoto[], rightGroup: readonly IndexedPhoto[]): boolean {
  const distances = leftGroup
    .slice(0, REPRESENTATIVE_COUNT)
    .flatMap((left) => rightGroup.slice(0, REPRESENTATIVE_COUNT).map((right) => getRetakeDistance(left, right)));
  return distances.reduce((sum, distance) => sum + distance) / distances.length < MAX_RETAKE_DISTANCE;
}
