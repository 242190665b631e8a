import { FlatList, StyleSheet, View } from 'react-native';
import ChoiceMark from '@/components/common/ChoiceMark';
import Thumbnail from '@/components/media/Thumbnail';
import { ScalePressable } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useMemberLabel } from '@/hooks/similar/useMemberLabel';
import type { MarkedMember } from '@/lib/scan/marks';

const CELL_SIZE = 52;

interface StripCellProps {
  member: MarkedMember;
  memberCount: number;
  isShown: boolean;
  onPress(): void;
}

interface CompareStripProps {
  members: MarkedMember[];
  shownMembers: MarkedMember[];
  onSelect(assetId: string): void;
}

function StripCell({ member, memberCount, isShown, onPress }: StripCellProps) {
  return (
    <ScalePressable
      aria-label={useMemberLabel(member, memberCount)}
      aria-selected={isShown}
      onPress={onPress}
      style={styles.cell}
    >
      <Thumbnail assetId={member.item.id} />
      <View style={[StyleSheet.absoluteFill, isShown ? styles.outline : styles.scrim]} />
      <ChoiceMark choice={member.mark} size={18} iconSize={11} style={styles.mark} />
    </ScalePressable>
  );
}

export default function CompareStrip({ members, shownMembers, onSelect }: CompareStripProps) {
  return (
    <FlatList
      horizontal
      data={members}
      keyExtractor={(member) => member.item.id}
      renderItem={({ item: member }) => (
        <StripCell
          member={member}
          memberCount={members.length}
          isShown={shownMembers.includes(member)}
          onPress={() => onSelect(member.item.id)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cells}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cells: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  cell: { width: CELL_SIZE, height: CELL_SIZE, borderRadius: radius.control, overflow: 'hidden' },
  outline: { borderRadius: radius.control, borderWidth: 2, borderColor: palette.white },
  scrim: { backgroundColor: palette.backdrop },
  mark: { position: 'absolute', top: spacing.xs, end: spacing.xs, borderWidth: 0 },
});
