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

function createFrames(cellCount: number, isFirstCellWide: boolean): Frame[] {
  switch (cellCount) {
    case 2:
      return createRow([1, 1], 0.9);
    case 3:
      return isFirstCellWide ? createFeaturedGrid(cellCount, FEATURED_SPAN + 1) : createRow([1, 1, 1], 1.22);
    case 4:
      return [...createRow([1, 1], 0.75), ...createRow([1, 1], 0.75, 0.75)];
    default:
      return createFeaturedGrid(cellCount, FEATURED_COLUMN_COUNT);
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
