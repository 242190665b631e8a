import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useLocalization, useServices, useStores } from '@/contexts';
import type { LoadState } from '@/lib/media/loadState';
import { shareItem } from '@/lib/media/shareItem';
import type { MessageKey } from '@/locales/messages.types';
import type { MediaItem } from '@/types/media.types';

const FAILURE_MESSAGE_KEYS: Partial<Record<LoadState, MessageKey>> = {
  offline: 'media.shareOffline',
  cloudError: 'media.cloudErrorTitle',
  unreadable: 'media.shareFailed',
};

/** Shares `item`. A share that is still being prepared is abandoned when the item changes or the screen loses focus. */
export function useItemShare(item: MediaItem) {
  const services = useServices();
  const { deviceStore, toastStore } = useStores();
  const { formatMessage } = useLocalization();
  const isFocused = useIsFocused();
  const [isSharing, setIsSharing] = useState(false);
  const controller = useRef<AbortController>(null);

  useEffect(
    () => () => {
      controller.current?.abort();
      setIsSharing(false);
    },
    [item.id, isFocused],
  );

  async function startShare(): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setIsSharing(true);
    const state = await shareItem(item, { services, signal, isOnline: () => deviceStore.getState().isOnline });
    if (signal.aborted) return;

    setIsSharing(false);
    const messageKey = FAILURE_MESSAGE_KEYS[state];
    if (messageKey) toastStore.getState().presentToast({ message: formatMessage(messageKey), tone: 'error' });
  }

  return { isSharing, startShare };
}
