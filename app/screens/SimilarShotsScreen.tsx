import Screen from '@/components/common/Screen';
import GroupList from '@/components/similar/GroupList';
import GroupListSkeleton from '@/components/similar/GroupListSkeleton';
import NoGroupsState from '@/components/similar/NoGroupsState';
import ScanIntro from '@/components/similar/ScanIntro';
import ScanNotices from '@/components/similar/ScanNotices';
import SimilarHeader from '@/components/similar/SimilarHeader';
import { useUnresolvedGroups } from '@/hooks/similar/useUnresolvedGroups';
import { useScanStore } from '@/hooks/storeSelectors';

export default function SimilarShotsScreen() {
  const status = useScanStore((state) => state.status);
  const groups = useUnresolvedGroups();
  if (status === 'notStarted') return <ScanIntro />;

  const placeholder =
    status === 'loading' ? (
      <GroupListSkeleton />
    ) : (
      <>
        <ScanNotices />
        <NoGroupsState status={status} />
      </>
    );

  return (
    <Screen testID="similar-shots" header={<SimilarHeader status={status} groups={groups} />}>
      {groups.length > 0 ? <GroupList groups={groups} /> : placeholder}
    </Screen>
  );
}
