import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MediaGrid, { type GridRow } from '@/components/grid/MediaGrid';
import { Menu, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useReturnToKept } from '@/hooks/review/useReturnToKept';
import { useSizeStore } from '@/hooks/storeSelectors';
import { useTheme } from '@/hooks/useTheme';
import type { ReviewFilters, ReviewSection } from '@/lib/review/reviewSections';
import type { MediaItem } from '@/types/media.types';
import type { Point } from '@/types/ui.types';
import ReviewCell from './ReviewCell';

interface ReviewGridProps {
  header?: ReactNode;
  /** A change scrolls the grid back to its start. */
  filters: ReviewFilters;
  sections: ReviewSection[];
  deselectedIds: ReadonlySet<string>;
  onToggle(assetId: string): void;
  onPreview(item: MediaItem): void;
}

function SectionHeader({ monthKey, items }: ReviewSection) {
  const { colors } = useTheme();
  const { formatMonth, formatCountAndFreeableSize } = useLocalization();
  const sizes = useSizeStore((state) => state.sizes);
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="subheading">
        {formatMonth(monthKey)}
      </Text>
      <Text variant="captionStrong" color={colors.mutedText}>
        {formatCountAndFreeableSize(sizes.getTotal(items))}
      </Text>
    </View>
  );
}

export default function ReviewGrid({ header, filters, sections, deselectedIds, onToggle, onPreview }: ReviewGridProps) {
  const { formatMessage } = useLocalization();
  const returnToKept = useReturnToKept();
  const [menu, setMenu] = useState<{ item: MediaItem; anchor: Point } | null>(null);
  const listRef = useRef<FlashListRef<GridRow<MediaItem>>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [filters.monthKey, filters.mediaFilter]);
  const gridSections = useMemo(
    () => sections.map((section) => ({ header: <SectionHeader {...section} />, items: section.items })),
    [sections],
  );

  return (
    <>
      <MediaGrid
        listRef={listRef}
        header={header}
        sections={gridSections}
        renderCell={(item) => (
          <ReviewCell
            item={item}
            isSelected={!deselectedIds.has(item.id)}
            onToggle={onToggle}
            onOpenMenu={setMenu}
            onReturn={returnToKept}
            onPreview={onPreview}
          />
        )}
      />
      {menu && (
        <Menu
          anchor={menu.anchor}
          onDismiss={() => setMenu(null)}
          items={[
            { icon: 'checkmark', label: formatMessage('review.return'), onPress: () => returnToKept([menu.item]) },
            { icon: 'eye-outline', label: formatMessage('common.preview'), onPress: () => onPreview(menu.item) },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
