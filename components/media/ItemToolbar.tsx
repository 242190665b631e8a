import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useIsLocal } from '@/hooks/media/mediaContentHooks';
import { useSizeStore } from '@/hooks/storeSelectors';
import type { MediaItem } from '@/types/media.types';
import { formatDimensions } from '@/utils/text';
import FavoriteButton from './FavoriteButton';
import ShareButton from './ShareButton';

interface ItemToolbarProps {
  item: MediaItem;
  /** Further buttons, after Favorite and Share. */
  children?: ReactNode;
}

export default function ItemToolbar({ item, children }: ItemToolbarProps) {
  const { formatMessage, formatBytes } = useLocalization();
  const byteCount = useSizeStore((state) => state.sizes.getByteCount(item));
  const isInCloud = useIsLocal(item.id) === false;
  const detail = isInCloud ? formatMessage('media.inCloud') : formatDimensions(item);

  return (
    <View style={styles.toolbar}>
      <View style={styles.metadata}>
        {byteCount !== null && (
          <Text variant="label" color={palette.white}>
            {formatBytes(byteCount)}
          </Text>
        )}
        {detail !== null && (
          <Text
            variant="caption"
            color={palette.steelLight}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
      <FavoriteButton item={item} />
      <ShareButton item={item} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: layout.minTouchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  metadata: { flex: 1, paddingStart: spacing.xs },
});
