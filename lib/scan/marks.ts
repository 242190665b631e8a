import type { Choice, ChoiceCounts } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import type { GroupMember, UnresolvedGroup } from './unresolvedGroups';

export interface MarkedMember extends GroupMember {
  /** The choice that applying the group records. */
  mark: Choice;
}

/** The marks that the user set, by asset id. */
export type MarkOverrides = ReadonlyMap<string, MarkedMember>;

/** An override lapses when its item gets another decision, or when its id passes to another file. */
function getMark({ item, choice, suggestedMark }: GroupMember, overrides: MarkOverrides): Choice {
  const override = overrides.get(item.id);
  return override?.choice === choice && override.item.fingerprint === item.fingerprint ? override.mark : suggestedMark;
}

export function getMarkedMembers(group: UnresolvedGroup, overrides: MarkOverrides): MarkedMember[] {
  return group.members.map((member) => ({ ...member, mark: getMark(member, overrides) }));
}

export function getItemsMarkedAside(groups: UnresolvedGroup[], overrides: MarkOverrides): MediaItem[] {
  return groups
    .flatMap((group) => group.members)
    .filter((member) => getMark(member, overrides) === 'aside')
    .map((member) => member.item);
}

export function countMarks(members: MarkedMember[]): ChoiceCounts {
  const keepCount = members.filter((member) => member.mark === 'keep').length;
  return { keepCount, asideCount: members.length - keepCount };
}

/** Inverts the mark of `assetId`. It also pins the group's other keep marks, so that a new suggestion leaves them. */
export function toggleMarkOverride(overrides: MarkOverrides, group: UnresolvedGroup, assetId: string): MarkOverrides {
  const nextOverrides = new Map(overrides);
  for (const member of getMarkedMembers(group, overrides)) {
    const isKept = member.mark === 'keep';
    if (member.item.id === assetId) nextOverrides.set(assetId, { ...member, mark: isKept ? 'aside' : 'keep' });
    else if (isKept) nextOverrides.set(member.item.id, member);
  }
  return nextOverrides;
}
