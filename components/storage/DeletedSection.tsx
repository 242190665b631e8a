import { ListRow, ListSection } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useDeletionStore, useDeviceStore } from '@/hooks/storeSelectors';
import { getDeletedTotal, getRecentlyDeletedTotal } from '@/lib/deletion/deletionRecords';

export default function DeletedSection() {
  const { formatMessage, formatCountAndSize } = useLocalization();
  const records = useDeletionStore((state) => state.records);
  const now = useDeviceStore((state) => state.refreshedAt);
  return (
    <ListSection title={formatMessage('storage.deletedSection')}>
      <ListRow
        icon="time-outline"
        tint="greenTint"
        title={formatMessage('storage.deletedRecently')}
        detail={formatCountAndSize(getRecentlyDeletedTotal(records, now))}
      />
      <ListRow
        icon="ribbon-outline"
        tint="greenTint"
        title={formatMessage('storage.deletedTotal')}
        detail={formatCountAndSize(getDeletedTotal(records))}
      />
    </ListSection>
  );
}
