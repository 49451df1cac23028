import * as v from 'valibot';

import { appIdsSchema } from '../folder';
import { createKeys, createNumberedKeys } from './builders';

test.each([
  [200, true],
  [201, false],
])('the validity of a list of %i apps is %p', (appCount, expected) => {
  expect(v.is(appIdsSchema, createNumberedKeys(appCount))).toBe(expected);
});

test('a repeated key keeps only its first index', () => {
  expect(v.parse(appIdsSchema, createKeys('B', 'A', 'B'))).toEqual(createKeys('B', 'A'));
});

test.each([
  ['a nested class', 'com.video/com.video.Shell$HomeActivity'],
  ['a hyphen', 'com.maps/com.maps.Launcher-Blue'],
  ['a non-ASCII class', 'com.maps/com.maps.地图'],
  ['200 characters', `com.long/${'a'.repeat(191)}`],
])('a key with %s is valid', (_, key) => {
  expect(v.is(appIdsSchema, [key])).toBe(true);
});

test.each(['', 'com.mail', 'com.mail/', '/Main', 'com.mail/a/b', 'com.mail/ Main', 7])(
  'the key %p is rejected',
  (key) => {
    expect(v.is(appIdsSchema, [key])).toBe(false);
  },
);
