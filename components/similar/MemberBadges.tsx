import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui';
import { palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { GroupMember } from '@/lib/scan/unresolvedGroups';

interface MemberBadgesProps {
  member: GroupMember;
  size: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

/** Shows why `member` is the best shot, and whether it is a favorite. `useMemberLabel` says the same. */
export default function MemberBadges({ member: { item, bestShotReason }, size, style }: MemberBadgesProps) {
  const { formatMessage } = useLocalization();
  return (
    <View style={[styles.badges, style]}>
      {bestShotReason && (
        <Badge
          size={size}
          icon="sparkles"
          iconColor={palette.gold}
          label={formatMessage(`similar.reasons.${bestShotReason}`)}
        />
      )}
      {item.isFavorite && bestShotReason !== 'favorite' && <Badge size={size} icon="heart" iconColor={palette.gold} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'none' },
});
