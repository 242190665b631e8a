import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Screen from '@/components/common/Screen';
import ScreenFooter from '@/components/common/ScreenFooter';
import StackHeader from '@/components/common/StackHeader';
import { IconButton } from '@/components/ui';
import { palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useZoomState } from '@/hooks/media/useZoomState';
import { useApplyMarks } from '@/hooks/similar/useApplyMarks';
import { useComparedPair } from '@/hooks/similar/useComparedPair';
import { useGroupMarks } from '@/hooks/similar/useGroupMarks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';
import ApplyButton from './ApplyButton';
import ComparePane from './ComparePane';
import CompareStrip from './CompareStrip';
import NoneKeptWarning from './NoneKeptWarning';

export default function Compare({ group }: { group: UnresolvedGroup }) {
  const { formatMessage } = useLocalization();
  const { navigation } = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const { isLargeText } = useLayoutClass();
  const { members, toggleMark } = useGroupMarks(group);
  const { first, second, selectMember, swapMembers } = useComparedPair(members);
  const applyMarks = useApplyMarks();
  const zoom = useZoomState();

  const showsFileDetails = !zoom.isZoomed && (group.kind === 'copies' || first.item.width !== second.item.width);
  const paneProps = { zoom, showsFileDetails, memberCount: members.length, onToggleMark: toggleMark };

  function applyGroup(): void {
    if (applyMarks(members)) navigation.goBack();
  }

  const header = (
    <StackHeader
      isPlain
      dismissal="close"
      title={formatMessage('compare.title')}
      subtitle={isLargeText ? undefined : formatMessage('compare.hint')}
      action={<IconButton icon="swap-vertical" label={formatMessage('compare.swap')} onPress={swapMembers} />}
    />
  );
  const footer = (
    <>
      <CompareStrip members={members} shownMembers={[first, second]} onSelect={selectMember} />
      <ScreenFooter>
        <NoneKeptWarning members={members} />
        <ApplyButton size="large" members={members} onPress={applyGroup} />
      </ScreenFooter>
    </>
  );

  return (
    <Screen testID="compare" backgroundColor={palette.navyDeep} header={header} footer={footer}>
      <View style={[styles.panes, { flexDirection: width > height ? 'row' : 'column' }]}>
        <ComparePane member={first} {...paneProps} />
        <ComparePane member={second} {...paneProps} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
