import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Text } from '@/components/ui';
import { layout, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useIsLibraryReady, useLibraryStore, usePreferencesStore } from '@/hooks/storeSelectors';
import { groupMonthsByYear, type Month } from '@/lib/library/libraryIndex';
import type { MediaFilter } from '@/types/media.types';
import MonthListHeader from './MonthListHeader';
import MonthRow from './MonthRow';

type MonthListRow = { kind: 'year'; year: number | null } | { kind: 'month'; month: Month };

function createRows(months: Month[], filter: MediaFilter): MonthListRow[] {
  const monthsByYear = groupMonthsByYear(months.filter((month) => month.itemCounts[filter] > 0));
  return [...monthsByYear].flatMap(([year, yearMonths]): MonthListRow[] => [
    { kind: 'year', year },
    ...yearMonths.map((month) => ({ kind: 'month' as const, month })),
  ]);
}

function MonthList() {
  const { formatMessage, formatYear } = useLocalization();
  const isReady = useIsLibraryReady();
  const months = useLibraryStore((state) => state.index.months);
  const filter = usePreferencesStore((state) => state.preferences.filter);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const rows = useMemo(() => createRows(months, filter), [months, filter]);

  function renderRow({ item: row }: { item: MonthListRow }) {
    return (
      <View style={styles.row}>
        {row.kind === 'month' ? (
          <MonthRow month={row.month} filter={filter} isReady={isReady} />
        ) : (
          <Text role="heading" variant="subheading" style={styles.year}>
            {formatYear(row.year)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.kind === 'month' ? row.month.monthKey : `year-${row.year}`)}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={MonthListHeader}
      ListHeaderComponentStyle={layout.contentColumn}
      ListEmptyComponent={
        isReady ? (
          <EmptyState
            icon={filter === 'video' ? 'videocam-outline' : 'image-outline'}
            title={formatMessage(filter === 'video' ? 'months.noVideos' : 'months.noPhotos')}
            message={formatMessage('months.noMatchMessage')}
            action={{ label: formatMessage('months.showAll'), onPress: () => updatePreferences({ filter: 'all' }) }}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  row: { ...layout.contentColumn, paddingHorizontal: spacing.lg },
  year: { marginTop: spacing.md, marginBottom: spacing.sm, marginHorizontal: spacing.xs },
});

export default memo(MonthList);
