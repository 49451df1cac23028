import { moveAppId, restoreOrder, sortByLabel } from '../appOrder';
import { createApps } from './builders';

test.each([
  ['Norwegian letters after Z', 'nb', ['Avis', 'Zoo', 'Ærlig', 'Øl', 'Årsplan']],
  ['German umlauts with their base letter', 'de', ['Apotheke', 'Ärzte', 'Bahn', 'Öffi', 'Zug']],
  ['numbers by value', 'en', ['2 Cars', '10 Pins', 'Radio 9', 'Radio 10']],
  ['without regard to case', 'en', ['apple', 'Bank', 'eBooks', 'Files']],
  ['without regard to leading spaces', 'en', ['Bank', ' Mail', '\u00A0Notes', '\u200E Zoo']],
])('sorts %s', (_, locale, labels) => {
  const apps = createApps(...labels);
  expect(sortByLabel([...apps].reverse(), locale).map((app) => app.label)).toEqual(labels);
});

test('sorting leaves its input unchanged', () => {
  const apps = createApps('Notes', 'Mail');
  sortByLabel(apps);
  expect(apps).toEqual(createApps('Notes', 'Mail'));
});

test.each([
  ['c', 0, ['c', 'a', 'b']],
  ['a', 1, ['b', 'a', 'c']],
  ['x', 1, ['a', 'x', 'b', 'c']],
  ['x', 9, ['a', 'b', 'c', 'x']],
])('moving %p to index %i of a, b, c gives %j', (appId, targetIndex, expected) => {
  expect(moveAppId(['a', 'b', 'c'], appId, targetIndex)).toEqual(expected);
});

test.each([
  ['restores the previous order', ['a', 'b', 'c'], ['c', 'a', 'b']],
  ['leaves out an id removed since', ['a', 'b'], ['a', 'b']],
  ['appends an id added since', ['x', 'a', 'b', 'c'], ['c', 'a', 'b', 'x']],
])('restoreOrder %s', (_, appIds, expected) => {
  expect(restoreOrder(appIds, ['c', 'a', 'b'])).toEqual(expected);
});
