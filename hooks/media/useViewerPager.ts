import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { resolvePageStep, shouldDismissViewer } from '@/lib/zoom/viewerDrag';

const ACTIVATION_DISTANCE = 12;
const PAGE_TIMING = { duration: motion.cardTransitionMs, easing: Easing.out(Easing.quad) };

export type ViewerPager = ReturnType<typeof useViewerPager>;

/** The current page of the viewer, and the drag values that its pages share. */
export function useViewerPager(initialIndex: number, pageCount: number) {
  const directionSign = useLocalization().direction === 'rtl' ? -1 : 1;
  const pageWidth = useWindowDimensions().width + spacing.lg;
  const [requestedIndex, setPageIndex] = useState(initialIndex);
  const pageIndex = Math.max(0, Math.min(requestedIndex, pageCount - 1));
  /** The page index, which is fractional during a drag or a page turn. */
  const position = useSharedValue(pageIndex);
  const dismissOffset = useSharedValue(0);

  useLayoutEffect(() => {
    position.set(withTiming(pageIndex, PAGE_TIMING));
  }, [pageIndex, position]);

  return { pageIndex, pageCount, pageWidth, directionSign, position, dismissOffset, setPageIndex };
}

/** The drags of the page at `index`: sideways to turn the page, and down to call `onDismiss`. */
export function useViewerDrags(pager: ViewerPager, index: number, isEnabled: boolean, onDismiss: () => void) {
  const { pageCount, pageWidth, directionSign, position, dismissOffset, setPageIndex } = pager;

  const pageDrag = usePanGesture({
    testID: `page-drag-${index}`,
    enabled: isEnabled && pageCount > 1,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(index - (directionSign * translationX) / pageWidth);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const step = canceled ? 0 : directionSign * resolvePageStep(translationX, velocityX, pageWidth);
      const targetIndex = Math.max(0, Math.min(index + step, pageCount - 1));
      position.set(withTiming(targetIndex, PAGE_TIMING));
      scheduleOnRN(setPageIndex, targetIndex);
    },
  });

  const dismissDrag = usePanGesture({
    testID: `dismiss-drag-${index}`,
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      dismissOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && shouldDismissViewer(translationY, velocityY)) scheduleOnRN(onDismiss);
      else dismissOffset.set(withSpring(0, motion.spring));
    },
  });

  return [pageDrag, dismissDrag];
}
