import { StyleSheet, View } from 'react-native';
import LibraryPlaceholder from '@/components/common/LibraryPlaceholder';
import Screen from '@/components/common/Screen';
import CollectionTiles from '@/components/months/CollectionTiles';
import MonthList from '@/components/months/MonthList';
import { MonthRowSkeleton } from '@/components/months/MonthRow';
import MonthsHeader from '@/components/months/MonthsHeader';
import { EmptyState, Skeleton } from '@/components/ui';
import { layout, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useIsAccessLimited, useLibraryStore } from '@/hooks/storeSelectors';
import { useAccessActions } from '@/hooks/useAccessActions';

const SKELETON_ROW_COUNT = 8;

function EmptyLibrary() {
  const { formatMessage } = useLocalization();
  const { manageSelection, openSettings } = useAccessActions();
  const isAccessLimited = useIsAccessLimited();
  return (
    <EmptyState
      icon="images-outline"
      title={formatMessage('months.emptyTitle')}
      message={formatMessage('months.emptyMessage')}
      action={{ label: formatMessage('limited.manage'), onPress: isAccessLimited ? manageSelection : openSettings }}
    />
  );
}

function MonthsContent() {
  const hasMonths = useLibraryStore((state) => state.index.months.length > 0);
  const isListed = useLibraryStore((state) => state.status === 'complete' && !state.hasFailed);
  if (hasMonths) return <MonthList />;
  if (isListed) return <EmptyLibrary />;
  return (
    <LibraryPlaceholder>
      <View style={styles.skeleton}>
        <CollectionTiles />
        <Skeleton style={styles.filterSkeleton} />
        <Skeleton style={styles.yearSkeleton} />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <MonthRowSkeleton key={index} />
        ))}
      </View>
    </LibraryPlaceholder>
  );
}

export default function MonthsScreen() {
  return (
    <Screen testID="months" header={<MonthsHeader />}>
      <MonthsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { ...layout.contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  filterSkeleton: { height: layout.minTouchTarget, marginTop: spacing.md, borderRadius: radius.pill },
  yearSkeleton: { width: 52, height: 16, marginTop: spacing.lg, marginBottom: spacing.md },
});
