import * as v from 'valibot';

import { createDefaultName, createDuplicateName, fillEmptyNames, nameSchema } from '../names';

const createItems = (names) => names.map((name) => ({ name }));

test('a name is trimmed before its length is checked', () => {
  expect(v.parse(nameSchema, `  ${'a'.repeat(40)}  `)).toBe('a'.repeat(40));
});

test('a name of 41 characters is rejected', () => {
  expect(v.is(nameSchema, 'a'.repeat(41))).toBe(false);
});

test('name length counts code points', () => {
  expect(v.is(nameSchema, '📁'.repeat(40))).toBe(true);
});

test.each(['Home\r\noffice', 'Home\toffice', 'Home office\u0000'])(
  'the control characters of %j become spaces',
  (name) => {
    expect(v.parse(nameSchema, name)).toBe('Home office');
  },
);

test.each([
  [[], 'Folder 1'],
  [['Folder 1', 'Folder 2'], 'Folder 3'],
  [['Folder 1', 'Folder 3'], 'Folder 2'],
])('the default name after %j is %p', (names, expected) => {
  expect(createDefaultName('Folder', createItems(names))).toBe(expected);
});

test('each empty name gets its own unused number', () => {
  expect(fillEmptyNames('Folder', createItems(['', 'Work', '', 'Folder 2', '']))).toEqual(
    createItems(['Folder 1', 'Work', 'Folder 3', 'Folder 2', 'Folder 4']),
  );
});

test.each([
  ['appends " copy"', 'Work', 'Work copy'],
  ['stays within 40 characters', 'a'.repeat(40), `${'a'.repeat(35)} copy`],
  ['splits no surrogate pair', '📁'.repeat(40), `${'📁'.repeat(35)} copy`],
  ['has no double space', `${'a'.repeat(34)} bbbbb`, `${'a'.repeat(34)} copy`],
])('the name of a duplicate %s', (_, name, expected) => {
  expect(createDuplicateName(name)).toBe(expected);
});
