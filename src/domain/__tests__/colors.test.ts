import { colord } from 'colord';
import * as fc from 'fast-check';

import { applyHue, convertHexToHsl, convertHslToHex, getLabelAppearance } from '../colors';
import { PROPERTY_OPTIONS, styleArbitrary } from './arbitraries';
import { createStyle } from './builders';

test.each([
  ['#204060', 100, '#FFFFFF', false],
  ['#F6E3EA', 100, '#000000', false],
  ['#F6E3EA', 50, '#000000', false],
  ['#F6E3EA', 49, '#FFFFFF', true],
  ['#204060', 0, '#FFFFFF', true],
])(
  'on %s at opacity %i the label is %s and its shadow is %p',
  (bgColor, bgAlpha, labelColor, hasLabelShadow) => {
    expect(getLabelAppearance(createStyle({ bgColor, bgAlpha }))).toEqual({
      labelColor,
      hasLabelShadow,
    });
  },
);

test('a label has a contrast of 4.5:1 with any opaque background', () => {
  fc.assert(
    fc.property(styleArbitrary, (style) => {
      const { labelColor } = getLabelAppearance({ ...style, bgAlpha: 100 });
      expect(colord(style.bgColor).contrast(labelColor)).toBeGreaterThanOrEqual(4.5);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test.each(['#000000', '#808080', '#FFFFFF'])('a hue applied to %s is visible', (color) => {
  const tintedColor = convertHslToHex(applyHue(convertHexToHsl(color), 120));
  expect(convertHexToHsl(tintedColor).h).toBe(120);
});
