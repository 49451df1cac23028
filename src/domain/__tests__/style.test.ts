import * as v from 'valibot';

import { DEFAULT_STYLE, parseColorText, styleSchema } from '../style';
import { createStyle } from './builders';

const parseStyle = (fields) => v.parse(styleSchema, createStyle(fields));

test.each([
  ['columns', 1, 9],
  ['rows', 1, 9],
  ['iconSizeDp', 24, 96],
  ['spacingDp', 0, 32],
  ['paddingDp', 0, 48],
  ['bgAlpha', 0, 100],
  ['cornerDp', 0, 48],
])('%s is clamped to %i–%i', (field, min, max) => {
  expect(parseStyle({ [field]: min - 1 })[field]).toBe(min);
  expect(parseStyle({ [field]: max + 1 })[field]).toBe(max);
});

test('a fraction is rounded', () => {
  expect(parseStyle({ iconSizeDp: 47.6 }).iconSizeDp).toBe(48);
});

test.each([
  ['columns', NaN],
  ['columns', '3'],
  ['bgColor', '#FFF'],
  ['bgColor', '204060'],
  ['bgColor', '#20406080'],
  ['bgColor', '#GGGGGG'],
  ['iconShape', 'star'],
  ['openMode', 'popup'],
  ['showLabels', 'true'],
])('%s rejects %p', (field, value) => {
  expect(() => parseStyle({ [field]: value })).toThrow(v.ValiError);
});

test('a color is stored in upper case', () => {
  expect(parseStyle({ bgColor: '#abcdef' }).bgColor).toBe('#ABCDEF');
});

test('showHeader is true when absent', () => {
  expect(parseStyle({ showHeader: undefined }).showHeader).toBe(true);
});

test('validation leaves the default style unchanged', () => {
  expect(v.parse(styleSchema, DEFAULT_STYLE)).toEqual(DEFAULT_STYLE);
});

test.each([
  ['#204060', '#204060'],
  [' abcdef ', '#ABCDEF'],
  ['#2040', null],
  ['red', null],
  ['', null],
])('parseColorText(%p) is %p', (text, expected) => {
  expect(parseColorText(text)).toBe(expected);
});
