import { useState } from 'react';
import { useLocalization, useStores } from '@/contexts';
import { sumSizes } from '@/lib/sizes/sizeTotals';
import type { ToastContent } from '@/stores/toastStore';
import type { TrashAction, TrashActionResult } from '@/stores/trashStore';
import { logError } from '@/utils/logger';
import { joinDetails } from '@/utils/text';

/** Restores or permanently deletes trashed assets and reports what really changed. */
export function useTrashActions() {
  const { trashStore, toastStore } = useStores();
  const { formatMessage, formatSizeTotal } = useLocalization();
  const [isBusy, setIsBusy] = useState(false);

  function getResultToast(action: TrashAction, { changedAssets, failedCount }: TrashActionResult): ToastContent {
    const count = changedAssets.length;
    const isRestore = action === 'restore';
    return {
      tone: failedCount > 0 ? 'error' : 'success',
      message: joinDetails(
        count > 0 && formatMessage(isRestore ? 'trash.restoredToast' : 'trash.deletedToast', { count }),
        !isRestore && formatSizeTotal(sumSizes(changedAssets, (asset) => asset.byteCount)),
        failedCount > 0 && formatMessage('trash.remainingToast', { count: failedCount }),
      ),
    };
  }

  async function applyAction(action: TrashAction, assetIds: string[]): Promise<void> {
    const { presentToast } = toastStore.getState();
    setIsBusy(true);
    try {
      const toast = getResultToast(action, await trashStore.getState().applyTrashAction(action, assetIds));
      if (toast.message) presentToast(toast);
    } catch (error) {
      logError(`Trash action "${action}" failed for ${assetIds.length} assets`, error);
      presentToast({ message: formatMessage('common.actionFailed'), tone: 'error' });
    }
    setIsBusy(false);
  }

  return { isBusy, applyAction };
}
