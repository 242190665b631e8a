import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import { useApplyMarks } from '@/hooks/useApplyMarks';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';
import GroupCard from './GroupCard';
import ScanNotices from './ScanNotices';

/** Groups inserted above do not move the visible ones, except at the very top, where Undo must show its group. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.xxxl };

function GroupList({ groups }: { groups: UnresolvedGroup[] }) {
  const applyMarks = useApplyMarks();
  const bottomInset = useBottomInset();
  return (
    <FlashList
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group }) => (
        <View style={styles.row}>
          <GroupCard group={group} onApply={applyMarks} />
        </View>
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
      ListHeaderComponent={<ScanNotices showsFailure />}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...layout.contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

export default memo(GroupList);
