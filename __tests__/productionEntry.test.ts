/* eslint-disable @typescript-eslint/no-require-imports --
   Each test evaluates the entry in an empty module registry, which imports cannot do. */

const MAIN_MODULE_PATTERNS = {
  router: /node_modules\/expo-router\//,
  gestureHandler: /node_modules\/react-native-gesture-handler\//,
  reanimated: /node_modules\/react-native-reanimated\//,
  editor: /src\/screens\/editor\//,
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('../modules/home-folders', () => {
  const { FakeHomeFolders } = require('../dev/fakes/FakeHomeFolders');
  return new FakeHomeFolders(require('@/domain/__tests__/builders').createApps('Mail', 'Docs'));
});

// Only Metro implements `require.context`, so this is MainRoot with a context read from disk,
// opened at the editor.
jest.mock('@/roots/MainRoot', () => {
  const { createElement } = require('react');
  const { ExpoRoot } = require('expo-router');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  const { MainProviders } = require('@/roots/MainProviders');
  const routes = createElement(ExpoRoot, {
    context: getMockContext('src/app'),
    location: '/folder/folder-1',
  });
  return { MainRoot: (rootProps) => createElement(MainProviders, rootProps, routes) };
});

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
});

/** Renders the root that index.ts registers as `appKey`, until it shows `expectedText`. */
async function renderRegisteredRoot(appKey, launchProps, expectedText) {
  const { createElement } = require('react');
  const { AppRegistry } = require('react-native');
  const { render } = require('@testing-library/react-native/pure');
  const { createFolder } = require('@/domain/__tests__/builders');
  const AsyncStorage = require('@react-native-async-storage/async-storage');
  await AsyncStorage.setItem('folders', JSON.stringify([createFolder()]));

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([key]) => key === appKey);
  const view = render(createElement(getComponent(), launchProps));
  await view.findByText(expectedText);
  view.unmount();
}

function listEvaluatedMainModules() {
  const paths = Object.keys(require.cache).map((path) => path.replaceAll('\\', '/'));
  return Object.entries(MAIN_MODULE_PATTERNS)
    .filter(([, pattern]) => paths.some((path) => pattern.test(path)))
    .map(([name]) => name);
}

test('the open folder evaluates no router, gesture handler, Reanimated or editor module', async () => {
  await renderRegisteredRoot('OpenFolder', { folderId: 'folder-1' }, 'Mail');
  expect(listEvaluatedMainModules()).toEqual([]);
});

test('the configuration screen evaluates no router module', async () => {
  await renderRegisteredRoot('WidgetConfiguration', { widgetId: 1 }, 'Choose a folder');
  expect(listEvaluatedMainModules()).not.toContain('router');
});

test('the main root evaluates all of them', async () => {
  await renderRegisteredRoot('main', {}, 'Layout');
  expect(listEvaluatedMainModules()).toEqual(Object.keys(MAIN_MODULE_PATTERNS));
});
