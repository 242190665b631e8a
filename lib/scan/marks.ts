import type { Choice, ItemChoice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import type { UnresolvedGroup } from './unresolvedGroups';

/** A group member with the choice that applying the group would record. `choice` is its stored decision. */
export interface MarkedMember extends ItemChoice {
  mark: Choice;
}

/** The marks that the user set, by asset id. */
export type MarkOverrides = ReadonlyMap<string, MarkedMember>;

/** An override lapses when its item gets another decision, or when its id passes to another file. */
function getMark(group: UnresolvedGroup, { item, choice }: ItemChoice, overrides: MarkOverrides): Choice {
  const override = overrides.get(item.id);
  if (override?.choice === choice && override.item.fingerprint === item.fingerprint) return override.mark;
  return group.suggestion.marks.get(item.id) ?? 'keep';
}

export function getMarkedMembers(group: UnresolvedGroup, overrides: MarkOverrides): MarkedMember[] {
  return group.members.map((member) => ({ ...member, mark: getMark(group, member, overrides) }));
}

export function getItemsMarkedAside(groups: UnresolvedGroup[], overrides: MarkOverrides): MediaItem[] {
  const items: MediaItem[] = [];
  for (const group of groups) {
    for (const member of group.members) {
      if (getMark(group, member, overrides) === 'aside') items.push(member.item);
    }
  }
  return items;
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
