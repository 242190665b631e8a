import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import PreviewImage from './PreviewImage';

const FALLBACK_PIXEL_SIZE = 256;

interface ThumbnailProps {
  assetId: string;
  style?: StyleProp<ViewStyle>;
}

/** A cropped preview of an asset. Its placeholder icon stays visible if the image never loads. */
function Thumbnail({ assetId, style = StyleSheet.absoluteFill }: ThumbnailProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.skeleton }, style]}>
      <Icon name="image-outline" color={colors.mutedText} />
      <PreviewImage assetId={assetId} fallbackPixelSize={FALLBACK_PIXEL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default memo(Thumbnail);
