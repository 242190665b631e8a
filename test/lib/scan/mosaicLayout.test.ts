import { getMosaicLayout, type MosaicLayout } from '@/lib/scan/mosaicLayout';

type Frame = MosaicLayout['frames'][number];

const CELL_COUNTS = [2, 3, 4, 5, 6, 7, 10, 13, 24];

function doFramesOverlap(left: Frame, right: Frame): boolean {
  const overlapX = Math.min(left.x + left.width, right.x + right.width) - Math.max(left.x, right.x);
  const overlapY = Math.min(left.y + left.height, right.y + right.height) - Math.max(left.y, right.y);
  return overlapX > 0 && overlapY > 0;
}

describe.each(CELL_COUNTS)('a mosaic of %i cells', (cellCount) => {
  test.each([false, true])('gives each cell a frame of its own when isFirstCellWide is %s', (isFirstCellWide) => {
    const { frames } = getMosaicLayout(cellCount, isFirstCellWide);

    const separateFrames = frames.filter((frame) =>
      frames.every((other) => other === frame || !doFramesOverlap(frame, other)),
    );
    expect(separateFrames).toHaveLength(cellCount);
  });

  test('leaves no gap', () => {
    const { width, height, frames } = getMosaicLayout(cellCount, false);

    expect(frames.reduce((area, frame) => area + frame.width * frame.height, 0)).toBeCloseTo(width * height);
  });

  test('gives a wide first cell at least half of the width', () => {
    const { width, frames } = getMosaicLayout(cellCount, true);

    expect(frames[0].width).toBeGreaterThanOrEqual(width / 2);
  });
});
