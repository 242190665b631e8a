import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useSizeStore } from '@/hooks/storeSelectors';
import type { MediaItem } from '@/types/media.types';

export default function SorterToolbar({ item }: { item: MediaItem }) {
  const { formatBytes } = useLocalization();
  const byteCount = useSizeStore((state) => state.sizes.getByteCount(item));
  return (
    <View style={styles.toolbar}>
      <View style={styles.facts}>
        {byteCount !== null && (
          <Text variant="label" color={palette.white}>
            {formatBytes(byteCount)}
          </Text>
        )}
        {item.width > 0 && item.height > 0 && (
          <Text variant="caption" color={palette.steelLight}>{`${item.width} × ${item.height}`}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: layout.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facts: { flex: 1, paddingStart: spacing.xs },
});
