import { resolveListedItems, type LibraryIndex } from '@/lib/library/libraryIndex';
import { compareOldestFirst } from '@/lib/library/mediaItems';
import { suggestBestShot, type BestShotReason } from '@/lib/similarity';
import type { Choice, ChoiceLookup, ItemChoice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { areArraysIdentical } from '@/utils/arrays';
import type { ScannedGroup, ScannedPhoto } from './scan.types';

/** `choice` is the stored decision. */
export interface GroupMember extends ItemChoice {
  /** The number by which the user knows the member, from 1. */
  position: number;
  suggestedMark: Choice;
  /** Set only on the best shot, and only if no better member is aside. */
  bestShotReason: BestShotReason | null;
}

/** A group with two or more members in the library, of which at least one is undecided. */
export interface UnresolvedGroup extends Pick<ScannedGroup, 'id' | 'kind'> {
  /** The creation time of the newest member. */
  creationTime: number | null;
  /** The best shot, then the others oldest first. */
  members: GroupMember[];
}

interface MemoizedGroup {
  photos: readonly ScannedPhoto[];
  choices: (Choice | null)[];
  group: UnresolvedGroup | null;
}

/** Keyed by a group's newest item, which keeps its identity when the library is listed or regrouped again. */
const memoizedGroups = new WeakMap<MediaItem, MemoizedGroup>();

function arePhotosIdentical(left: readonly ScannedPhoto[], right: readonly ScannedPhoto[]): boolean {
  if (left === right) return true;
  return (
    left.length === right.length &&
    left.every(({ item, features }, index) => item === right[index].item && features === right[index].features)
  );
}

function createGroup(
  { id, kind }: ScannedGroup,
  photos: readonly ScannedPhoto[],
  getChoice: ChoiceLookup,
): UnresolvedGroup | null {
  const suggestion = suggestBestShot(photos, getChoice);
  if (!suggestion) return null;
  const otherItems = photos.map((photo) => photo.item).filter((item) => item !== suggestion.bestShot);
  const items = [suggestion.bestShot, ...otherItems.sort(compareOldestFirst)];
  const members = items.map((item, index) => ({
    item,
    choice: getChoice(item),
    position: index + 1,
    suggestedMark: suggestion.marks.get(item.id) ?? 'keep',
    bestShotReason: item === suggestion.bestShot ? suggestion.reason : null,
  }));
  return { id, kind, creationTime: photos[0].item.creationTime, members };
}

/** Replaces the members of `groups` with their current items, and drops each group with fewer than two listed. */
export function getListedGroups(groups: ScannedGroup[], index: LibraryIndex): ScannedGroup[] {
  const isCurrent = ({ item }: ScannedPhoto) => index.itemsById.get(item.id) === item;
  return groups
    .map((group) =>
      group.members.every(isCurrent) ? group : { ...group, members: resolveListedItems(index, group.members) },
    )
    .filter((group) => group.members.length >= 2);
}

/**
 * Applies the current decisions to `listedGroups`. A group is resolved by its members' decisions alone, so it stays
 * resolved after a relaunch and returns on Undo. An unchanged group keeps its identity.
 */
export function getUnresolvedGroups(listedGroups: ScannedGroup[], getChoice: ChoiceLookup): UnresolvedGroup[] {
  const unresolvedGroups: UnresolvedGroup[] = [];
  for (const group of listedGroups) {
    const photos = group.members;
    const choices = photos.map((photo) => getChoice(photo.item));
    if (!choices.includes(null)) continue;

    let memoized = memoizedGroups.get(photos[0].item);
    if (!memoized || !arePhotosIdentical(memoized.photos, photos) || !areArraysIdentical(memoized.choices, choices)) {
      memoized = { photos, choices, group: createGroup(group, photos, getChoice) };
      memoizedGroups.set(photos[0].item, memoized);
    }
    if (memoized.group) unresolvedGroups.push(memoized.group);
  }
  return unresolvedGroups;
}
