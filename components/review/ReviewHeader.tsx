import { StyleSheet } from 'react-native';
import TabHeader from '@/components/common/TabHeader';
import { Button, Text } from '@/components/ui';
import { palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useSelectionSummary } from '@/hooks/grid/useSelectionSummary';
import type { ReviewSelection } from '@/hooks/review/useReviewSelection';
import type { ReviewFilters } from '@/lib/review/reviewSections';
import ReviewFilterChips from './ReviewFilterChips';

interface ReviewHeaderProps {
  selection: ReviewSelection;
  filters: ReviewFilters;
  onFiltersChange(changes: Partial<ReviewFilters>): void;
}

export default function ReviewHeader({ selection, filters, onFiltersChange }: ReviewHeaderProps) {
  const { formatMessage } = useLocalization();
  const { allSections, visibleItems, selectedItems, isAllSelected, toggleAllItems } = selection;
  const summary = useSelectionSummary(selectedItems, visibleItems.length);

  const toggleAllButton = visibleItems.length > 0 && (
    <Button
      variant="accentText"
      size="small"
      label={formatMessage(isAllSelected ? 'common.deselectAll' : 'common.selectAll')}
      onPress={toggleAllItems}
      style={styles.toggleAll}
    />
  );

  return (
    <TabHeader title={formatMessage('review.title')} action={toggleAllButton}>
      <Text color={palette.steelPale} style={styles.summary}>
        {summary}
      </Text>
      <ReviewFilterChips
        filters={filters}
        monthKeys={allSections.map((section) => section.monthKey)}
        onChange={onFiltersChange}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  toggleAll: { marginHorizontal: -spacing.sm },
  summary: { marginTop: -spacing.sm },
});
