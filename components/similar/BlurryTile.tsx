import { useMemo } from 'react';
import CollectionTile from '@/components/months/CollectionTile';
import { useLocalization, useStores } from '@/contexts';
import { useFocusedIndex, useFocusedValue } from '@/hooks/focusedSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { resolveListedItems } from '@/lib/library/libraryIndex';

/** The tile on Months. Renders only once the scan has found a blurry photo. */
export default function BlurryTile() {
  const { formatMessage } = useLocalization();
  const { openSorter } = useAppNavigation();
  const results = useFocusedValue(useStores().scanStore, 'results');
  const index = useFocusedIndex();
  const assetIds = useMemo(
    () => resolveListedItems(index, results.getBlurryPhotos()).map((photo) => photo.item.id),
    [index, results],
  );
  if (assetIds.length === 0) return null;

  return (
    <CollectionTile
      icon="aperture-outline"
      tint="goldTint"
      title={formatMessage('collections.blurry')}
      detail={formatMessage('common.itemCount', { count: assetIds.length })}
      onPress={() => openSorter({ kind: 'blurry', assetIds })}
    />
  );
}
