import LimitedAccessBanner from '@/components/common/LimitedAccessBanner';
import { Banner } from '@/components/ui';
import { useLocalization, useStores } from '@/contexts';
import { useLibraryStore, usePersistenceStore } from '@/hooks/storeSelectors';
import { refreshLibrary } from '@/stores/startStores';

export default function MonthsBanners() {
  const stores = useStores();
  const { formatMessage } = useLocalization();
  const hasListingFailed = useLibraryStore((state) => state.hasFailed);
  const hasCorruptData = usePersistenceStore((state) => state.hasCorruptData);
  const dismissCorruptDataNotice = usePersistenceStore((state) => state.dismissCorruptDataNotice);

  return (
    <>
      {hasListingFailed && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={formatMessage('errors.reloadFailed')}
          actions={[{ label: formatMessage('common.retry'), onPress: () => void refreshLibrary(stores) }]}
        />
      )}
      {hasCorruptData && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={formatMessage('errors.corruptData')}
          actions={[{ label: formatMessage('common.close'), onPress: dismissCorruptDataNotice }]}
        />
      )}
      <LimitedAccessBanner />
    </>
  );
}
