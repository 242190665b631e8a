import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Menu, type MenuItem } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { MEDIA_FILTERS } from '@/lib/library/mediaItems';
import type { ReviewFilters } from '@/lib/review/reviewSections';

interface ReviewFilterChipsProps {
  filters: ReviewFilters;
  /** The months that have set-aside items. */
  monthKeys: string[];
  onChange(changes: Partial<ReviewFilters>): void;
}

export default function ReviewFilterChips({ filters, monthKeys, onChange }: ReviewFilterChipsProps) {
  const { formatMessage, formatMonth } = useLocalization();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getMonthLabel = (monthKey: string | null) =>
    monthKey ? formatMonth(monthKey) : formatMessage('review.allMonths');

  function createMenuItem(monthKey: string | null): MenuItem {
    const isSelected = monthKey === filters.monthKey;
    const icon = isSelected ? 'radio-button-on' : 'radio-button-off';
    return { icon, isSelected, label: getMonthLabel(monthKey), onPress: () => onChange({ monthKey }) };
  }

  const monthChip = (
    <Chip
      hasMenu
      label={getMonthLabel(filters.monthKey)}
      isSelected={filters.monthKey !== null}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {isMenuOpen ? (
        <Menu
          anchor={monthChip}
          items={[null, ...monthKeys].map(createMenuItem)}
          onDismiss={() => setIsMenuOpen(false)}
        />
      ) : (
        monthChip
      )}
      {MEDIA_FILTERS.map((mediaFilter) => (
        <Chip
          key={mediaFilter}
          label={formatMessage(`filters.${mediaFilter}`)}
          isSelected={mediaFilter === filters.mediaFilter}
          onPress={() => onChange({ mediaFilter })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
