import { createSampleApp } from '../../../dev/samples/createSampleApp';
import { APP_CATEGORIES } from '../apps';
import { suggestFolders } from '../suggestions';
import { createFolder, createKeys } from './builders';

const createCategoryApps = (category, count) =>
  Array.from({ length: count }, (_, index) => createSampleApp(`${category}${index}`, { category }));

const suggestGames = (appCount, folders = []) =>
  suggestFolders(createCategoryApps('game', appCount), folders).suggestions;

test('apps are grouped by category', () => {
  const apps = [...createCategoryApps('game', 2), ...createCategoryApps('social', 2)];
  expect(suggestFolders(apps, []).suggestions).toMatchObject([
    { name: 'Social', appIds: createKeys('social0', 'social1') },
    { name: 'Games', appIds: createKeys('game0', 'game1') },
  ]);
});

test('the apps of a suggestion are sorted by label', () => {
  const { suggestions } = suggestFolders(createCategoryApps('game', 3).reverse(), []);
  expect(suggestions[0].appIds).toEqual(createKeys('game0', 'game1', 'game2'));
});

test('each category has its own color', () => {
  const apps = APP_CATEGORIES.flatMap((category) => createCategoryApps(category, 2));
  const colors = suggestFolders(apps, []).suggestions.map(({ styleJson }) => styleJson.bgColor);
  expect(new Set(colors).size).toBe(APP_CATEGORIES.length);
});

test.each([
  [2, 2, 1],
  [4, 2, 2],
  [5, 3, 2],
  [9, 3, 3],
  [12, 4, 3],
  [40, 4, 4],
])('%i apps get %i columns and %i rows', (appCount, columns, rows) => {
  expect(suggestGames(appCount)[0].styleJson).toMatchObject({ columns, rows });
});

test.each([
  ['its current key', createKeys('game0')[0]],
  ['a former activity name', 'com.example.game0/com.example.game0.OldActivity'],
])('an app that a folder has under %s is skipped', (_, appId) => {
  const [suggestion] = suggestGames(3, [createFolder({ appIds: [appId] })]);
  expect(suggestion.appIds).toEqual(createKeys('game1', 'game2'));
});

test.each([
  ['without a category', null, 3],
  ['alone in their category', 'game', 1],
])('apps %s are counted and not suggested', (_, category, appCount) => {
  expect(suggestFolders(createCategoryApps(category, appCount), [])).toEqual({
    suggestions: [],
    remainingAppCount: appCount,
  });
});

test('a name that a folder has gets a number', () => {
  expect(suggestGames(2, [createFolder({ name: 'Games' })])[0].name).toBe('Games 2');
});

test('a category above 200 apps is split', () => {
  expect(suggestGames(250).map(({ name, appIds }) => [name, appIds.length])).toEqual([
    ['Games', 200],
    ['Games 2', 50],
  ]);
});
