import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import MediaImage from '@/components/media/MediaImage';
import { palette } from '@/constants/theme';
import { useServices } from '@/contexts';
import type { MediaItem } from '@/types/media.types';

interface CardContentProps {
  item: MediaItem;
}

/** The whole image over a blurred copy of itself. */
function CardContent({ item }: CardContentProps) {
  const source = useServices().mediaContent.getImageSource(item.id);
  return (
    <>
      <MediaImage source={source} blurRadius={30} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.mediaScrimLight }]} />
      <MediaImage source={source} contentFit="contain" />
    </>
  );
}

export default memo(CardContent);
