import { spacing } from '@/constants/theme';

export const GRID_PADDING = spacing.lg;
export const GRID_GAP = spacing.sm;
const MIN_COLUMN_COUNT = 3;
const MAX_CELL_SIZE = 180;

export interface GridGeometry {
  width: number;
  columnCount: number;
  cellSize: number;
}

export function getGridGeometry(width: number): GridGeometry {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(width / MAX_CELL_SIZE));
  return { width, columnCount, cellSize: (width - 2 * GRID_PADDING - (columnCount - 1) * GRID_GAP) / columnCount };
}

/** Returns the index of the cell nearest to a content point of a grid without section headers. */
export function getCellIndex({ columnCount, cellSize }: GridGeometry, x: number, y: number): number {
  const getTrackIndex = (position: number) =>
    Math.max(0, Math.floor((position - GRID_PADDING) / (cellSize + GRID_GAP)));
  return getTrackIndex(y) * columnCount + Math.min(columnCount - 1, getTrackIndex(x));
}
