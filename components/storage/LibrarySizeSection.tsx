import { ListRow, ListSection } from '@/components/ui';
import { useLocalization, useServices } from '@/contexts';
import { useFocusedIndex, useFocusedSizes } from '@/hooks/focusedSelectors';

export default function LibrarySizeSection() {
  const { formatMessage, formatCountAndSize } = useLocalization();
  const { platform } = useServices().system;
  const { months } = useFocusedIndex();
  const { getMonthsTotal } = useFocusedSizes();

  return (
    <ListSection title={formatMessage(`storage.librarySection.${platform}`)}>
      {platform === 'ios' && (
        <ListRow
          icon="cloud-outline"
          tint="blueTint"
          title={formatCountAndSize(getMonthsTotal(months, 'all'))}
          detail={formatMessage('storage.cloudNote')}
        />
      )}
      <ListRow
        icon="image-outline"
        tint="goldTint"
        title={formatMessage('filters.photo')}
        detail={formatCountAndSize(getMonthsTotal(months, 'photo'))}
      />
      <ListRow
        icon="videocam-outline"
        tint="peachTint"
        title={formatMessage('filters.video')}
        detail={formatCountAndSize(getMonthsTotal(months, 'video'))}
      />
    </ListSection>
  );
}
