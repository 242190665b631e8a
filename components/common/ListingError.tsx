import { EmptyState } from '@/components/ui';
import { useLocalization, useStores } from '@/contexts';
import { refreshLibrary } from '@/stores/startStores';

export default function ListingError() {
  const stores = useStores();
  const { formatMessage } = useLocalization();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={formatMessage('errors.listingTitle')}
      message={formatMessage('errors.crashMessage')}
      action={{ label: formatMessage('common.retry'), onPress: () => void refreshLibrary(stores) }}
    />
  );
}
