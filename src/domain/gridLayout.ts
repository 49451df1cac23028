import { clamp } from 'es-toolkit/math/clamp';

import { STYLE_RANGES, type Style } from './style';

export const HEADER_HEIGHT_DP = 28;
export const LABEL_HEIGHT_DP = 16;
const MIN_ICON_SIZE_DP = STYLE_RANGES.iconSizeDp.min;

export interface WidgetSize {
  widthDp: number;
  heightDp: number;
}

export interface GridLayout {
  columnCount: number;
  rowCount: number;
  iconSizeDp: number;
  spacingDp: number;
  paddingDp: number;
  showHeader: boolean;
  showLabels: boolean;
  visibleAppCount: number;
  /** The N of the "+N" tile; 0 when every app has a cell. */
  overflowCount: number;
}

/** Returns how much each of `shareCount` shares can take of `spareDp`. */
function divideSpace(spareDp: number, shareCount: number): number {
  return shareCount === 0 ? Infinity : Math.max(0, Math.floor(spareDp / shareCount));
}

/** When the apps exceed the cells, the last cell goes to the "+N" tile. */
export function countVisibleApps(cellCount: number, appCount: number): number {
  return appCount <= cellCount ? appCount : cellCount - 1;
}

/**
 * Fits `style` into `widgetSize`. Each step takes the space that the earlier ones left, up to the
 * style's value. The Kotlin module implements the same function; both pass one table of cases.
 */
export function computeGridLayout(
  style: Style,
  widgetSize: WidgetSize,
  appCount: number,
): GridLayout {
  let spareWidth = Math.floor(widgetSize.widthDp);
  let spareHeight = Math.floor(widgetSize.heightDp);

  // 1. The padding that keeps icons inside the rounded corners, as long as one icon fits.
  const cornerPaddingDp = Math.min(
    style.paddingDp,
    Math.ceil((style.cornerDp * 3) / 10),
    divideSpace(Math.min(spareWidth, spareHeight) - MIN_ICON_SIZE_DP, 2),
  );
  spareWidth -= 2 * cornerPaddingDp;
  spareHeight -= 2 * cornerPaddingDp;

  // 2. Columns and rows, at the minimum icon size.
  const columnCount = clamp(divideSpace(spareWidth, MIN_ICON_SIZE_DP), 1, style.columns);
  const rowCount = clamp(divideSpace(spareHeight, MIN_ICON_SIZE_DP), 1, style.rows);
  spareWidth -= columnCount * MIN_ICON_SIZE_DP;
  spareHeight -= rowCount * MIN_ICON_SIZE_DP;

  // 3. The header, which is on unless the style turns it off.
  const showHeader = style.showHeader !== false && spareHeight >= HEADER_HEIGHT_DP;
  if (showHeader) spareHeight -= HEADER_HEIGHT_DP;

  // 4. The rest of the padding, then the spacing.
  const extraPaddingDp = Math.min(
    style.paddingDp - cornerPaddingDp,
    divideSpace(Math.min(spareWidth, spareHeight), 2),
  );
  spareWidth -= 2 * extraPaddingDp;
  spareHeight -= 2 * extraPaddingDp;
  const spacingDp = Math.min(
    style.spacingDp,
    divideSpace(spareWidth, columnCount - 1),
    divideSpace(spareHeight, rowCount - 1),
  );
  spareWidth -= (columnCount - 1) * spacingDp;
  spareHeight -= (rowCount - 1) * spacingDp;

  // 5. Labels.
  const showLabels = style.showLabels && spareHeight >= rowCount * LABEL_HEIGHT_DP;
  if (showLabels) spareHeight -= rowCount * LABEL_HEIGHT_DP;

  // 6. Icon size above the minimum.
  const iconSizeDp = Math.min(
    style.iconSizeDp,
    MIN_ICON_SIZE_DP + divideSpace(spareWidth, columnCount),
    MIN_ICON_SIZE_DP + divideSpace(spareHeight, rowCount),
  );

  const visibleAppCount = countVisibleApps(columnCount * rowCount, appCount);
  return {
    columnCount,
    rowCount,
    iconSizeDp,
    spacingDp,
    paddingDp: cornerPaddingDp + extraPaddingDp,
    showHeader,
    showLabels,
    visibleAppCount,
    overflowCount: appCount - visibleAppCount,
  };
}

/** Returns the smallest size at which `computeGridLayout` draws `style` exactly. */
export function computeNaturalSize(style: Style): WidgetSize {
  const measureAxis = (cellCount: number, cellSizeDp: number): number =>
    2 * style.paddingDp + cellCount * cellSizeDp + (cellCount - 1) * style.spacingDp;
  const rowHeightDp = style.iconSizeDp + (style.showLabels ? LABEL_HEIGHT_DP : 0);
  return {
    widthDp: measureAxis(style.columns, style.iconSizeDp),
    heightDp: measureAxis(style.rows, rowHeightDp) + (style.showHeader ? HEADER_HEIGHT_DP : 0),
  };
}
