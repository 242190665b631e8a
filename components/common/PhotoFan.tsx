import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useTheme } from '@/hooks/useTheme';
import DirectionalView from './DirectionalView';

const CARD_ASPECT_RATIO = 0.73;
const SIDE_CARD_SCALE = 0.84;
const SIDE_CARD_TILT_DEGREES = 11;

interface PhotoFanProps {
  /** Up to three images that fill their parent: the front card, then the left and the right one. */
  images: ReactNode[];
  /** Marks along the bottom edge. */
  children: ReactNode;
}

export default function PhotoFan({ images, children }: PhotoFanProps) {
  const { shadows } = useTheme();
  const height = useLayoutClass().isShort ? 112 : 196;
  const width = height * CARD_ASPECT_RATIO;
  const [frontImage, leftImage, rightImage] = images;

  /** `side` is -1 for the left card, 1 for the right one and 0 for the front one. */
  function renderCard(image: ReactNode, side: number) {
    if (!image) return null;
    const transform = [
      { translateX: side * width * 0.58 },
      { translateY: Math.abs(side) * height * 0.06 },
      { rotate: `${side * SIDE_CARD_TILT_DEGREES}deg` },
      { scale: side === 0 ? 1 : SIDE_CARD_SCALE },
    ];
    return (
      <View style={[styles.card, { width, height, transform, boxShadow: shadows.raised }]}>
        <View style={styles.image}>{image}</View>
      </View>
    );
  }

  return (
    <DirectionalView aria-hidden direction="ltr" style={[styles.fan, { width: width * 2.25, height: height * 1.1 }]}>
      {renderCard(leftImage, -1)}
      {renderCard(rightImage, 1)}
      {renderCard(frontImage, 0)}
      {children}
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  fan: { alignSelf: 'center', alignItems: 'center', justifyContent: 'flex-end' },
  card: { position: 'absolute', top: 0, padding: 4, borderRadius: radius.dialog, backgroundColor: palette.white },
  image: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.navyLight },
});
