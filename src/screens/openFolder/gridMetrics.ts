import { SPACING } from '@/constants/tokens';

const MIN_COLUMN_COUNT = 3;
const MIN_CELL_WIDTH = 72;
const LABEL_LINE_HEIGHT = 16;

export const ICON_SIZE = 52;
export const GRID_PADDING = SPACING.sm;

export interface GridMetrics {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
}

/** Raises `styleColumnCount` to at least three, then caps it at what fits into `width`. */
export function computeGridMetrics(
  styleColumnCount: number,
  width: number,
  fontScale: number,
): GridMetrics {
  const contentWidth = width - 2 * GRID_PADDING;
  const minCellWidth = MIN_CELL_WIDTH * Math.max(1, fontScale * 0.75);
  const maxColumnCount = Math.max(1, Math.floor(contentWidth / minCellWidth));
  const columnCount = Math.min(Math.max(styleColumnCount, MIN_COLUMN_COUNT), maxColumnCount);
  return {
    columnCount,
    cellWidth: contentWidth / columnCount,
    cellHeight: ICON_SIZE + Math.ceil(LABEL_LINE_HEIGHT * fontScale) + SPACING.xl,
  };
}
