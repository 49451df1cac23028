import { colord } from 'colord';
import { range } from 'es-toolkit/math/range';

import { convertHslToHex } from '@/domain/colors';

import { DARK_THEME, getCardTint, LIGHT_THEME } from '../theme';

const FOLDER_COLORS = range(0, 360, 10).flatMap((h) =>
  [0, 50, 100].map((s) => convertHslToHex({ h, s, l: 50 })),
);

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { dark, colors }) => {
  test.each(['onSurface', 'onSurfaceVariant', 'primary'])(
    'gives %s a contrast of 4.5 on a card of any hue',
    (role) => {
      const contrasts = FOLDER_COLORS.map((folderColor) =>
        colord(colors[role]).contrast(getCardTint(folderColor, dark).backgroundColor),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
