import { StyleSheet, View } from 'react-native';
import BlurredBackdrop from '@/components/media/BlurredBackdrop';
import ItemImage from '@/components/media/ItemImage';
import MediaControls from '@/components/media/MediaControls';
import VideoSurface from '@/components/media/VideoSurface';
import type { ItemMedia } from '@/hooks/media/useItemMedia';

/** The whole item over a blurred copy of itself. Only its controls receive touches. */
export default function CardContent({ media }: { media: ItemMedia }) {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        <BlurredBackdrop assetId={media.item.id} isLocalOnly={!media.isImageEnabled} />
        <ItemImage media={media} />
        <VideoSurface playback={media.playback} />
      </View>
      <MediaControls media={media} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
