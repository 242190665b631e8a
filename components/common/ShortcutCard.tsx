import { StyleSheet, View } from 'react-native';
import Thumbnail from '@/components/media/Thumbnail';
import { Card, Icon, Text } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useTheme } from '@/hooks/useTheme';
import { joinLabels } from '@/utils/text';

interface ShortcutCardProps {
  coverId: string;
  caption: string;
  title: string;
  onPress(): void;
}

/** A card that leads straight into sorting. */
export default function ShortcutCard({ coverId, caption, title, onPress }: ShortcutCardProps) {
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayoutClass();
  return (
    <Card label={joinLabels(caption, title)} onPress={onPress} style={styles.card}>
      {!isLargeText && !isNarrow && <Thumbnail assetId={coverId} style={styles.cover} />}
      <View style={styles.text}>
        <Text variant="caption" color={colors.mutedText}>
          {caption}
        </Text>
        <Text variant="label">{title}</Text>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-forward" color={palette.navyDark} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  cover: { width: 48, height: 48, borderRadius: radius.control },
  text: { flex: 1, paddingStart: spacing.xs },
  arrow: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gold,
  },
});
