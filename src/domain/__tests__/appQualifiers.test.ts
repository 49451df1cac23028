import { createAppQualifiers } from '../appQualifiers';

const getQualifiers = (labelsByKey) => {
  const apps = Object.entries(labelsByKey).map(([key, label]) => ({ key, label }));
  const qualifiers = createAppQualifiers(apps);
  return apps.map((app) => qualifiers.get(app.key));
};

test('an app with a unique label has no qualifier', () => {
  expect(getQualifiers({ 'com.a/Main': 'Mail', 'com.b/Main': 'Maps' })).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  ['equal labels', 'Café'],
  ['labels that differ in a trailing space', 'Café '],
  ['labels that differ in an invisible character', '\u200ECafé'],
  ['labels that differ in normalization form', 'Cafe\u0301'],
])('%s are qualified by package name', (_, label) => {
  expect(getQualifiers({ 'com.a/Main': 'Café', 'com.b/Main': label })).toEqual(['com.a', 'com.b']);
});

test('equal labels in one package are qualified by class name', () => {
  expect(getQualifiers({ 'com.a/com.a.Front': 'Camera', 'com.a/com.a.Rear': 'Camera' })).toEqual([
    'Front · com.a',
    'Rear · com.a',
  ]);
});

test('different labels in one package need no class name', () => {
  expect(
    getQualifiers({
      'com.a/Dialer': 'Phone',
      'com.a/People': 'Contacts',
      'com.b/Dialer': 'Phone',
      'com.b/People': 'Contacts',
    }),
  ).toEqual(['com.a', 'com.a', 'com.b', 'com.b']);
});
