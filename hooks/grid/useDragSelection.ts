import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useLocalization } from '@/contexts';
import { getCellIndex, type GridGeometry } from '@/lib/grid/gridGeometry';
import { updateSet } from '@/utils/sets';

/** A drag that starts sideways selects; one that starts vertically scrolls. */
const ACTIVATION_DISTANCE = 10;
const AUTO_SCROLL_EDGE_HEIGHT = 64;
const AUTO_SCROLL_INTERVAL_MS = 16;
/** Points scrolled in each interval for each point that the finger is into an edge. */
const AUTO_SCROLL_RATIO = 0.3;

interface DragSelectionOptions<Row> {
  /** The ids of the cells, in grid order. */
  assetIds: string[];
  geometry: GridGeometry;
  listRef: RefObject<FlashListRef<Row> | null>;
  selectedIds: ReadonlySet<string>;
  onSelectionChange(selectedIds: ReadonlySet<string>): void;
}

interface DragRange {
  startIndex: number;
  endIndex: number | null;
  /** The selection when the drag started. */
  initialIds: ReadonlySet<string>;
}

/** Returns a gesture that selects every cell from the first one touched to the one under the finger. */
export function useDragSelection<Row>(options: DragSelectionOptions<Row>) {
  const { assetIds, geometry, listRef, selectedIds, onSelectionChange } = options;
  const { direction } = useLocalization();
  const [isDragging, setIsDragging] = useState(false);
  const touchPoint = useRef({ x: 0, y: 0 });
  const drag = useRef<DragRange | null>(null);

  function getTouchedCellIndex(): number {
    const { x, y } = touchPoint.current;
    const contentY = y + (listRef.current?.getAbsoluteLastScrollOffset() ?? 0);
    return getCellIndex(geometry, direction === 'rtl' ? geometry.width - x : x, contentY);
  }

  /** A drag that starts on a selected cell deselects instead. */
  function updateSelection(): void {
    const endIndex = getTouchedCellIndex();
    if (!drag.current || drag.current.endIndex === endIndex) return;
    drag.current.endIndex = endIndex;
    const { startIndex, initialIds } = drag.current;
    const rangeIds = assetIds.slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1);
    onSelectionChange(updateSet(initialIds, rangeIds, !initialIds.has(assetIds[startIndex])));
  }

  const scrollAtEdges = useEffectEvent(() => {
    const list = listRef.current;
    if (!list) return;
    const { y } = touchPoint.current;
    const topOverlap = Math.min(0, y - AUTO_SCROLL_EDGE_HEIGHT);
    const bottomOverlap = Math.max(0, y - list.getWindowSize().height + AUTO_SCROLL_EDGE_HEIGHT);
    const distance = (topOverlap + bottomOverlap) * AUTO_SCROLL_RATIO;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
    if (distance !== 0) list.scrollToOffset({ offset, animated: false });
    updateSelection();
  });

  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollAtEdges(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return usePanGesture({
    testID: 'drag-selection',
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ x, y }) => {
      touchPoint.current = { x, y };
    },
    onActivate: () => {
      drag.current = { startIndex: getTouchedCellIndex(), endIndex: null, initialIds: selectedIds };
      setIsDragging(true);
    },
    onUpdate: ({ x, y }) => {
      touchPoint.current = { x, y };
      updateSelection();
    },
    onFinalize: () => setIsDragging(false),
  });
}
