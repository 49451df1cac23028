import { createFolder, createUserData } from '@/domain/__tests__/builders';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import {
  loadUserData,
  MAX_VALUE_BYTE_COUNT,
  StorageLimitError,
  writeUserData,
} from '../userDataStorage';
import fixture from './fixtures/storage-v1.json';

const fixtureData = {
  folders: JSON.parse(fixture.folders),
  templates: JSON.parse(fixture.templates),
  prefs: JSON.parse(fixture.prefs),
};

function createStorage(values = {}) {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(values)) storage.values.set(key, value);
  return storage;
}

/** Returns a folder list whose JSON has `byteCount` bytes. */
function createFoldersOfSize(byteCount) {
  const overhead = JSON.stringify([createFolder({ id: '' })]).length;
  return [createFolder({ id: 'a'.repeat(byteCount - overhead) })];
}

test('version 1 values open whole', async () => {
  expect(await loadUserData(createStorage(fixture))).toEqual({
    ok: true,
    data: fixtureData,
    hasStoredFolders: true,
  });
});

test('a write produces the version 1 values', async () => {
  const storage = createStorage();
  await writeUserData(storage, fixtureData);
  expect(Object.fromEntries(storage.values)).toEqual(fixture);
});

test('empty storage loads as no data and the system theme', async () => {
  expect(await loadUserData(createStorage())).toEqual({
    ok: true,
    data: { folders: [], templates: [], prefs: { theme: 'system', schemaVersion: 1 } },
    hasStoredFolders: false,
  });
});

test.each([
  ['corrupt', { folders: '[{"id":' }],
  ['corrupt', { folders: '' }],
  ['corrupt', { folders: 'null' }],
  ['corrupt', { templates: '[{}]' }],
  ['corrupt', { prefs: '{"theme":"sepia","schemaVersion":1}' }],
  ['corrupt', { schemaVersion: 'one' }],
  ['newerVersion', { schemaVersion: '2' }],
  ['newerVersion', { schemaVersion: '2', folders: '{"items":[]}' }],
])('a load fails as %s, with the raw values, for %j', async (reason, values) => {
  const rawValues = { ...fixture, ...values };
  expect(await loadUserData(createStorage(rawValues))).toEqual({
    ok: false,
    failure: { reason, rawValues },
  });
});

test('a failed read is returned and not thrown', async () => {
  const storage = createStorage(fixture);
  storage.failsReads = true;
  expect((await loadUserData(storage)).failure).toEqual({ reason: 'readFailed', rawValues: null });
});

test('a write leaves the other keys unchanged', async () => {
  const storage = createStorage(fixture);
  await writeUserData(storage, { folders: [] });
  expect(Object.fromEntries(storage.values)).toEqual({ ...fixture, folders: '[]' });
});

test('a change to several keys is one multiSet', async () => {
  const storage = createStorage();
  await writeUserData(storage, createUserData());
  expect(storage.writeCount).toBe(1);
});

test('a collection of exactly the size limit is written', async () => {
  const storage = createStorage();
  await writeUserData(storage, { folders: createFoldersOfSize(MAX_VALUE_BYTE_COUNT) });
  expect(storage.values.get('folders')).toHaveLength(MAX_VALUE_BYTE_COUNT);
});

test('a collection above the size limit is refused before any key is written', async () => {
  const storage = createStorage();
  const data = createUserData({ folders: createFoldersOfSize(MAX_VALUE_BYTE_COUNT + 1) });
  await expect(writeUserData(storage, data)).rejects.toThrow(StorageLimitError);
  expect(storage.values.size).toBe(0);
});

test('the size limit counts UTF-8 bytes', async () => {
  const folders = [createFolder({ id: '旅'.repeat(MAX_VALUE_BYTE_COUNT / 3) })];
  await expect(writeUserData(createStorage(), { folders })).rejects.toThrow(StorageLimitError);
});
