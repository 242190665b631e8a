import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import type { ItemMedia } from '@/hooks/useItemMedia';
import LoadNotice from './LoadNotice';

/** The load notice of an item, along the bottom of its parent. */
export default function MediaControls({ media }: { media: ItemMedia }) {
  return (
    <View style={styles.container}>
      <LoadNotice load={media.imageLoad} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...layout.contentColumn,
    position: 'absolute',
    bottom: 0,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
