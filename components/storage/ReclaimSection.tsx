import { ListRow, ListSection } from '@/components/ui';
import { useLocalization, useServices } from '@/contexts';
import { useFocusedDecisions, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useTrashedAssets } from '@/hooks/storage/useTrashedAssets';
import { useDeletionStore, useDeviceStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getRecentlyDeletedTotal } from '@/lib/deletion/deletionRecords';
import { sumSizes } from '@/lib/sizes/sizeTotals';

function AsideRow() {
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { openReview } = useAppNavigation();
  const total = useFocusedSizes().getTotal(useFocusedDecisions().getAsideItems());
  const size = formatFreeableSize(total) ?? formatMessage('common.itemCount', { count: total.itemCount });
  const isEmpty = total.itemCount === 0;
  return (
    <ListRow
      icon="file-tray-full-outline"
      tint="peachTint"
      title={isEmpty ? formatMessage('storage.nothingAside') : formatMessage('storage.asideTitle', { size })}
      detail={formatMessage(isEmpty ? 'sorter.hintAside' : 'storage.asideDetail')}
      accessory="chevron"
      onPress={openReview}
    />
  );
}

function TrashRow() {
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { navigation } = useAppNavigation();
  const size = formatFreeableSize(sumSizes(useTrashedAssets() ?? [], (asset) => asset.byteCount));
  return (
    <ListRow
      icon="trash-outline"
      tint="blueTint"
      title={size ? formatMessage('storage.trashTitle', { size }) : formatMessage('trash.title')}
      detail={formatMessage('storage.trashDetail')}
      accessory="chevron"
      onPress={() => navigation.navigate('Trash')}
    />
  );
}

function RecentlyDeletedRow() {
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { navigation } = useAppNavigation();
  const records = useDeletionStore((state) => state.records);
  const now = useDeviceStore((state) => state.refreshedAt);
  const size = formatFreeableSize(getRecentlyDeletedTotal(records, now));
  return (
    <ListRow
      icon="trash-outline"
      tint="blueTint"
      title={size ? formatMessage('storage.recentlyDeletedTitle', { size }) : formatMessage('recentlyDeleted.title')}
      detail={formatMessage('storage.recentlyDeletedDetail')}
      accessory="chevron"
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}

export default function ReclaimSection() {
  const { formatMessage } = useLocalization();
  const { trash } = useServices();
  return (
    <ListSection title={formatMessage('storage.reclaimSection')}>
      <AsideRow />
      {trash ? <TrashRow /> : <RecentlyDeletedRow />}
    </ListSection>
  );
}
