import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useFocusedSizes } from '@/hooks/focusedSelectors';
import { useGroupMarks } from '@/hooks/similar/useGroupMarks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { getItemIds } from '@/lib/library/mediaItems';
import { countMarks, type MarkedMember } from '@/lib/scan/marks';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';
import { joinDetails } from '@/utils/text';
import ApplyButton from './ApplyButton';
import GroupMosaic from './GroupMosaic';
import NoneKeptWarning from './NoneKeptWarning';

interface GroupCardProps {
  group: UnresolvedGroup;
  onApply(groupId: string, members: MarkedMember[]): void;
}

function GroupCard({ group, onApply }: GroupCardProps) {
  const { colors } = useTheme();
  const { formatMessage, formatDateTime, formatSizeTotal } = useLocalization();
  const { navigation } = useAppNavigation();
  const { members, toggleMark } = useGroupMarks(group);
  const items = members.map((member) => member.item);
  const size = formatSizeTotal(useFocusedSizes().getTotal(items));

  const keepAllMembers = () =>
    onApply(
      group.id,
      members.map((member) => ({ ...member, mark: 'keep' })),
    );
  const openCompare = () => navigation.navigate('Compare', { assetIds: getItemIds(items) });

  return (
    <Card testID="similar-group" style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label">
          {formatDateTime(group.creationTime)}
        </Text>
        <Text variant="caption" color={colors.mutedText}>
          {joinDetails(formatMessage(`similar.${group.kind}Count`, { count: items.length }), size)}
        </Text>
      </View>
      <GroupMosaic groupId={group.id} members={members} onToggleMark={toggleMark} />
      <NoneKeptWarning members={members} />
      <View style={styles.actions}>
        <View style={styles.secondaryActions}>
          {countMarks(members).asideCount > 0 && (
            <Button variant="text" size="small" label={formatMessage('similar.keepAll')} onPress={keepAllMembers} />
          )}
          <Button variant="text" size="small" label={formatMessage('compare.title')} onPress={openCompare} />
        </View>
        <ApplyButton
          size="small"
          members={members}
          onPress={() => onApply(group.id, members)}
          style={styles.primaryAction}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // On a shared row the primary action takes nearly all the spare width; on separate rows each fills its own.
  secondaryActions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
  primaryAction: { flexGrow: 10 },
});

export default memo(GroupCard);
