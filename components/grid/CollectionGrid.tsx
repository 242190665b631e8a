import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDragSelection } from '@/hooks/grid/useDragSelection';
import { useDecisionStore, useSizeStore } from '@/hooks/storeSelectors';
import { getGridGeometry } from '@/lib/grid/gridGeometry';
import { getItemIds } from '@/lib/library/mediaItems';
import type { MediaItem } from '@/types/media.types';
import { toggleSetValue } from '@/utils/sets';
import ItemCell from './ItemCell';
import MediaGrid, { type GridRow } from './MediaGrid';

interface CollectionCellProps {
  item: MediaItem;
  isSelected: boolean;
  showsSize: boolean;
  onToggle(assetId: string): void;
}

const CollectionCell = memo(function CollectionCell({ item, isSelected, showsSize, onToggle }: CollectionCellProps) {
  const choice = useDecisionStore((state) => state.decisions.getChoice(item));
  const byteCount = useSizeStore((state) => (showsSize ? state.sizes.getByteCount(item) : null));
  return (
    <ItemCell
      item={item}
      choice={choice}
      byteCount={byteCount}
      selectionKind="neutral"
      isSelected={isSelected}
      onPress={() => onToggle(item.id)}
    />
  );
});

interface CollectionGridProps {
  items: MediaItem[];
  showsSize: boolean;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: Dispatch<SetStateAction<ReadonlySet<string>>>;
}

/** Every item of a collection with its choice, selectable by tap or by drag. */
export default function CollectionGrid({ items, showsSize, selectedIds, onSelectionChange }: CollectionGridProps) {
  const listRef = useRef<FlashListRef<GridRow<MediaItem>>>(null);
  const geometry = getGridGeometry(useWindowDimensions().width);
  const sections = useMemo(() => [{ items }], [items]);
  const assetIds = useMemo(() => getItemIds(items), [items]);
  const gesture = useDragSelection({ assetIds, geometry, listRef, selectedIds, onSelectionChange });
  const toggleItem = useCallback(
    (assetId: string) => onSelectionChange((ids) => toggleSetValue(ids, assetId)),
    [onSelectionChange],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        <MediaGrid
          listRef={listRef}
          sections={sections}
          renderCell={(item) => (
            <CollectionCell
              item={item}
              isSelected={selectedIds.has(item.id)}
              showsSize={showsSize}
              onToggle={toggleItem}
            />
          )}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
