import { useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IDENTITY_TRANSFORM, type ZoomTransform } from '@/lib/zoom/zoomGeometry';

export interface ZoomState {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  /** True while `scale` is above 1. */
  isZoomed: boolean;
  /** A worklet, so either thread may call it. */
  animateZoom(target: ZoomTransform): void;
  resetZoom(): void;
}

/** The zoom and pan of a `ZoomableView`. Views that receive the same state move together. */
export function useZoomState(): ZoomState {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isScaled, wasScaled) => {
      if (isScaled !== Boolean(wasScaled)) scheduleOnRN(setIsZoomed, isScaled);
    },
  );

  const animateZoom = useCallback(
    (target: ZoomTransform) => {
      'worklet';
      scale.set(withTiming(target.scale));
      offsetX.set(withTiming(target.x));
      offsetY.set(withTiming(target.y));
    },
    [scale, offsetX, offsetY],
  );
  const resetZoom = useCallback(() => animateZoom(IDENTITY_TRANSFORM), [animateZoom]);

  return useMemo(
    () => ({ scale, offsetX, offsetY, isZoomed, animateZoom, resetZoom }),
    [scale, offsetX, offsetY, isZoomed, animateZoom, resetZoom],
  );
}
