import { useMemo, useState } from 'react';
import Screen from '@/components/common/Screen';
import StackHeader from '@/components/common/StackHeader';
import GridSkeleton from '@/components/grid/GridSkeleton';
import MediaGrid from '@/components/grid/MediaGrid';
import TrashActions from '@/components/storage/TrashActions';
import TrashCell from '@/components/storage/TrashCell';
import { EmptyState } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useTrashedAssets } from '@/hooks/storage/useTrashedAssets';
import { useTrashStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getItemIds } from '@/lib/library/mediaItems';
import { sumSizes } from '@/lib/sizes/sizeTotals';
import { toggleSetValue } from '@/utils/sets';

/** The items that this app moved to Android's trash. Nothing starts selected, since one action is irreversible. */
export default function TrashScreen() {
  const { formatMessage, formatSelection } = useLocalization();
  const { openMonths } = useAppNavigation();
  const trashedAssets = useTrashedAssets();
  const hasFailed = useTrashStore((state) => state.hasFailed);
  const loadTrash = useTrashStore((state) => state.loadTrash);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const sections = useMemo(() => [{ items: trashedAssets ?? [] }], [trashedAssets]);
  const title = formatMessage('trash.title');

  function renderPlaceholder() {
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={formatMessage('trash.errorTitle')}
          message={formatMessage('common.actionFailed')}
          action={{ label: formatMessage('common.retry'), onPress: () => void loadTrash() }}
        />
      );
    }
    if (!trashedAssets) return <GridSkeleton />;
    return (
      <EmptyState
        icon="trash-outline"
        title={formatMessage('trash.emptyTitle')}
        message={formatMessage('trash.emptyMessage')}
        action={{ label: formatMessage('review.emptyAction'), onPress: openMonths }}
      />
    );
  }

  if (hasFailed || !trashedAssets?.length) {
    return (
      <Screen testID="trash" header={<StackHeader title={title} />}>
        {renderPlaceholder()}
      </Screen>
    );
  }

  const selectedAssets = trashedAssets.filter((asset) => selectedIds.has(asset.id));
  const summary = formatSelection(
    sumSizes(selectedAssets, (asset) => asset.byteCount),
    trashedAssets.length,
  );
  const toggleAllAssets = () => setSelectedIds(new Set(selectedAssets.length > 0 ? [] : getItemIds(trashedAssets)));

  return (
    <Screen
      testID="trash"
      header={<StackHeader title={title} subtitle={summary} />}
      footer={<TrashActions selectedIds={getItemIds(selectedAssets)} onToggleAll={toggleAllAssets} />}
    >
      <MediaGrid
        sections={sections}
        renderCell={(asset) => (
          <TrashCell
            asset={asset}
            isSelected={selectedIds.has(asset.id)}
            onPress={() => setSelectedIds(toggleSetValue(selectedIds, asset.id))}
          />
        )}
      />
    </Screen>
  );
}
