import { useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, withDecay } from 'react-native-reanimated';
import { DOUBLE_TAP_ZOOM_SCALE } from '@/constants/media';
import {
  clampOffset,
  getMaxOffset,
  zoomAboutPoint,
  type ZoomLayout,
  type ZoomTransform,
} from '@/lib/zoom/zoomGeometry';
import type { ZoomState } from './useZoomState';

const MAX_TAP_DISTANCE = 24;

/** Pinch, bounded pan and double-tap for one view of `zoom`, and the style that applies them. */
export function useZoomGesture(zoom: ZoomState, layout: ZoomLayout, testID: string) {
  const { scale, offsetX, offsetY, isZoomed, animateZoom } = zoom;

  /** Clamped on each read, because a linked view with other bounds may have written the offset. */
  const getTransform = (): ZoomTransform => {
    'worklet';
    return clampOffset({ scale: scale.get(), x: offsetX.get(), y: offsetY.get() }, layout);
  };

  const setTransform = (transform: ZoomTransform): void => {
    'worklet';
    scale.set(transform.scale);
    offsetX.set(transform.x);
    offsetY.set(transform.y);
  };

  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      setTransform(zoomAboutPoint(getTransform(), scale.get() * scaleChange, { x: focalX, y: focalY }, layout));
    },
  });

  const pan = usePanGesture({
    testID: `${testID}-pan`,
    enabled: isZoomed,
    averageTouches: true,
    simultaneousWith: pinch,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const transform = getTransform();
      setTransform(clampOffset({ ...transform, x: transform.x + changeX, y: transform.y + changeY }, layout));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const maxOffset = getMaxOffset(scale.get(), layout);
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] }));
    },
  });

  const doubleTap = useTapGesture({
    testID: `${testID}-double-tap`,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      animateZoom(zoomAboutPoint(getTransform(), scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM_SCALE, { x, y }, layout));
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    // Reanimated observes only the shared values that this worklet names, so it cannot call `getTransform`.
    const transform = clampOffset({ scale: scale.get(), x: offsetX.get(), y: offsetY.get() }, layout);
    return { transform: [{ translateX: transform.x }, { translateY: transform.y }, { scale: transform.scale }] };
  });

  return { scaleGesture: useCompetingGestures(pinch, doubleTap), panGesture: pan, zoomStyle };
}
