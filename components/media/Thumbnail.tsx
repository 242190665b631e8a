import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { useServices } from '@/contexts';
import { useTheme } from '@/hooks/useTheme';
import MediaImage from './MediaImage';

interface ThumbnailProps {
  assetId: string;
  style?: StyleProp<ViewStyle>;
}

/** A cropped preview of an asset. Its placeholder icon stays visible if the image never loads. */
function Thumbnail({ assetId, style = StyleSheet.absoluteFill }: ThumbnailProps) {
  const { mediaContent } = useServices();
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.skeleton }, style]}>
      <Icon name="image-outline" color={colors.mutedText} />
      <MediaImage source={mediaContent.getImageSource(assetId)} recyclingKey={assetId} autoplay={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default memo(Thumbnail);
