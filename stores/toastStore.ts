import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LabeledAction } from '@/types/ui.types';

export interface ToastContent {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: LabeledAction;
}

interface ToastStoreState {
  toast: (ToastContent & { id: number }) | null;
  /** Replaces the current toast and returns the id of the new one. */
  presentToast(content: ToastContent): number;
  /** Does nothing if another toast has replaced `toastId`. */
  dismissToast(toastId: number): void;
}

export type ToastStore = StoreApi<ToastStoreState>;

export function createToastStore(): ToastStore {
  let lastToastId = 0;

  return createStore((set, get) => ({
    toast: null,

    presentToast(content) {
      lastToastId++;
      set({ toast: { ...content, id: lastToastId } });
      return lastToastId;
    },

    dismissToast(toastId) {
      if (get().toast?.id === toastId) set({ toast: null });
    },
  }));
}
