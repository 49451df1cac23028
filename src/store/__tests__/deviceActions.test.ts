import { createApps, createFolder, createKeys, createUserData } from '@/domain/__tests__/builders';
import { countUninstalledApps, getInstalledApps } from '@/domain/appResolution';
import { countBoundWidgets, countOrphanedWidgets } from '@/domain/widgetBinding';

import { createServices, startStore, startStoreWith } from './startStore';

const LABELS = ['Maps', 'Mail', 'Docs'];
const folder = createFolder({ appIds: createKeys(...LABELS) });
const startWithFolder = () => startStoreWith({ folders: [folder] });
const waitForEvents = () => new Promise((resolve) => setTimeout(resolve));

async function setInstalledApps(store, apps) {
  store.homeFolders.setApps(apps);
  await waitForEvents();
}

function getVisibleLabels(store) {
  const { folders, appIndex } = store.getState();
  return getInstalledApps(folders[0].appIds, appIndex).map((app) => app.label);
}

afterEach(() => jest.restoreAllMocks());

describe('installed apps', () => {
  test('an uninstalled app is hidden', async () => {
    const store = await startWithFolder();
    await setInstalledApps(store, createApps('Docs', 'Maps'));
    expect(getVisibleLabels(store)).toEqual(['Maps', 'Docs']);
  });

  test('an app that was uninstalled during a save returns at its index', async () => {
    const store = await startWithFolder();
    await setInstalledApps(store, createApps('Docs', 'Maps'));
    await store.actions.saveFolder(store.getState().folders[0]);
    await setInstalledApps(store, createApps('Docs', 'Maps', 'Mail'));
    expect(getVisibleLabels(store)).toEqual(LABELS);
  });

  test('an app with a renamed launcher activity keeps its index', async () => {
    const store = await startWithFolder();
    const apps = createApps('Mail', 'Docs', 'Maps');
    apps[0].key = 'com.example.mail/com.example.mail.IconB';
    await setInstalledApps(store, apps);
    expect(getVisibleLabels(store)).toEqual(LABELS);
  });

  test('a partial list at start loses no key', async () => {
    const services = createServices({ folders: [folder] });
    services.homeFolders.setApps(createApps('Docs'));
    const store = await startStore(services);
    await setInstalledApps(store, createApps('Docs', 'Mail', 'Maps'));
    expect(getVisibleLabels(store)).toEqual(LABELS);
  });

  test('restored apps that are installed later appear at their indexes', async () => {
    const labels = Array.from({ length: 20 }, (_, index) => `App ${index}`);
    const store = await startStore();
    await setInstalledApps(store, createApps(...labels.slice(15)));
    const folders = [createFolder({ appIds: createKeys(...labels) })];
    await store.actions.importBackup(createUserData({ folders }), 'replace');
    await setInstalledApps(store, createApps(...labels).reverse());
    expect(getVisibleLabels(store)).toEqual(labels);
  });

  test('an empty list makes the app list unavailable', async () => {
    const store = await startWithFolder();
    await setInstalledApps(store, []);
    expect(store.getState().appListStatus).toBe('unavailable');
  });

  test('an empty list counts no app as uninstalled', async () => {
    const store = await startWithFolder();
    await setInstalledApps(store, []);
    expect(countUninstalledApps(folder.appIds, store.getState().appIndex)).toBe(0);
  });

  test('a failed query keeps the previous list', async () => {
    const store = await startWithFolder();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(store.homeFolders, 'listLaunchableApps').mockRejectedValue(new Error('Failed.'));
    await store.actions.refreshApps();
    expect(getVisibleLabels(store)).toEqual(LABELS);
  });

  test('an unchanged list keeps its identity', async () => {
    const store = await startWithFolder();
    const { apps } = store.getState();
    await setInstalledApps(store, createApps('Mail', 'Docs', 'Maps'));
    expect(store.getState().apps).toBe(apps);
  });
});

describe('widget bindings', () => {
  async function startWithPinRequest(pinBehavior = 'accept') {
    const store = await startWithFolder();
    store.homeFolders.pinBehavior = pinBehavior;
    await store.actions.requestPin(folder.id);
    await waitForEvents();
    return store;
  }

  test.each([
    ['accept', 1],
    ['refuse', 0],
    ['unsupported', 0],
  ])('pin behavior %p leaves %i bound widgets', async (pinBehavior, expected) => {
    const { getState } = await startWithPinRequest(pinBehavior);
    expect(countBoundWidgets(getState().bindings, folder.id)).toBe(expected);
  });

  test('bindings load after a restart', async () => {
    const { services } = await startWithPinRequest();
    const { getState } = await startStore(services);
    expect(countBoundWidgets(getState().bindings, folder.id)).toBe(1);
  });

  test.each([
    ['a deletion', (actions) => actions.deleteFolder(folder.id)],
    ['Replace', (actions) => actions.importBackup(createUserData(), 'replace')],
  ])('%s orphans the widget of a removed folder', async (_, removeFolder) => {
    const { actions, getState } = await startWithPinRequest();
    await removeFolder(actions);
    await waitForEvents();
    expect(getState().bindings).toMatchObject([{ state: 'orphaned', folderId: null }]);
  });

  test.each([
    [[], 1],
    [[{ id: folder.id }], 0],
  ])('keeping the folders %j would orphan %i bound widgets', async (folders, expected) => {
    const { homeFolders, getState } = await startWithPinRequest();
    homeFolders.addWidget();
    await waitForEvents();
    expect(countOrphanedWidgets(getState().bindings, folders)).toBe(expected);
  });
});
