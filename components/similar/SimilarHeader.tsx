import StackHeader from '@/components/common/StackHeader';
import { IconButton } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useMarkedAsideSize } from '@/hooks/similar/useUnresolvedGroups';
import { useDecisionStore, useScanStore } from '@/hooks/storeSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScanStatus } from '@/lib/scan/scan.types';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';
import { joinDetails } from '@/utils/text';
import ScanProgressPanel from './ScanProgressPanel';
import SkippedNote from './SkippedNote';

interface SimilarHeaderProps {
  status: ScanStatus;
  groups: UnresolvedGroup[];
}

function HeaderAction({ status, groups }: SimilarHeaderProps) {
  const { formatMessage } = useLocalization();
  const { openReview } = useAppNavigation();
  const startScan = useScanStore((state) => state.startScan);
  const pauseScan = useScanStore((state) => state.pauseScan);
  const hasAsideItems = useDecisionStore((state) => state.asideCount > 0);

  if (status === 'scanning') return <IconButton icon="pause" label={formatMessage('scan.pause')} onPress={pauseScan} />;
  if (status === 'paused') return <IconButton icon="play" label={formatMessage('scan.resume')} onPress={startScan} />;
  if (!hasAsideItems || groups.length === 0) return null;
  return (
    <IconButton
      icon="file-tray-full-outline"
      label={formatMessage('finished.openReview')}
      onPress={() => openReview()}
    />
  );
}

export default function SimilarHeader({ status, groups }: SimilarHeaderProps) {
  const { formatMessage } = useLocalization();
  const summary = joinDetails(
    formatMessage('similar.groupCount', { count: groups.length }),
    useMarkedAsideSize(groups),
  );
  return (
    <StackHeader
      title={formatMessage('similar.title')}
      subtitle={groups.length > 0 ? summary : undefined}
      action={<HeaderAction status={status} groups={groups} />}
    >
      {(status === 'scanning' || status === 'paused' || status === 'failed') && <ScanProgressPanel status={status} />}
      <SkippedNote />
    </StackHeader>
  );
}
