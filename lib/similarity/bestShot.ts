import type { Choice } from '@/types/decision.types';
import { areCopies } from './copies';
import { getSharpness } from './sharpness';
import type { AnalyzedPhoto, BestShotReason, BestShotSuggestion, SimilarityItem } from './similarity.types';

function getPixelCount({ item }: AnalyzedPhoto): number {
  return item.width * item.height;
}

function compareSharpestFirst(left: AnalyzedPhoto, right: AnalyzedPhoto): number {
  return getSharpness(right.features) - getSharpness(left.features);
}

function compareEarliestDatedFirst(left: AnalyzedPhoto, right: AnalyzedPhoto): number {
  return (left.item.creationTime ?? Number.MAX_SAFE_INTEGER) - (right.item.creationTime ?? Number.MAX_SAFE_INTEGER);
}

/** `rankedCopies` is the best shot, then its copies by descending pixel count. */
function getReason(rankedCopies: readonly AnalyzedPhoto[], candidateCount: number): BestShotReason {
  const [bestShot, nextCopy] = rankedCopies;
  if (bestShot.item.isFavorite) return 'favorite';
  if (rankedCopies.length === 1 || rankedCopies.length < candidateCount) return 'sharpest';
  return getPixelCount(bestShot) > getPixelCount(nextCopy) ? 'highestResolution' : 'original';
}

/** Returns the sharpest picture of `photos`, from the favorites if there are any, in its largest copy. */
function findBestShot<Item extends SimilarityItem>(
  photos: readonly AnalyzedPhoto<Item>[],
  isKept: (item: Item) => boolean,
) {
  const favorites = photos.filter(({ item }) => item.isFavorite);
  const candidates = favorites.length > 0 ? favorites : [...photos];
  const [sharpest] = candidates.sort(compareSharpestFirst);
  const copies = candidates.filter((photo) => photo === sharpest || areCopies(photo, sharpest));
  // Age comes before sharpness, because compression artifacts can make a copy measure sharper than its original.
  const rankedCopies = copies.sort(
    (left, right) =>
      getPixelCount(right) - getPixelCount(left) ||
      Number(isKept(right.item)) - Number(isKept(left.item)) ||
      compareEarliestDatedFirst(left, right) ||
      compareSharpestFirst(left, right),
  );
  return { bestShot: rankedCopies[0].item, reason: getReason(rankedCopies, candidates.length) };
}

/**
 * Suggests the best shot among the members that are not aside.
 * Pass the members that still exist, with current metadata. Returns null if all of them are already aside.
 */
export function suggestBestShot<Item extends SimilarityItem>(
  members: readonly AnalyzedPhoto<Item>[],
  getChoice: (item: Item) => Choice | null,
): BestShotSuggestion<Item> | null {
  const isKept = (item: Item) => getChoice(item) === 'keep';
  const remainingMembers = members.filter(({ item }) => getChoice(item) !== 'aside');
  if (remainingMembers.length === 0) return null;

  const overall = findBestShot(members, isKept);
  const isOverallBestAside = getChoice(overall.bestShot) === 'aside';
  const { bestShot } = isOverallBestAside ? findBestShot(remainingMembers, isKept) : overall;

  const marks = new Map<string, Choice>();
  for (const { item } of members) {
    marks.set(item.id, item === bestShot || item.isFavorite || isKept(item) ? 'keep' : 'aside');
  }
  return { bestShot, reason: isOverallBestAside ? null : overall.reason, marks };
}
