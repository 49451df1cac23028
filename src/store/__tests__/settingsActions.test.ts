import {
  createFolder,
  createNumberedKeys,
  createTemplate,
  createUserData,
} from '@/domain/__tests__/builders';
import { StorageLimitError } from '@/storage/userDataStorage';

import { startStore, startStoreWith } from './startStore';

const currentData = createUserData({ folders: [createFolder()], templates: [createTemplate()] });
const backup = createUserData({
  folders: [createFolder({ id: 'imported', name: 'Imported' })],
  prefs: { theme: 'dark', schemaVersion: 1 },
});

test('the theme survives a restart', async () => {
  const { actions, services } = await startStore();
  await actions.setTheme('dark');
  expect((await startStore(services)).getState().prefs.theme).toBe('dark');
});

test('Replace leaves only the content of the backup', async () => {
  const { actions, getUserData } = await startStoreWith(currentData);
  await actions.importBackup(backup, 'replace');
  expect(getUserData()).toEqual(backup);
});

test('Merge appends the items and keeps the current theme', async () => {
  const { actions, getUserData } = await startStoreWith(currentData);
  await actions.importBackup(backup, 'merge');
  expect(getUserData()).toEqual({
    ...currentData,
    folders: [...currentData.folders, ...backup.folders],
  });
});

test('Replace gives a new id to an id that the backup repeats', async () => {
  const { actions, getState } = await startStore();
  const folders = [createFolder(), createFolder()];
  await actions.importBackup(createUserData({ folders }), 'replace');
  expect(new Set(getState().folders.map((folder) => folder.id)).size).toBe(2);
});

describe.each(['replace', 'merge'])('an import in mode %s', (mode) => {
  test('is one write', async () => {
    const { actions, storage } = await startStoreWith(currentData);
    await actions.importBackup(backup, mode);
    expect(storage.writeCount).toBe(1);
  });

  test('is refused whole when the result is above the size limit', async () => {
    const { actions, getUserData } = await startStoreWith(currentData);
    const folders = Array(200).fill(createFolder({ appIds: createNumberedKeys(200) }));
    await expect(actions.importBackup(createUserData({ folders }), mode)).rejects.toThrow(
      StorageLimitError,
    );
    expect(getUserData()).toEqual(currentData);
  });
});
