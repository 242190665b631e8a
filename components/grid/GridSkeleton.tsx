import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton } from '@/components/ui';
import { radius } from '@/constants/theme';
import { getGridGeometry, GRID_GAP, GRID_PADDING } from '@/lib/grid/gridGeometry';

const ROW_COUNT = 4;

export default function GridSkeleton() {
  const { columnCount, cellSize } = getGridGeometry(useWindowDimensions().width);
  const cellStyle = { width: Math.floor(cellSize), height: cellSize, borderRadius: radius.control };
  return (
    <View style={styles.grid}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <Skeleton key={index} style={cellStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, padding: GRID_PADDING },
});
