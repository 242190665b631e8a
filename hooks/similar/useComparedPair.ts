import { useState } from 'react';
import type { MarkedMember } from '@/lib/scan/marks';

/** Selects two of `members`, at first the best shot and the next one. Another member replaces one that leaves. */
export function useComparedPair(members: MarkedMember[]) {
  const [selectedIds, setSelectedIds] = useState({ firstId: members[0].item.id, secondId: members[1].item.id });
  const findMember = (assetId: string) => members.find((member) => member.item.id === assetId);
  const selectedFirst = findMember(selectedIds.firstId);
  const selectedSecond = findMember(selectedIds.secondId);
  const otherMembers = members.filter((member) => member !== selectedFirst && member !== selectedSecond);
  const first = selectedFirst ?? otherMembers[0];
  const second = selectedSecond ?? otherMembers[selectedFirst ? 0 : 1];

  const swapMembers = () => setSelectedIds({ firstId: second.item.id, secondId: first.item.id });

  /** Shows `assetId` second. If it is already shown, the two are swapped. */
  function selectMember(assetId: string): void {
    if (assetId === first.item.id || assetId === second.item.id) swapMembers();
    else setSelectedIds({ firstId: first.item.id, secondId: assetId });
  }

  return { first, second, selectMember, swapMembers };
}
