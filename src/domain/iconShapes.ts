import type { IconShape } from './style';

/** The side length of the view box of `ICON_SHAPE_PATHS`. */
export const SHAPE_VIEW_BOX_SIZE = 100;

const CIRCLE_PATH =
  'M50,0 C77.6,0 100,22.4 100,50 C100,77.6 77.6,100 50,100 C22.4,100 0,77.6 0,50 C0,22.4 22.4,0 50,0 Z';

/** SVG path data. `system` icons are not masked; that path shapes tiles and placeholders. */
export const ICON_SHAPE_PATHS: Record<IconShape, string> = {
  circle: CIRCLE_PATH,
  squircle: 'M50,0 C90,0 100,10 100,50 C100,90 90,100 50,100 C10,100 0,90 0,50 C0,10 10,0 50,0 Z',
  rounded:
    'M18,0 L82,0 C92,0 100,8 100,18 L100,82 C100,92 92,100 82,100 L18,100 C8,100 0,92 0,82 L0,18 C0,8 8,0 18,0 Z',
  square: 'M0,0 L100,0 L100,100 L0,100 Z',
  system: CIRCLE_PATH,
};
