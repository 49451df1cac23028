import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Style } from './style';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** At this luminance, black and white text have the same WCAG contrast, 4.58:1. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

/** Below this `bgAlpha`, the unknown wallpaper dominates the background. */
const MIN_OPAQUE_ALPHA = 50;

export interface LabelAppearance {
  labelColor: string;
  hasLabelShadow: boolean;
}

/** Returns black or white, whichever contrasts more with `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  return colord(backgroundColor).luminance() > EQUAL_CONTRAST_LUMINANCE ? BLACK : WHITE;
}

export function getLabelAppearance({ bgColor, bgAlpha }: Style): LabelAppearance {
  return bgAlpha < MIN_OPAQUE_ALPHA
    ? { labelColor: WHITE, hasLabelShadow: true }
    : { labelColor: getContrastColor(bgColor), hasLabelShadow: false };
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

export interface HslColor {
  h: number;
  s: number;
  l: number;
}

export function convertHexToHsl(color: string): HslColor {
  const { h, s, l } = colord(color).toHsl();
  return { h, s, l };
}

export function convertHslToHex(color: HslColor): string {
  return colord(color).toHex().toUpperCase();
}

/** Raises saturation and moves lightness off black and white, so that `hue` is visible. */
export function applyHue(color: HslColor, hue: number): HslColor {
  return { h: hue, s: Math.max(color.s, 35), l: Math.min(Math.max(color.l, 10), 92) };
}
