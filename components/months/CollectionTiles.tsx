import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import BlurryTile from '@/components/similar/BlurryTile';
import SimilarTile from '@/components/similar/SimilarTile';
import { RANDOM_COLLECTION_SIZE } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions, useFocusedIndex, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useIsLibraryReady } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollectionItems } from '@/hooks/useCollectionItems';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { createRandomCollection } from '@/lib/collections/collectionItems';
import { getUndecidedCount } from '@/lib/decisions/progress';
import CollectionTile, { CollectionTileSkeleton } from './CollectionTile';

const SKELETON_TILE_COUNT = 4;

const QUERY_TILES = {
  largest: { icon: 'film-outline', tint: 'goldTint', showsSize: true },
  screenshots: { icon: 'phone-portrait-outline', tint: 'peachTint', showsSize: true },
  onThisDay: { icon: 'today-outline', tint: 'greenTint', showsSize: false },
} as const;

function QueryTile({ kind }: { kind: keyof typeof QUERY_TILES }) {
  const { icon, tint, showsSize } = QUERY_TILES[kind];
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { openSorter } = useAppNavigation();
  const collection = useMemo(() => ({ kind }), [kind]);
  const title = useCollectionTitle(collection);
  const items = useCollectionItems(collection);
  const sizes = useFocusedSizes();
  const total = useMemo(() => sizes.getTotal(items), [sizes, items]);
  if (items.length === 0) return null;

  const detail = (showsSize && formatFreeableSize(total)) || formatMessage('common.itemCount', { count: items.length });
  return (
    <CollectionTile icon={icon} tint={tint} title={title} detail={detail} onPress={() => openSorter(collection)} />
  );
}

function RandomTile() {
  const { formatMessage } = useLocalization();
  const { openSorter } = useAppNavigation();
  const index = useFocusedIndex();
  const { getChoice, getMonthProgress } = useFocusedDecisions();
  const undecidedCount = index.months.reduce(
    (sum, month) => sum + getUndecidedCount(getMonthProgress(month, 'all')),
    0,
  );
  if (undecidedCount === 0) return null;

  return (
    <CollectionTile
      icon="shuffle-outline"
      tint="blueTint"
      title={formatMessage('collections.random')}
      detail={formatMessage('common.itemCount', { count: Math.min(undecidedCount, RANDOM_COLLECTION_SIZE) })}
      onPress={() => openSorter(createRandomCollection(index, getChoice))}
    />
  );
}

/** The row of collections on Months. An empty collection has no tile. */
function CollectionTiles() {
  const isReady = useIsLibraryReady();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.tiles}
    >
      {isReady ? (
        <>
          <QueryTile kind="largest" />
          <SimilarTile />
          <QueryTile kind="screenshots" />
          <BlurryTile />
          <QueryTile kind="onThisDay" />
          <RandomTile />
        </>
      ) : (
        Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => <CollectionTileSkeleton key={index} />)
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins and matching padding let tiles scroll to the screen edge without clipping their shadows.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default memo(CollectionTiles);
