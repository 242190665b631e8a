import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useStores } from '@/contexts';

/**
 * Reads `key` of `store` while the screen is focused, and keeps the last value while it is covered. Screens stay
 * mounted under the Sorter, and this keeps their whole-library computations out of each swipe.
 */
export function useFocusedValue<State, Key extends keyof State>(store: StoreApi<State>, key: Key): State[Key] {
  const isFocused = useIsFocused();
  const [frozenState, setFrozenState] = useState<State | null>(null);
  if (isFocused && frozenState) setFrozenState(null);
  if (!isFocused && !frozenState) setFrozenState(store.getState());
  return useSyncExternalStore(store.subscribe, () => (frozenState ?? store.getState())[key]);
}

export const useFocusedDecisions = () => useFocusedValue(useStores().decisionStore, 'decisions');
export const useFocusedIndex = () => useFocusedValue(useStores().libraryStore, 'index');
export const useFocusedSizes = () => useFocusedValue(useStores().sizeStore, 'sizes');
