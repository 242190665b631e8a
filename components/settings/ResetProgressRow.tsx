import { useState } from 'react';
import { Dialog, ListRow } from '@/components/ui';
import { useLocalization, useStores } from '@/contexts';

/** Mount it only after the decisions have loaded. */
export default function ResetProgressRow() {
  const { decisionStore, preferencesStore, toastStore } = useStores();
  const { formatMessage } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetProgress(): void {
    setIsConfirming(false);
    decisionStore.getState().resetDecisions();
    preferencesStore.getState().updatePreferences({ lastMonthKey: null });
    toastStore.getState().presentToast({ message: formatMessage('settings.resetToast'), tone: 'success' });
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="refresh-outline"
        tint="peachTint"
        title={formatMessage('settings.reset')}
        detail={formatMessage('settings.resetDetail')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          icon="refresh-outline"
          title={formatMessage('settings.resetTitle')}
          message={formatMessage('settings.resetMessage')}
          dismissAction={{ label: formatMessage('common.cancel'), onPress: () => setIsConfirming(false) }}
          confirmAction={{ label: formatMessage('settings.resetConfirm'), onPress: resetProgress }}
        />
      )}
    </>
  );
}
