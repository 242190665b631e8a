import CollectionTile from '@/components/months/CollectionTile';
import { useLocalization, useStores } from '@/contexts';
import { useFocusedValue } from '@/hooks/focusedSelectors';
import { useMarkedAsideSize, useUnresolvedGroups } from '@/hooks/similar/useUnresolvedGroups';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getPercent } from '@/utils/numbers';

const STATUS_MESSAGE_KEYS = {
  notStarted: 'scan.notStarted',
  loading: 'common.loading',
  paused: 'scan.paused',
  failed: 'scan.failed',
} as const;

function Tile({ detail }: { detail: string }) {
  const { formatMessage } = useLocalization();
  const { navigation } = useAppNavigation();
  return (
    <CollectionTile
      icon="copy-outline"
      tint="blueTint"
      title={formatMessage('collections.similar')}
      detail={detail}
      onPress={() => navigation.navigate('SimilarShots')}
    />
  );
}

function ScanningTile() {
  const { formatMessage } = useLocalization();
  const { checkedCount, totalCount } = useFocusedValue(useStores().scanStore, 'progress');
  const percent = getPercent(checkedCount, totalCount);
  return <Tile detail={formatMessage('scan.checkedPercent', { percent })} />;
}

function CompleteTile() {
  const { formatMessage } = useLocalization();
  const groups = useUnresolvedGroups();
  const size = useMarkedAsideSize(groups);
  if (groups.length === 0) return <Tile detail={formatMessage('months.done')} />;
  return <Tile detail={size ?? formatMessage('similar.groupCount', { count: groups.length })} />;
}

/** The tile on Months. It totals the groups only once the scan is complete, not each time that more are found. */
export default function SimilarTile() {
  const { formatMessage } = useLocalization();
  const status = useFocusedValue(useStores().scanStore, 'status');
  if (status === 'scanning') return <ScanningTile />;
  if (status === 'complete') return <CompleteTile />;
  return <Tile detail={formatMessage(STATUS_MESSAGE_KEYS[status])} />;
}
