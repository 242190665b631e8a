import { useMemo } from 'react';
import {
  getItemsByIds,
  getLargestItems,
  getMonthItems,
  getOnThisDayItems,
  getScreenCaptureItems,
} from '@/lib/collections/collectionItems';
import type { Collection } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { useFocusedIndex, useFocusedSizes } from './focusedSelectors';
import { useDeviceStore } from './storeSelectors';

/** Returns the items of `collection` in sorting order. Pass a `collection` with a stable identity. */
export function useCollectionItems(collection: Collection): MediaItem[] {
  const index = useFocusedIndex();
  const allSizes = useFocusedSizes();
  const startOfToday = useDeviceStore((state) => new Date(state.refreshedAt).setHours(0, 0, 0, 0));
  // Only Largest depends on sizes; a month is not sorted again each time more of them load.
  const sizes = collection.kind === 'largest' ? allSizes : null;

  return useMemo(() => {
    switch (collection.kind) {
      case 'month':
        return getMonthItems(index, collection.monthKey, collection.filter);
      case 'largest':
        return sizes ? getLargestItems(index, sizes) : [];
      case 'screenshots':
        return getScreenCaptureItems(index);
      case 'onThisDay':
        return getOnThisDayItems(index, new Date(startOfToday));
      case 'random':
      case 'blurry':
        return getItemsByIds(index, collection.assetIds);
    }
  }, [collection, index, sizes, startOfToday]);
}
