import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';
import PreviewImage from './PreviewImage';
import ScaledLayout from './ScaledLayout';

const LAYOUT_SCALE = 1 / 12;
const BLUR_RADIUS = 2;
/** expo-image on iOS does not blur a local thumbnail, so it is small enough to look blurred when enlarged. */
const FALLBACK_PIXEL_SIZE = 24;

interface BlurredBackdropProps {
  assetId: string;
  isLocalOnly?: boolean;
}

/** Fills its parent with a blurred, low-resolution copy of an asset. */
export default function BlurredBackdrop(props: BlurredBackdropProps) {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.image]}>
        <ScaledLayout layoutScale={LAYOUT_SCALE}>
          <PreviewImage {...props} blurRadius={BLUR_RADIUS} fallbackPixelSize={FALLBACK_PIXEL_SIZE} />
        </ScaledLayout>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </>
  );
}

const styles = StyleSheet.create({
  // Enlarged, because the pixel rounding of the small layout would leave gaps at the parent's edges.
  image: { transform: [{ scale: 1.2 }] },
  scrim: { backgroundColor: palette.mediaScrimLight },
});
