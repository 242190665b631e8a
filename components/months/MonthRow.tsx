import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@/components/media/Thumbnail';
import { Badge, Card, ProgressBar, Skeleton, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useSizeStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMonthProgress } from '@/hooks/useMonthProgress';
import { useTheme } from '@/hooks/useTheme';
import { getDecidedPercent } from '@/lib/decisions/progress';
import type { Month } from '@/lib/library/libraryIndex';
import { matchesFilter } from '@/lib/library/mediaItems';
import type { MediaFilter } from '@/types/media.types';
import { joinLabels } from '@/utils/text';

interface MonthRowProps {
  month: Month;
  filter: MediaFilter;
  /** False while the counts may still change; they are drawn as skeletons until then. */
  isReady: boolean;
}

/** Prefers a camera shot to a screenshot. */
function findCoverId(month: Month, filter: MediaFilter): string {
  const items = month.items.filter((item) => matchesFilter(item, filter));
  return (items.find((item) => !item.isScreenCapture) ?? items[0]).id;
}

function MonthRow({ month, filter, isReady }: MonthRowProps) {
  const { colors } = useTheme();
  const { formatMessage, formatMonth, formatNumber, formatCountAndFreeableSize } = useLocalization();
  const { openSorter } = useAppNavigation();
  const { monthKey } = month;
  const progress = useMonthProgress(month, filter);
  const sizes = useSizeStore((state) => state.sizes);
  const coverId = useMemo(() => findCoverId(month, filter), [month, filter]);

  const title = formatMonth(monthKey);
  const summary = formatCountAndFreeableSize(sizes.getMonthsTotal([month], filter));
  const percent = getDecidedPercent(progress);
  const { keepCount, asideCount, totalCount } = progress;
  const details = joinLabels(
    summary,
    formatMessage('months.sortedPercent', { percent }),
    asideCount > 0 && formatMessage('months.asideCount', { count: asideCount }),
  );

  return (
    <Card
      testID={`month-row-${monthKey}`}
      label={joinLabels(title, isReady && details)}
      onPress={() => openSorter({ kind: 'month', monthKey, filter })}
      style={styles.card}
    >
      <Thumbnail assetId={coverId} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="labelLarge" style={styles.title}>
            {title}
          </Text>
          {isReady && asideCount > 0 && (
            <Badge variant="aside" size="small" icon="file-tray-full-outline" label={formatNumber(asideCount)} />
          )}
          {isReady && percent === 100 && (
            <Badge variant="success" size="small" icon="checkmark" label={formatMessage('months.done')} />
          )}
        </View>
        {isReady ? (
          <>
            <View style={styles.line}>
              <Text variant="caption" color={colors.mutedText} style={styles.summary}>
                {summary}
              </Text>
              <Text variant="caption" color={colors.mutedText}>
                {formatMessage('common.percent', { percent })}
              </Text>
            </View>
            {/* The key stops a recycled row from animating from another month's progress. */}
            <ProgressBar
              key={monthKey}
              total={totalCount}
              trackColor={colors.progressTrack}
              segments={[
                { value: keepCount, color: colors.progressKeep },
                { value: asideCount, color: palette.orange },
              ]}
            />
          </>
        ) : (
          <ProgressSkeleton />
        )}
      </View>
    </Card>
  );
}

function ProgressSkeleton() {
  return (
    <>
      <Skeleton style={styles.summarySkeleton} />
      <Skeleton style={styles.barSkeleton} />
    </>
  );
}

export function MonthRowSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton style={styles.cover} />
      <View style={styles.body}>
        <Skeleton style={styles.titleSkeleton} />
        <ProgressSkeleton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: 10,
    paddingEnd: 14,
  },
  cover: { width: 60, height: 60, borderRadius: radius.control },
  body: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // With `flexGrow`, Yoga would squeeze the title instead of wrapping the badges.
  title: { marginEnd: 'auto' },
  summary: { flex: 1 },
  titleSkeleton: { width: '55%', height: 16, marginVertical: 3 },
  summarySkeleton: { width: '40%', height: 11, marginVertical: 3 },
  barSkeleton: { height: 6 },
});

export default memo(MonthRow);
