import { StyleSheet, View } from 'react-native';
import ItemImage from '@/components/media/ItemImage';
import MediaControls from '@/components/media/MediaControls';
import PreviewImage from '@/components/media/PreviewImage';
import ScaledLayout from '@/components/media/ScaledLayout';
import VideoSurface from '@/components/media/VideoSurface';
import { palette } from '@/constants/theme';
import type { ItemMedia } from '@/hooks/useItemMedia';

const BACKDROP_LAYOUT_SCALE = 1 / 8;
const BACKDROP_BLUR_RADIUS = 4;
/** expo-image on iOS does not blur a local thumbnail, so it is small enough to look blurred when enlarged. */
const BACKDROP_FALLBACK_PIXEL_SIZE = 24;

/** The whole item over a blurred, low-resolution copy of itself. Only its controls receive touches. */
export default function CardContent({ media }: { media: ItemMedia }) {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        <ScaledLayout layoutScale={BACKDROP_LAYOUT_SCALE}>
          <PreviewImage
            assetId={media.item.id}
            blurRadius={BACKDROP_BLUR_RADIUS}
            fallbackPixelSize={BACKDROP_FALLBACK_PIXEL_SIZE}
          />
        </ScaledLayout>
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
  scrim: { backgroundColor: palette.mediaScrimLight },
});
