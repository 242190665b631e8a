import { StyleSheet } from 'react-native';
import ChoiceMark from '@/components/common/ChoiceMark';
import Thumbnail from '@/components/media/Thumbnail';
import { ScalePressable } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useMemberLabel } from '@/hooks/similar/useMemberLabel';
import type { MarkedMember } from '@/lib/scan/marks';
import MemberBadges from './MemberBadges';

interface MemberCellProps {
  member: MarkedMember;
  memberCount: number;
  onPress(): void;
}

/** A thumbnail that is checked while its photo is marked to keep. */
export default function MemberCell({ member, memberCount, onPress }: MemberCellProps) {
  return (
    <ScalePressable
      testID={`cell-${member.item.id}`}
      role="checkbox"
      aria-checked={member.mark === 'keep'}
      aria-label={useMemberLabel(member, memberCount)}
      onPress={onPress}
      style={styles.cell}
    >
      <Thumbnail assetId={member.item.id} />
      <ChoiceMark choice={member.mark} style={styles.mark} />
      <MemberBadges member={member} size="small" style={styles.badges} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-end', borderRadius: radius.control, overflow: 'hidden' },
  mark: { position: 'absolute', top: 6, end: 6 },
  badges: { padding: 6 },
});
