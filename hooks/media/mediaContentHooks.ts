import type { ImageSource } from 'expo-image';
import { useCallback } from 'react';
import { useServices } from '@/contexts';
import { useLibraryStore } from '@/hooks/storeSelectors';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ThumbnailSource } from '@/types/services.types';

/** The source's `cacheKey` changes when the asset is edited. Android ignores it for a `content://` URI. */
export function useImageSource(assetId: string): ImageSource {
  const { mediaContent } = useServices();
  const modificationTime = useLibraryStore((state) => state.index.itemsById.get(assetId)?.modificationTime);
  return { ...mediaContent.getImageSource(assetId), cacheKey: `${assetId}@${modificationTime}` };
}

/** Whether the original is on the device; null until that is known. A failed check counts as local. */
export function useIsLocal(assetId: string): boolean | null {
  const { mediaContent } = useServices();
  const checkAvailability = useCallback(() => mediaContent.isLocallyAvailable(assetId), [mediaContent, assetId]);
  return useAsyncValue(checkAvailability, true, `Checking the availability of ${assetId} failed`);
}

/** The thumbnail on the device; null while it loads, where there is none, and unless `isEnabled`. */
export function useLocalThumbnail(assetId: string, maxPixelSize: number, isEnabled: boolean): ThumbnailSource | null {
  const { mediaContent } = useServices();
  const loadThumbnail = useCallback(
    async () => (isEnabled ? mediaContent.loadLocalThumbnail(assetId, maxPixelSize) : null),
    [mediaContent, assetId, maxPixelSize, isEnabled],
  );
  return useAsyncValue(loadThumbnail, null, `Loading the thumbnail of ${assetId} failed`);
}
