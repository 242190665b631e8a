import { StyleSheet, View } from 'react-native';
import ChoiceLabel from '@/components/common/ChoiceLabel';
import BlurredBackdrop from '@/components/media/BlurredBackdrop';
import FullImage from '@/components/media/FullImage';
import { Badge, ScalePressable } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { ZoomState } from '@/hooks/media/useZoomState';
import { useMemberLabel } from '@/hooks/similar/useMemberLabel';
import { useSizeStore } from '@/hooks/storeSelectors';
import type { MarkedMember } from '@/lib/scan/marks';
import { formatDimensions } from '@/utils/text';
import MemberBadges from './MemberBadges';

interface ComparePaneProps {
  member: MarkedMember;
  memberCount: number;
  zoom: ZoomState;
  /** Adds the pixel dimensions and the file size, for photos that the eye cannot tell apart. */
  showsFileDetails: boolean;
  onToggleMark(assetId: string): void;
}

export default function ComparePane({ member, memberCount, zoom, showsFileDetails, onToggleMark }: ComparePaneProps) {
  const { item, mark } = member;
  const { formatMessage, formatBytes } = useLocalization();
  const byteCount = useSizeStore((state) => state.sizes.getByteCount(item));
  const label = useMemberLabel(member, memberCount);
  const dimensions = formatDimensions(item);

  return (
    <View testID={`pane-${item.id}`} style={styles.pane}>
      <BlurredBackdrop assetId={item.id} />
      <FullImage item={item} zoom={zoom} />
      <View style={styles.overlay}>
        <View style={styles.badges}>
          <MemberBadges member={member} size="medium" />
          {showsFileDetails && dimensions && <Badge size="small" label={dimensions} />}
          {showsFileDetails && byteCount !== null && <Badge size="small" label={formatBytes(byteCount)} />}
        </View>
        <ScalePressable
          role="checkbox"
          aria-checked={mark === 'keep'}
          aria-label={label}
          onPress={() => onToggleMark(item.id)}
          style={styles.mark}
        >
          <ChoiceLabel choice={mark} label={formatMessage(`choices.${mark}`)} />
        </ScalePressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderRadius: radius.dialog, overflow: 'hidden', backgroundColor: palette.navyDark },
  // Along the top, because `FullImage` shows its load notice along the bottom.
  overlay: {
    position: 'absolute',
    top: spacing.xs,
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  badges: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingTop: 6, pointerEvents: 'none' },
  mark: { maxWidth: '50%', minHeight: layout.minTouchTarget, justifyContent: 'center' },
});
