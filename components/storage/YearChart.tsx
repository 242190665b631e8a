import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import DirectionalView from '@/components/common/DirectionalView';
import { ListSection, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization, useServices } from '@/contexts';
import { useFocusedIndex, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useTheme } from '@/hooks/useTheme';
import { groupMonthsByYear } from '@/lib/library/libraryIndex';
import { joinDetails, joinLabels } from '@/utils/text';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** The library's size for each year. A history that is too long for the screen starts scrolled to its newest year. */
export default function YearChart() {
  const { colors } = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { formatMessage, formatYear, formatSizeTotal } = useLocalization();
  const { platform } = useServices().system;
  const { months } = useFocusedIndex();
  const { getMonthsTotal } = useFocusedSizes();
  const years = [...groupMonthsByYear(months)].reverse().map(([year, yearMonths]) => ({
    year,
    total: getMonthsTotal(yearMonths, 'all'),
  }));
  const maxByteCount = Math.max(0, ...years.map(({ total }) => total.byteCount));
  if (maxByteCount === 0) return null;

  return (
    <ListSection
      title={joinDetails(
        formatMessage('storage.yearSection'),
        platform === 'ios' && formatMessage('storage.librarySection.ios'),
      )}
    >
      <DirectionalView direction="ltr">
        <ScrollView
          ref={scrollRef}
          horizontal
          contentContainerStyle={styles.chart}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          {years.map(({ year, total }) => {
            const size = formatSizeTotal(total) ?? formatMessage('sizes.unknown');
            const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * total.byteCount) / maxByteCount);
            const backgroundColor = total.byteCount === maxByteCount ? colors.activeTab : palette.steel;
            return (
              <View key={String(year)} accessible aria-label={joinLabels(formatYear(year), size)} style={styles.column}>
                <Text variant="tabActive">{size}</Text>
                <View style={[styles.bar, { height, backgroundColor }]} />
                <Text variant="caption" color={colors.mutedText}>
                  {formatYear(year)}
                </Text>
              </View>
            );
          })}
        </ScrollView>
      </DirectionalView>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-evenly', gap: spacing.sm, padding: spacing.lg },
  column: { alignItems: 'center', gap: spacing.xs },
  bar: { width: 40, borderRadius: radius.sm },
});
