import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeletionStore, useDeviceStore, useTrashStore } from '@/hooks/storeSelectors';
import type { TrashedAsset } from '@/types/media.types';

/** Returns the assets that this app trashed, or null until they load. They are read again whenever the user returns. */
export function useTrashedAssets(): TrashedAsset[] | null {
  const loadTrash = useTrashStore((state) => state.loadTrash);
  const records = useDeletionStore((state) => state.records);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (isVisible) void loadTrash();
  }, [isVisible, records, loadTrash]);

  return useTrashStore((state) => state.trashedAssets);
}
