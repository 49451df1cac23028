export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, card: 16, popup: 20, sheet: 28, pill: 999 } as const;

/** The side padding that aligns a sheet's title, rows and content. */
export const SHEET_PADDING = 20;

export const MIN_TARGET_SIZE = 48;
export const BOTTOM_BAR_HEIGHT = 80;
export const LIST_ICON_SIZE = 40;
export const LIST_ROW_HEIGHT = 56;
export const CARD_BORDER_WIDTH = 1.5;
export const MAX_CONTENT_WIDTH = 560;
export const DISABLED_OPACITY = 0.38;
export const ANIMATION_DURATION_MS = 200;

/** From this font scale up, layouts switch to their roomier form. */
export const LARGE_FONT_SCALE = 1.5;
