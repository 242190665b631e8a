import TabHeader from '@/components/common/TabHeader';
import StorageSummary from '@/components/storage/StorageSummary';
import { Button } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useDecisionStore, useIsAccessLimited, useIsLibraryReady } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinDetails } from '@/utils/text';

function ReviewButton() {
  const { formatMessage, formatNumber } = useLocalization();
  const { openReview } = useAppNavigation();
  const isReady = useIsLibraryReady();
  const asideCount = useDecisionStore((state) => state.asideCount);
  const label = joinDetails(formatMessage('review.title'), isReady && formatNumber(asideCount));
  return <Button isPill size="small" icon="file-tray-full" label={label} onPress={openReview} />;
}

export default function MonthsHeader() {
  const { formatMessage } = useLocalization();
  const isAccessLimited = useIsAccessLimited();
  return (
    <TabHeader title={formatMessage('months.title')} action={<ReviewButton />}>
      {!isAccessLimited && <StorageSummary />}
    </TabHeader>
  );
}
