import { useEffect } from 'react';
import { useToastStore } from './storeSelectors';
import { announceMessage } from './useAnnouncement';

/** Long enough to read the three sentences that follow a deletion. */
const TOAST_DURATION_MS = 7000;

/** Announces each toast and dismisses it after a while, whichever screens display it in the meantime. */
export function useToastLifecycle(): void {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => dismissToast(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);
}
