import { StyleSheet, View } from 'react-native';
import LibraryPlaceholder from '@/components/common/LibraryPlaceholder';
import { Card, Skeleton } from '@/components/ui';
import { layout, radius, spacing } from '@/constants/theme';
import Mosaic from './Mosaic';

const CARD_COUNT = 3;
const CELL_COUNT = 3;

export default function GroupListSkeleton() {
  const cells = Array.from({ length: CELL_COUNT }, (_, index) => <Skeleton key={index} style={styles.cell} />);
  return (
    <LibraryPlaceholder>
      <View style={styles.list}>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} style={styles.card}>
            <Skeleton style={styles.title} />
            <Mosaic cells={cells} isFirstCellWide={false} />
            <Skeleton style={styles.button} />
          </Card>
        ))}
      </View>
    </LibraryPlaceholder>
  );
}

const styles = StyleSheet.create({
  list: { ...layout.contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  card: { gap: spacing.md, padding: spacing.md },
  title: { width: '45%', height: 16 },
  cell: { flex: 1, borderRadius: radius.control },
  button: { alignSelf: 'flex-end', width: '55%', height: layout.minTouchTarget, borderRadius: radius.card },
});
