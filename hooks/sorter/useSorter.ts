import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { motion } from '@/constants/theme';
import { useLocalization, useStores } from '@/contexts';
import { useFocusedDecisions } from '@/hooks/focusedSelectors';
import { announceMessage } from '@/hooks/useAnnouncement';
import { useCollectionItems } from '@/hooks/useCollectionItems';
import { getTopCard } from '@/lib/decisions/deck';
import { createDeckStore } from '@/stores/deckStore';
import type { Choice, Collection } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';

/** The state and actions of the Sorter. Mount it only after the library and the decisions have loaded. */
export function useSorter(initialCollection: Collection) {
  const stores = useStores();
  const { formatMessage } = useLocalization();
  const [deckStore] = useState(() => createDeckStore(stores, initialCollection));
  const { collection, deck, transition, settledId, setItems, settleTopCard, openCollection } = useStore(deckStore);
  const { updatePreferences } = stores.preferencesStore.getState();

  const items = useCollectionItems(collection);
  const decisions = useFocusedDecisions();
  useLayoutEffect(() => setItems(items), [setItems, items, decisions]);

  const topItem = getTopCard(deck)?.item;
  const topId = topItem?.id ?? null;
  const isSettled = transition === null && settledId === topId;
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(settleTopCard, motion.cardTransitionMs);
    return () => clearTimeout(timer);
  }, [isSettled, topId, settleTopCard]);

  const unfinishedMonthKey = collection.kind === 'month' && topItem ? collection.monthKey : null;
  useEffect(() => {
    if (unfinishedMonthKey) updatePreferences({ lastMonthKey: unfinishedMonthKey });
  }, [unfinishedMonthKey, updatePreferences]);

  const decideItem = useCallback(
    (item: MediaItem, choice: Choice) => {
      if (!deckStore.getState().decideItem(item, choice)) return;
      updatePreferences({ hasSeenSwipeHint: true });
      announceMessage(formatMessage(`choices.${choice}State`));
    },
    [deckStore, updatePreferences, formatMessage],
  );

  /** For buttons and accessibility actions. Ignored while an exiting card still covers the top one. */
  const decideVisibleItem = useCallback(
    (item: MediaItem, choice: Choice) => {
      if (deckStore.getState().transition?.kind !== 'exit') decideItem(item, choice);
    },
    [deckStore, decideItem],
  );

  function undoLastStep(): void {
    const count = deckStore.getState().undoLastStep()?.entries.length ?? 0;
    if (count === 1) announceMessage(formatMessage('sorter.undone'));
    if (count > 1) {
      stores.toastStore
        .getState()
        .presentToast({ message: formatMessage('sorter.undoneCount', { count }), tone: 'info' });
    }
  }

  return {
    collection,
    items,
    deck,
    topItem,
    transition,
    isSettled,
    decideItem,
    decideVisibleItem,
    undoLastStep,
    openCollection,
  };
}
