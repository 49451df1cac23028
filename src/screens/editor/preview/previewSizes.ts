import type { GridLayout, WidgetSize } from '@/domain/gridLayout';
import type { Style } from '@/domain/style';

export interface PreviewSize {
  label: string;
  /** Null stands for the folder's natural size. */
  widgetSize: WidgetSize | null;
}

/** The fixed sizes are 2×2, 4×2 and 4×4 home-screen cells on a typical phone. */
export const PREVIEW_SIZES = [
  { label: 'Natural', widgetSize: null },
  { label: 'Small', widgetSize: { widthDp: 168, heightDp: 180 } },
  { label: 'Wide', widgetSize: { widthDp: 352, heightDp: 180 } },
  { label: 'Large', widgetSize: { widthDp: 352, heightDp: 376 } },
] as const satisfies PreviewSize[];

/** Says how `layout` has fewer cells or smaller icons than `style`; null when it has neither. */
export function describeReduction(style: Style, layout: GridLayout): string | null {
  if (layout.columnCount < style.columns || layout.rowCount < style.rows) {
    return `Only ${layout.columnCount}×${layout.rowCount} fits, at ${layout.iconSizeDp} dp`;
  }
  if (layout.iconSizeDp < style.iconSizeDp) return `Icons shrink to ${layout.iconSizeDp} dp`;
  return null;
}
