import { useMemo } from 'react';
import { useLocalization, useStores } from '@/contexts';
import { useFocusedDecisions, useFocusedIndex, useFocusedSizes, useFocusedValue } from '@/hooks/focusedSelectors';
import { getItemsMarkedAside } from '@/lib/scan/marks';
import { getListedGroups, getUnresolvedGroups, type UnresolvedGroup } from '@/lib/scan/unresolvedGroups';

/** Returns the similar groups that await a decision, newest first. */
export function useUnresolvedGroups(): UnresolvedGroup[] {
  const results = useFocusedValue(useStores().scanStore, 'results');
  const index = useFocusedIndex();
  const decisions = useFocusedDecisions();
  const groups = useMemo(() => results.getGroups(), [results]);
  const listedGroups = useMemo(() => getListedGroups(groups, index), [groups, index]);
  return useMemo(() => getUnresolvedGroups(listedGroups, decisions.getChoice), [listedGroups, decisions]);
}

/** Formats the space of the members of `groups` that are marked aside. Null if none has a known size. */
export function useMarkedAsideSize(groups: UnresolvedGroup[]): string | null {
  const { formatFreeableSize } = useLocalization();
  const overrides = useFocusedValue(useStores().markStore, 'overrides');
  const sizes = useFocusedSizes();
  const total = useMemo(() => sizes.getTotal(getItemsMarkedAside(groups, overrides)), [sizes, groups, overrides]);
  return formatFreeableSize(total);
}
