import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import { useApplyMarks } from '@/hooks/similar/useApplyMarks';
import { useGroupListScroll } from '@/hooks/similar/useGroupListScroll';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { MarkedMember } from '@/lib/scan/marks';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';
import GroupCard from './GroupCard';
import ScanNotices from './ScanNotices';

function GroupList({ groups }: { groups: UnresolvedGroup[] }) {
  const applyMarks = useApplyMarks();
  const bottomInset = useBottomInset();
  const { listRef, handleScroll, trackAppliedGroup } = useGroupListScroll(groups);

  const applyGroup = useCallback(
    (groupId: string, members: MarkedMember[]) => {
      if (applyMarks(members)) trackAppliedGroup(groupId);
    },
    [applyMarks, trackAppliedGroup],
  );

  return (
    <FlashList
      ref={listRef}
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group }) => (
        <View style={styles.row}>
          <GroupCard group={group} onApply={applyGroup} />
        </View>
      )}
      onScroll={handleScroll}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
      ListHeaderComponent={<ScanNotices showsFailure />}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...layout.contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

export default memo(GroupList);
