import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, type SingleGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { DOUBLE_TAP_ZOOM_SCALE } from '@/constants/media';
import { useLocalization } from '@/contexts';
import { useZoomGesture } from '@/hooks/media/useZoomGesture';
import type { ZoomState } from '@/hooks/media/useZoomState';
import { createZoomLayout, getDetailScale, type Size } from '@/lib/zoom/zoomGeometry';

interface ZoomableViewProps {
  zoom: ZoomState;
  /** The pixel size of the picture that `children` fit and centre. It bounds the pan. */
  sourceSize: Size;
  label: string;
  /** Gestures that compete with the pan. The first one to activate cancels the others. */
  competingGestures?: SingleGesture[];
  testID: string;
  /** Receives `getDetailScale` for the view's size. */
  children(detailScale: number): ReactNode;
}

/** Fills its parent and zooms its content. It does not clip. */
export default function ZoomableView(props: ZoomableViewProps) {
  const { zoom, label, competingGestures = [], testID, children } = props;
  const { width, height } = props.sourceSize;
  const { formatMessage } = useLocalization();
  const pixelRatio = useWindowDimensions().scale;
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const layout = useMemo(() => createZoomLayout({ width, height }, viewport), [width, height, viewport]);
  const { scaleGesture, panGesture, zoomStyle } = useZoomGesture(zoom, layout, testID);
  const dragGesture = useCompetingGestures(panGesture, ...competingGestures);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return (
    <GestureDetector gesture={scaleGesture}>
      <View
        accessible
        testID={testID}
        role="img"
        aria-label={label}
        accessibilityActions={[
          { name: 'toggleZoom', label: formatMessage(zoom.isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn') },
        ]}
        onAccessibilityAction={() => zoom.animateZoom({ scale: zoom.isZoomed ? 1 : DOUBLE_TAP_ZOOM_SCALE, x: 0, y: 0 })}
        onLayout={handleLayout}
        style={styles.viewport}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.View testID={`${testID}-content`} style={[styles.content, zoomStyle]}>
              {children(getDetailScale(layout.content, pixelRatio))}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
