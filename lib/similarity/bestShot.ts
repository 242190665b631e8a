import type { Choice } from '@/types/decision.types';
import { getSharpness } from './sharpness';
import type { AnalyzedPhoto, BestShotSuggestion, SimilarityItem } from './similarity.types';

/** Pass the members that still exist, with current metadata. Returns null if all of them are already aside. */
export function suggestBestShot<Item extends SimilarityItem>(
  members: readonly AnalyzedPhoto<Item>[],
  getChoice: (item: Item) => Choice | null,
): BestShotSuggestion<Item> | null {
  const candidates = members.filter(({ item }) => getChoice(item) !== 'aside');
  if (candidates.length === 0) return null;
  const [{ item: bestShot }] = candidates.sort(
    (left, right) =>
      Number(right.item.isFavorite) - Number(left.item.isFavorite) ||
      getSharpness(right.features) - getSharpness(left.features),
  );
  const marks = new Map<string, Choice>();
  for (const { item } of members) {
    marks.set(item.id, getChoice(item) ?? (item === bestShot || item.isFavorite ? 'keep' : 'aside'));
  }
  return { bestShot, reason: bestShot.isFavorite ? 'favorite' : 'sharpest', marks };
}
