import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import Screen from '@/components/common/Screen';
import StackHeader from '@/components/common/StackHeader';
import Compare from '@/components/similar/Compare';
import { EmptyState } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useUnresolvedGroups } from '@/hooks/similar/useUnresolvedGroups';
import type { RootStackParamList } from '@/types/navigation.types';

export default function CompareScreen({ route, navigation }: NativeStackScreenProps<RootStackParamList, 'Compare'>) {
  const { assetIds } = route.params;
  const { formatMessage } = useLocalization();
  const groups = useUnresolvedGroups();
  const group = useMemo(() => {
    const memberIds = new Set(assetIds);
    return groups.find(({ members }) => members.some((member) => memberIds.has(member.item.id)));
  }, [groups, assetIds]);
  if (group) return <Compare group={group} />;

  return (
    <Screen header={<StackHeader dismissal="close" title={formatMessage('compare.title')} />}>
      <EmptyState
        icon="copy-outline"
        title={formatMessage('compare.goneTitle')}
        message={formatMessage('compare.goneMessage')}
        action={{ label: formatMessage('compare.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
