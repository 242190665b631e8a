import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import InputBlocker from '@/components/common/InputBlocker';
import LibraryPlaceholder from '@/components/common/LibraryPlaceholder';
import Screen from '@/components/common/Screen';
import StatusBarSpacer from '@/components/common/StatusBarSpacer';
import TabHeader from '@/components/common/TabHeader';
import GridSkeleton from '@/components/grid/GridSkeleton';
import DeletionDialog from '@/components/review/DeletionDialog';
import ReviewActions from '@/components/review/ReviewActions';
import ReviewGrid from '@/components/review/ReviewGrid';
import ReviewHeader from '@/components/review/ReviewHeader';
import { EmptyState } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useDeletionFlow } from '@/hooks/review/useDeletionFlow';
import { useReviewSelection } from '@/hooks/review/useReviewSelection';
import { useDeletionStore, useIsLibraryReady } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { getItemIds } from '@/lib/library/mediaItems';
import type { ReviewFilters } from '@/lib/review/reviewSections';
import type { MediaItem } from '@/types/media.types';
import type { TabParamList } from '@/types/navigation.types';

const DEFAULT_FILTERS: ReviewFilters = { monthKey: null, mediaFilter: 'all' };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export default function ReviewScreen({
  route,
  navigation: { setParams },
}: BottomTabScreenProps<TabParamList, 'Review'>) {
  const { formatMessage } = useLocalization();
  const { navigation, openMonths } = useAppNavigation();
  const isReady = useIsLibraryReady();
  const isDeleting = useDeletionStore((state) => state.isDeleting);
  const deletion = useDeletionFlow();
  const filters = { ...DEFAULT_FILTERS, ...route.params };
  const selection = useReviewSelection(filters);
  const { visibleItems, selectedItems } = selection;
  const hasAsideItems = isReady && selection.allSections.length > 0;
  const hasVisibleItems = isReady && visibleItems.length > 0;
  // In a short window, a fixed header and the actions would leave no room for the grid.
  const isHeaderInGrid = useLayoutClass().isShort && hasVisibleItems;

  const previewItem = useCallback(
    (item: MediaItem) =>
      navigation.navigate('Viewer', {
        assetIds: getItemIds(visibleItems),
        initialIndex: visibleItems.indexOf(item),
        origin: 'review',
      }),
    [navigation, visibleItems],
  );

  const header = hasAsideItems ? (
    <ReviewHeader selection={selection} filters={filters} onFiltersChange={setParams} />
  ) : (
    <TabHeader title={formatMessage('review.title')} />
  );

  function renderContent() {
    if (!isReady) {
      return (
        <LibraryPlaceholder>
          <GridSkeleton />
        </LibraryPlaceholder>
      );
    }
    if (hasVisibleItems) {
      return (
        <ReviewGrid
          filters={filters}
          header={isHeaderInGrid && <SafeAreaInsetsContext value={NO_INSETS}>{header}</SafeAreaInsetsContext>}
          sections={selection.sections}
          deselectedIds={selection.deselectedIds}
          onToggle={selection.toggleItem}
          onPreview={previewItem}
        />
      );
    }
    return (
      <EmptyState
        icon="file-tray-outline"
        title={formatMessage(hasAsideItems ? 'collections.emptyTitle' : 'review.emptyTitle')}
        message={formatMessage(hasAsideItems ? 'months.noMatchMessage' : 'review.emptyMessage')}
        action={
          hasAsideItems
            ? { label: formatMessage('months.showAll'), onPress: () => setParams(DEFAULT_FILTERS) }
            : { label: formatMessage('review.emptyAction'), onPress: openMonths }
        }
      />
    );
  }

  const footer = hasVisibleItems && (
    <ReviewActions
      selectedItems={selectedItems}
      onPreview={() => previewItem(selectedItems[0] ?? visibleItems[0])}
      onDelete={deletion.requestDeletion}
    />
  );

  return (
    <Screen
      testID="review"
      header={isHeaderInGrid ? <StatusBarSpacer backgroundColor={palette.navy} /> : header}
      footer={footer}
    >
      {renderContent()}
      {deletion.dialog && (
        <DeletionDialog {...deletion.dialog} onConfirm={deletion.confirmDialog} onDismiss={deletion.dismissDialog} />
      )}
      {isDeleting && <InputBlocker />}
    </Screen>
  );
}
