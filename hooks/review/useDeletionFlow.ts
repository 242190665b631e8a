import { useState } from 'react';
import { useLocalization, useServices, useStores } from '@/contexts';
import { useHaptics } from '@/hooks/useHaptics';
import { getBatchCount, type DeletionResult } from '@/lib/deletion/deleteInBatches';
import type { ToastContent } from '@/stores/toastStore';
import type { MediaItem } from '@/types/media.types';

/**
 * `batches` announces several system prompts. `failed` offers smaller batches, and `protected` reports the items that
 * also failed alone.
 */
export interface DeletionDialogState {
  kind: 'batches' | 'failed' | 'protected';
  items: MediaItem[];
}

/** Runs a deletion from Review and reports its result. */
export function useDeletionFlow() {
  const { deletionStore, toastStore } = useStores();
  const { platform } = useServices().system;
  const { formatMessage } = useLocalization();
  const playHaptic = useHaptics();
  const [dialog, setDialog] = useState<DeletionDialogState | null>(null);

  function getResultToast({ status, removedCount }: DeletionResult): ToastContent | null {
    if (status === 'unverified') return { message: formatMessage('deletion.unverified'), tone: 'error' };
    if (removedCount > 0) {
      return { message: formatMessage(`deletion.success.${platform}`, { count: removedCount }), tone: 'success' };
    }
    if (status === 'aborted') return { message: formatMessage('common.actionFailed'), tone: 'error' };
    return status === 'confirmed' ? { message: formatMessage('deletion.alreadyGone'), tone: 'info' } : null;
  }

  async function deleteItems(items: MediaItem[], batching: 'standard' | 'smaller'): Promise<void> {
    setDialog(null);
    const result = await deletionStore.getState().deleteItems(items, batching);
    if (!result) return;
    const toast = getResultToast(result);
    if (toast) toastStore.getState().presentToast(toast);
    if (toast?.tone === 'success') playHaptic('success');
    if (result.status === 'failed') {
      const canSplit = batching === 'standard' && items.length > 1;
      setDialog({ kind: canSplit ? 'failed' : 'protected', items: result.failedItems });
    }
  }

  return {
    dialog,
    dismissDialog: () => setDialog(null),

    confirmDialog() {
      if (dialog) void deleteItems(dialog.items, dialog.kind === 'batches' ? 'standard' : 'smaller');
    },

    requestDeletion(items: MediaItem[]) {
      if (getBatchCount(items.length) > 1) setDialog({ kind: 'batches', items });
      else void deleteItems(items, 'standard');
    },
  };
}
