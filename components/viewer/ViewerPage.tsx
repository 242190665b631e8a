import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import FullImage from '@/components/media/FullImage';
import { useViewerDrags, type ViewerPager } from '@/hooks/media/useViewerPager';
import { useZoomState } from '@/hooks/media/useZoomState';
import { getDismissProgress } from '@/lib/zoom/viewerDrag';
import type { MediaItem } from '@/types/media.types';

/** How much a page has shrunk at the distance that closes the viewer. */
const DISMISS_SCALE_REDUCTION = 0.1;

interface ViewerPageProps {
  item: MediaItem;
  index: number;
  pager: ViewerPager;
  onDismiss(): void;
}

export default function ViewerPage({ item, index, pager, onDismiss }: ViewerPageProps) {
  const { position, dismissOffset, pageWidth, directionSign } = pager;
  const isCurrent = index === pager.pageIndex;
  const scaleReduction = useReducedMotion() ? 0 : DISMISS_SCALE_REDUCTION;
  const zoom = useZoomState();
  const drags = useViewerDrags(pager, index, isCurrent && !zoom.isZoomed, onDismiss);

  const { resetZoom } = zoom;
  useEffect(() => {
    if (!isCurrent) resetZoom();
  }, [isCurrent, resetZoom]);

  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * pageWidth * directionSign },
      { translateY: dismissOffset.get() },
      { scale: 1 - scaleReduction * getDismissProgress(dismissOffset.get()) },
    ],
  }));

  return (
    <Animated.View testID={`page-${item.id}`} aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      <FullImage item={item} zoom={zoom} isActive={isCurrent} isClipped={!isCurrent} competingGestures={drags} />
    </Animated.View>
  );
}
