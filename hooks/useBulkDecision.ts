import { useCallback } from 'react';
import { useLocalization, useStores } from '@/contexts';
import type { Collection, ItemChoice } from '@/types/decision.types';
import { useHaptics } from './useHaptics';

/** Returns a function that records `choices` as one undo step and confirms it with a toast that offers Undo. */
export function useBulkDecision(): (choices: ItemChoice[], collection: Collection, message: string) => void {
  const { decisionStore, toastStore } = useStores();
  const { formatMessage } = useLocalization();
  const playHaptic = useHaptics();

  return useCallback(
    (choices, collection, message) => {
      const { recordDecisions, undoLastStep } = decisionStore.getState();
      const { presentToast, dismissToast } = toastStore.getState();
      const step = recordDecisions(choices, collection);
      const action = step ? { label: formatMessage('common.undo'), onPress: undoLastStep } : undefined;
      const toastId = presentToast({ message, tone: 'success', action });
      playHaptic('light');
      if (!step) return;

      // Once another step is on top, the toast's Undo would reverse that one instead.
      const unsubscribe = decisionStore.subscribe(({ undoStack }) => {
        if (undoStack.at(-1)?.id === step.id) return;
        unsubscribe();
        dismissToast(toastId);
      });
    },
    [decisionStore, toastStore, formatMessage, playHaptic],
  );
}
