import { useLocalization, useServices, useStores } from '@/contexts';
import { refreshLibrary } from '@/stores/startStores';
import { logError } from '@/utils/logger';

/** The actions that open system UI for library access. A failure shows a toast. */
export function useAccessActions() {
  const { access, system } = useServices();
  const stores = useStores();
  const { formatMessage } = useLocalization();

  function runAction(actionName: string, action: Promise<void>): void {
    action.catch((error: unknown) => {
      logError(`${actionName} failed`, error);
      stores.toastStore.getState().presentToast({ message: formatMessage('common.actionFailed'), tone: 'error' });
    });
  }

  /** Android sends no change event for a new selection. */
  async function presentPickerAndRefresh(): Promise<void> {
    await access.presentSelectionPicker();
    await refreshLibrary(stores);
  }

  return {
    requestAccess: () => runAction('requestAccess', stores.accessStore.getState().requestAccess()),
    openSettings: () => runAction('openSettings', system.openSettings()),
    manageSelection: () => runAction('presentSelectionPicker', presentPickerAndRefresh()),
  };
}
