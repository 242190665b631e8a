import { useCallback, useMemo, useState } from 'react';
import { useFocusedDecisions } from '@/hooks/focusedSelectors';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  createReviewSections,
  filterReviewSections,
  getSelectedItems,
  type ReviewFilters,
} from '@/lib/review/reviewSections';
import { toggleSetValue, updateSet } from '@/utils/sets';

export type ReviewSelection = ReturnType<typeof useReviewSelection>;

/** The set-aside items under `filters`. Every item is selected until the user deselects it. */
export function useReviewSelection({ monthKey, mediaFilter }: ReviewFilters) {
  const decisions = useFocusedDecisions();
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());

  const allSections = useMemo(() => createReviewSections(decisions.getAsideItems()), [decisions]);
  const [previousSections, setPreviousSections] = useState(allSections);
  if (allSections !== previousSections) {
    // An item that left Review starts selected if it is set aside again.
    const asideIds = allSections.flatMap((section) => getItemIds(section.items));
    setDeselectedIds(new Set(asideIds.filter((assetId) => deselectedIds.has(assetId))));
    setPreviousSections(allSections);
  }

  const sections = useMemo(
    () => filterReviewSections(allSections, { monthKey, mediaFilter }),
    [allSections, monthKey, mediaFilter],
  );
  const visibleItems = useMemo(() => sections.flatMap((section) => section.items), [sections]);
  const selectedItems = useMemo(() => getSelectedItems(visibleItems, deselectedIds), [visibleItems, deselectedIds]);
  const isAllSelected = selectedItems.length === visibleItems.length;

  const toggleItem = useCallback((assetId: string) => setDeselectedIds((ids) => toggleSetValue(ids, assetId)), []);
  const toggleAllItems = () => setDeselectedIds(updateSet(deselectedIds, getItemIds(visibleItems), isAllSelected));

  return {
    allSections,
    sections,
    visibleItems,
    selectedItems,
    deselectedIds,
    isAllSelected,
    toggleItem,
    toggleAllItems,
  };
}
