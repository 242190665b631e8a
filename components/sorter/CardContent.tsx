import { StyleSheet, View } from 'react-native';
import ItemImage from '@/components/media/ItemImage';
import MediaControls from '@/components/media/MediaControls';
import PreviewImage from '@/components/media/PreviewImage';
import ScaledLayout from '@/components/media/ScaledLayout';
import VideoSurface from '@/components/media/VideoSurface';
import { palette } from '@/constants/theme';
import type { ItemMedia } from '@/hooks/useItemMedia';

const BACKDROP_LAYOUT_SCALE = 1 / 12;
const BACKDROP_BLUR_RADIUS = 2;
/** expo-image on iOS does not blur a local thumbnail, so it is small enough to look blurred when enlarged. */
const BACKDROP_FALLBACK_PIXEL_SIZE = 24;

/** The whole item over a blurred, low-resolution copy of itself. Only its controls receive touches. */
export default function CardContent({ media }: { media: ItemMedia }) {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        <View style={styles.backdrop}>
          <ScaledLayout layoutScale={BACKDROP_LAYOUT_SCALE}>
            <PreviewImage
              assetId={media.item.id}
              isLocalOnly={!media.isImageEnabled}
              blurRadius={BACKDROP_BLUR_RADIUS}
              fallbackPixelSize={BACKDROP_FALLBACK_PIXEL_SIZE}
            />
          </ScaledLayout>
        </View>
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        <ItemImage media={media} />
        <VideoSurface playback={media.playback} />
      </View>
      <MediaControls media={media} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  // Enlarged, because the pixel rounding of the small layout would leave gaps at the card's edges.
  backdrop: { flex: 1, transform: [{ scale: 1.2 }] },
  scrim: { backgroundColor: palette.mediaScrimLight },
});
