interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** All lengths are in one arbitrary unit. */
export interface MosaicLayout {
  width: number;
  height: number;
  frames: Frame[];
}

const FEATURED_COLUMN_COUNT = 4;
/** The first cell of a large group covers this many columns and rows. */
const FEATURED_SPAN = 2;
/** The featured cell and those beside it. */
const UPPER_CELL_COUNT = 1 + FEATURED_SPAN * (FEATURED_COLUMN_COUNT - FEATURED_SPAN);

function createRow(cellWidths: number[], height: number, y = 0): Frame[] {
  let x = 0;
  return cellWidths.map((width) => {
    const frame = { x, y, width, height };
    x += width;
    return frame;
  });
}

function createFeaturedGrid(cellCount: number, columnCount: number): Frame[] {
  const frames = [{ x: 0, y: 0, width: FEATURED_SPAN, height: FEATURED_SPAN }];
  for (let slotIndex = 0; frames.length < cellCount; slotIndex++) {
    const x = slotIndex % columnCount;
    const y = Math.floor(slotIndex / columnCount);
    if (x >= FEATURED_SPAN || y >= FEATURED_SPAN) frames.push({ x, y, width: 1, height: 1 });
  }
  return frames;
}

/** Spreads `cellCount` cells evenly over full-width rows below the featured cell, so that no row has a gap. */
function createLowerRows(cellCount: number): Frame[] {
  const frames: Frame[] = [];
  let y = FEATURED_SPAN;
  for (let rowCount = Math.ceil(cellCount / FEATURED_COLUMN_COUNT); rowCount > 0; rowCount--) {
    const rowCellCount = Math.ceil((cellCount - frames.length) / rowCount);
    const cellWidth = FEATURED_COLUMN_COUNT / rowCellCount;
    const rowHeight = Math.sqrt(cellWidth);
    frames.push(...createRow(Array<number>(rowCellCount).fill(cellWidth), rowHeight, y));
    y += rowHeight;
  }
  return frames;
}

function createFrames(cellCount: number, isFirstCellWide: boolean): Frame[] {
  switch (cellCount) {
    case 2:
      return createRow([1, 1], 0.9);
    case 3:
      return isFirstCellWide ? createFeaturedGrid(cellCount, FEATURED_SPAN + 1) : createRow([1, 1, 1], 1.22);
    case 4:
      return [...createRow([1, 1], 0.75), ...createRow([1, 1], 0.75, 0.75)];
    case 6:
      return createFeaturedGrid(cellCount, FEATURED_SPAN + 1);
    default:
      return [
        ...createFeaturedGrid(UPPER_CELL_COUNT, FEATURED_COLUMN_COUNT),
        ...createLowerRows(cellCount - UPPER_CELL_COUNT),
      ];
  }
}

/** Arranges two or more cells. With `isFirstCellWide`, the first always takes at least half of the width. */
export function getMosaicLayout(cellCount: number, isFirstCellWide: boolean): MosaicLayout {
  const frames = createFrames(cellCount, isFirstCellWide);
  return {
    width: Math.max(...frames.map((frame) => frame.x + frame.width)),
    height: Math.max(...frames.map((frame) => frame.y + frame.height)),
    frames,
  };
}
