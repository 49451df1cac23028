import { createFolder, createNumberedKeys, createStyle } from '@/domain/__tests__/builders';
import { getFolderContent } from '@/domain/folder';

import { startStore, startStoreWith } from './startStore';

const workFolder = createFolder();
const playFolder = createFolder({ id: 'folder-2', name: 'Play' });
const startWithFolders = () => startStoreWith({ folders: [workFolder, playFolder] });

afterEach(() => jest.restoreAllMocks());

test('a save normalizes its input', async () => {
  const { actions, getState } = await startStore();
  await actions.saveFolder(createFolder({ name: ' ', styleJson: createStyle({ columns: 10 }) }));
  expect(getState().folders).toMatchObject([{ name: 'Folder 1', styleJson: { columns: 9 } }]);
});

test.each([
  ['a long name', { name: 'a'.repeat(41) }],
  ['a bad color', { styleJson: createStyle({ bgColor: 'red' }) }],
  ['201 apps', { appIds: createNumberedKeys(201) }],
])('a save with %s is refused without a write', async (_, fields) => {
  const { actions, storage } = await startStore();
  await expect(actions.saveFolder(createFolder(fields))).rejects.toThrow();
  expect(storage.writeCount).toBe(0);
});

test('an edited folder keeps its index', async () => {
  const { actions, getState } = await startWithFolders();
  await actions.saveFolder({ ...workFolder, name: 'Office' });
  expect(getState().folders).toMatchObject([{ name: 'Office' }, playFolder]);
});

test('an edit sets updatedAt and keeps createdAt', async () => {
  const { actions, getState } = await startWithFolders();
  jest.spyOn(Date, 'now').mockReturnValue(9000);
  await actions.saveFolder(workFolder);
  expect(getState().folders[0]).toMatchObject({ createdAt: 1000, updatedAt: 9000 });
});

test('saving a new draft twice creates one folder', async () => {
  const { actions, getState } = await startStore();
  await Promise.all([actions.saveFolder(workFolder), actions.saveFolder(workFolder)]);
  expect(getState().folders).toHaveLength(1);
});

test('saving the draft of a deleted folder creates it again', async () => {
  const { actions, getState } = await startWithFolders();
  await actions.deleteFolder(workFolder.id);
  await actions.saveFolder(workFolder);
  expect(getState().folders.map((folder) => folder.name)).toEqual(['Play', 'Work']);
});

test('a duplicate has a new id, the name "<name> copy" and the same content', async () => {
  const { actions, getState } = await startStoreWith({ folders: [workFolder] });
  await actions.duplicateFolder(workFolder);
  expect(getState().folders).toMatchObject([
    workFolder,
    { ...getFolderContent(workFolder), name: 'Work copy' },
  ]);
});

test('restyling changes only the style of the chosen folders', async () => {
  const { actions, getState } = await startWithFolders();
  const styleJson = createStyle({ cornerDp: 0 });
  await actions.setFolderStyles(new Map([[workFolder.id, styleJson]]));
  expect(getState().folders).toEqual([
    { ...workFolder, styleJson, updatedAt: expect.any(Number) },
    playFolder,
  ]);
});

test('restyling ignores a folder that was deleted', async () => {
  const { actions, getState } = await startWithFolders();
  await actions.setFolderStyles(new Map([['deleted', createStyle()]]));
  expect(getState().folders).toEqual([workFolder, playFolder]);
});

test.each([
  ['saveFolder', workFolder],
  ['createFolders', [workFolder, playFolder].map(getFolderContent)],
  ['setFolderStyles', new Map([workFolder, playFolder].map(({ id }) => [id, createStyle()]))],
])('%s is one write and one push', async (actionName, argument) => {
  const { actions, storage, homeFolders } = await startWithFolders();
  homeFolders.pushCount = 0;
  await actions[actionName](argument);
  expect([storage.writeCount, homeFolders.pushCount]).toEqual([1, 1]);
});
