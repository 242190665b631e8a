import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@/components/media/Thumbnail';
import { Icon, ScalePressable, type ScalePressableProps } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';

export interface GridCellProps extends ScalePressableProps {
  assetId: string;
  isSelected: boolean;
  /** A selection for deletion carries a trash icon. Neither kind uses a check mark, which always means keep. */
  selectionKind: 'deletion' | 'neutral';
  /** Badges for the bottom edge. */
  children?: ReactNode;
}

/** A selectable thumbnail. */
export default function GridCell({ assetId, isSelected, selectionKind, children, ...props }: GridCellProps) {
  const isDeletion = selectionKind === 'deletion';
  return (
    <ScalePressable testID={`cell-${assetId}`} role="checkbox" aria-checked={isSelected} style={styles.cell} {...props}>
      <Thumbnail assetId={assetId} />
      {isSelected && !isDeletion && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <View style={[styles.mark, isSelected && styles[selectionKind]]}>
        {isSelected && isDeletion && <Icon name="trash" size={14} color={palette.white} />}
        {isSelected && !isDeletion && <Icon name="ellipse" size={11} color={palette.navyDark} />}
      </View>
      <View style={styles.badges}>{children}</View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-end', borderRadius: radius.control, overflow: 'hidden' },
  outline: { borderRadius: radius.control, borderWidth: 4, borderColor: palette.gold },
  mark: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.mediaScrimLight,
  },
  deletion: { backgroundColor: palette.red },
  neutral: { backgroundColor: palette.gold },
  badges: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: spacing.xs, padding: 6 },
});
