import { clamp } from 'es-toolkit/math/clamp';
import * as v from 'valibot';

export const ICON_SHAPES = ['circle', 'squircle', 'rounded', 'square', 'system'] as const;
export const OPEN_MODES = ['windowed', 'fullscreen'] as const;

export interface IntegerRange {
  min: number;
  max: number;
}

export const STYLE_RANGES = {
  columns: { min: 1, max: 9 },
  rows: { min: 1, max: 9 },
  iconSizeDp: { min: 24, max: 96 },
  spacingDp: { min: 0, max: 32 },
  paddingDp: { min: 0, max: 48 },
  bgAlpha: { min: 0, max: 100 },
  cornerDp: { min: 0, max: 48 },
} satisfies Record<string, IntegerRange>;

export function clampInteger(value: number, range: IntegerRange): number {
  return clamp(Math.round(value), range.min, range.max);
}

function createClampedSchema(range: IntegerRange): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.transform((value) => clampInteger(value, range)),
  );
}

const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i), v.toUpperCase());

export const styleSchema = v.object({
  columns: createClampedSchema(STYLE_RANGES.columns),
  rows: createClampedSchema(STYLE_RANGES.rows),
  iconSizeDp: createClampedSchema(STYLE_RANGES.iconSizeDp),
  iconShape: v.picklist(ICON_SHAPES),
  spacingDp: createClampedSchema(STYLE_RANGES.spacingDp),
  paddingDp: createClampedSchema(STYLE_RANGES.paddingDp),
  showLabels: v.boolean(),
  showHeader: v.optional(v.boolean(), true),
  bgColor: colorSchema,
  /** Opacity in percent. The editor shows its complement, transparency. */
  bgAlpha: createClampedSchema(STYLE_RANGES.bgAlpha),
  cornerDp: createClampedSchema(STYLE_RANGES.cornerDp),
  openMode: v.picklist(OPEN_MODES),
  searchEnabled: v.boolean(),
});

export type Style = v.InferOutput<typeof styleSchema>;
export type IconShape = Style['iconShape'];

export const DEFAULT_STYLE: Style = {
  columns: 3,
  rows: 3,
  iconSizeDp: 48,
  iconShape: 'squircle',
  spacingDp: 8,
  paddingDp: 12,
  showLabels: false,
  showHeader: true,
  bgColor: '#312A5C',
  bgAlpha: 90,
  cornerDp: 24,
  openMode: 'windowed',
  searchEnabled: true,
};

/** Returns the `#RRGGBB` color that `text` spells, with or without `#`, or null. */
export function parseColorText(text: string): string | null {
  const result = v.safeParse(colorSchema, `#${text.trim().replace(/^#/, '')}`);
  return result.success ? result.output : null;
}
