import { useMemo, useState } from 'react';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions } from '@/hooks/focusedSelectors';
import { useBulkDecision } from '@/hooks/useBulkDecision';
import { getItemIds } from '@/lib/library/mediaItems';
import type { Choice, Collection } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';

export type GridSelection = ReturnType<typeof useGridSelection>;

/** The selection and bulk actions of the grid of `collection`. */
export function useGridSelection(collection: Collection, items: MediaItem[]) {
  const { formatMessage } = useLocalization();
  const decisions = useFocusedDecisions();
  const applyBulkDecision = useBulkDecision();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const selectedItems = useMemo(() => items.filter((item) => selectedIds.has(item.id)), [items, selectedIds]);
  const decidedItems = useMemo(() => items.filter((item) => decisions.getChoice(item) !== null), [items, decisions]);
  const selectAllItems = useMemo(
    () => items.filter((item) => !item.isFavorite && decisions.getChoice(item) !== 'keep'),
    [items, decisions],
  );
  const clearSelection = () => setSelectedIds(new Set());

  function decideItems(targetItems: MediaItem[], choice: Choice | null): void {
    const message = formatMessage(`grid.${choice ?? 'cleared'}Toast`, { count: targetItems.length });
    applyBulkDecision(
      targetItems.map((item) => ({ item, choice })),
      collection,
      message,
    );
    clearSelection();
  }

  return {
    selectedIds,
    selectedItems,
    canSelectAll: selectAllItems.length > 0,
    canSortAgain: collection.kind === 'month' && decidedItems.length > 0,
    setSelectedIds,
    clearSelection,
    selectAll: () => setSelectedIds(new Set(getItemIds(selectAllItems))),
    decideSelection: (choice: Choice) => decideItems(selectedItems, choice),
    sortAgain: () => decideItems(decidedItems, null),
  };
}
