import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { getMosaicLayout } from '@/lib/scan/mosaicLayout';

interface MosaicProps {
  /** Two or more views that fill their parent. */
  cells: ReactNode[];
  isFirstCellWide: boolean;
}

function toPercentage(value: number, total: number): `${number}%` {
  return `${(100 * value) / total}%`;
}

export default function Mosaic({ cells, isFirstCellWide }: MosaicProps) {
  const { width, height, frames } = getMosaicLayout(cells.length, isFirstCellWide);
  return (
    <View style={styles.container}>
      <View style={[styles.mosaic, { aspectRatio: width / height }]}>
        {frames.map((frame, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                start: toPercentage(frame.x, width),
                top: toPercentage(frame.y, height),
                width: toPercentage(frame.width, width),
                height: toPercentage(frame.height, height),
              },
            ]}
          >
            {cells[index]}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding of the cells forms the gaps, and the negative margin removes it along the outer edge.
  container: { margin: -spacing.xs },
  mosaic: { width: '100%' },
  cell: { position: 'absolute', padding: spacing.xs },
});
