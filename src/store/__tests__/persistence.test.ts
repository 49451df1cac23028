import { createFolder, createStyle, createUserData } from '@/domain/__tests__/builders';

import { createAppStore } from '../createAppStore';
import { createServices, startStore, startStoreWith } from './startStore';

const folder = createFolder();

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('writes', () => {
  test('concurrent actions all take effect, in order', async () => {
    const { actions, getState } = await startStore();
    await Promise.all([
      actions.saveFolder(createFolder({ id: 'a' })),
      actions.saveFolder(createFolder({ id: 'b' })),
      actions.deleteFolder('a'),
    ]);
    expect(getState().folders).toMatchObject([{ id: 'b' }]);
  });

  test('a failed write rejects and leaves the state unchanged', async () => {
    const { actions, storage, getState } = await startStore();
    storage.failsWrites = true;
    await expect(actions.saveFolder(folder)).rejects.toThrow();
    expect(getState().folders).toEqual([]);
  });

  test('a failed write does not block the next one', async () => {
    const { actions, storage, getState } = await startStore();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full.'));
    await Promise.allSettled([actions.saveFolder(folder), actions.saveFolder(folder)]);
    expect(getState().folders).toHaveLength(1);
  });

  test('a write before the first load is refused', async () => {
    const { actions } = createAppStore(createServices({ folders: [folder] }));
    await expect(actions.saveFolder(createFolder({ id: 'new' }))).rejects.toThrow();
  });
});

test('several roots share one read', async () => {
  const { actions, storage } = await startStore();
  await actions.loadData();
  expect(storage.readCount).toBe(1);
});

describe('pushes', () => {
  test('loading alone pushes nothing', async () => {
    const services = createServices({ folders: [folder] });
    await createAppStore(services).actions.loadData();
    expect(services.homeFolders.pushCount).toBe(0);
  });

  test('nothing is pushed while the folders key is absent', async () => {
    const { actions, homeFolders } = await startStore();
    await actions.setTheme('dark');
    expect(homeFolders.pushCount).toBe(0);
  });

  test('a save pushes the folder with its label color', async () => {
    const { actions, getPushedFolders } = await startStore();
    const style = createStyle({ bgColor: '#FFFFFF' });
    await actions.saveFolder({ ...folder, styleJson: style });
    expect(getPushedFolders()).toMatchObject([{ id: folder.id, style, labelColor: '#000000' }]);
  });

  test('a failed push does not fail the save', async () => {
    const { actions, homeFolders } = await startStore();
    homeFolders.failsPushes = true;
    await expect(actions.saveFolder(folder)).resolves.toBeUndefined();
  });

  test.each([
    ['at the next start', (store) => startStore(store.services)],
    ['by synchronizeWidgets', (store) => store.actions.synchronizeWidgets()],
    ['before a pin request', (store) => store.actions.requestPin(folder.id)],
    ['before a widget is bound', (store) => store.actions.bindWidget(1, folder.id)],
  ])('a failed push is repeated %s', async (_, triggerPush) => {
    const store = await startStore();
    store.homeFolders.failsPushes = true;
    await store.actions.saveFolder(folder);
    store.homeFolders.failsPushes = false;
    await triggerPush(store);
    expect(store.getPushedFolders()).toMatchObject([{ id: folder.id }]);
  });
});

describe.each([
  ['corrupt', ({ values }) => values.set('templates', '[{')],
  ['newerVersion', ({ values }) => values.set('schemaVersion', '2')],
  ['readFailed', (storage) => (storage.failsReads = true)],
])('after a load fails as %s', (reason, breakStorage) => {
  function startFailedStore() {
    const services = createServices({ folders: [folder] });
    breakStorage(services.storage);
    return startStore(services);
  }

  test('the state has the reason', async () => {
    const { getState } = await startFailedStore();
    expect(getState()).toMatchObject({ isLoadingData: false, loadFailure: { reason } });
  });

  test('nothing is pushed', async () => {
    expect((await startFailedStore()).homeFolders.pushCount).toBe(0);
  });

  test('no action other than Replace writes', async () => {
    const { actions, storage } = await startFailedStore();
    await Promise.allSettled([
      actions.saveFolder(folder),
      actions.deleteFolder(folder.id),
      actions.createTemplate(folder, 'full'),
      actions.setTheme('dark'),
      actions.importBackup(createUserData(), 'merge'),
    ]);
    expect(storage.writeCount).toBe(0);
  });

  test('Replace clears the failure', async () => {
    const { actions, getState } = await startFailedStore();
    await actions.importBackup(createUserData({ folders: [folder] }), 'replace');
    expect(getState()).toMatchObject({ loadFailure: null, folders: [folder] });
  });
});

test('data that Replace wrote over a newer version loads after a restart', async () => {
  const { actions, services } = await startStoreWith({ schemaVersion: 2 });
  await actions.importBackup(createUserData({ folders: [folder] }), 'replace');
  expect((await startStore(services)).getState().folders).toEqual([folder]);
});

test('a retry loads the data once storage is readable', async () => {
  const services = createServices({ folders: [folder] });
  services.storage.failsReads = true;
  const { actions, getState } = await startStore(services);
  services.storage.failsReads = false;
  await actions.loadData();
  expect(getState()).toMatchObject({ loadFailure: null, folders: [folder] });
});
