import { StyleSheet } from 'react-native';
import { Card, IconTile, Skeleton, Text, type IconName } from '@/components/ui';
import { spacing, type Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { joinLabels } from '@/utils/text';

interface CollectionTileProps {
  icon: IconName;
  tint: Tint;
  title: string;
  detail: string;
  onPress(): void;
}

export default function CollectionTile({ icon, tint, title, detail, onPress }: CollectionTileProps) {
  const { colors } = useTheme();
  return (
    <Card label={joinLabels(title, detail)} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tint={tint} size={34} />
      <Text variant="labelSmall" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color={colors.mutedText}>
        {detail}
      </Text>
    </Card>
  );
}

export function CollectionTileSkeleton() {
  return (
    <Card style={styles.tile}>
      <Skeleton style={styles.iconSkeleton} />
      <Skeleton style={styles.textSkeleton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 104, minHeight: 97, padding: 10 },
  title: { marginTop: spacing.sm },
  iconSkeleton: { width: 34, height: 34 },
  textSkeleton: { width: 64, height: 12, marginTop: spacing.md },
});
