import * as fc from 'fast-check';

import {
  backupArbitrary,
  contentArbitrary,
  idArbitrary,
  PROPERTY_OPTIONS,
  styleArbitrary,
  themeArbitrary,
} from '@/domain/__tests__/arbitraries';
import { createFolder, createTemplate, encodeText } from '@/domain/__tests__/builders';
import { parseBackup, serializeBackup } from '@/domain/backup';
import { MAX_VALUE_BYTE_COUNT } from '@/storage/userDataStorage';

import { startStore } from './startStore';

const folderArbitrary = fc
  .tuple(contentArbitrary, idArbitrary)
  .map(([content, id]) => ({ ...content, id }));

const ARGUMENTS_BY_ACTION = {
  saveFolder: [folderArbitrary],
  createFolders: [fc.array(contentArbitrary, { maxLength: 3 })],
  duplicateFolder: [folderArbitrary],
  deleteFolder: [idArbitrary],
  setFolderStyles: [fc.tuple(idArbitrary, styleArbitrary).map((entry) => new Map([entry]))],
  createTemplate: [contentArbitrary, fc.constantFrom('design', 'full')],
  renameTemplate: [idArbitrary.map((id) => createTemplate({ id })), fc.string()],
  deleteTemplate: [idArbitrary],
  setTheme: [themeArbitrary],
  importBackup: [backupArbitrary, fc.constantFrom('replace', 'merge')],
};

const callArbitrary = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_ACTION).map(([actionName, argumentArbitraries]) =>
    fc.record({
      actionName: fc.constant(actionName),
      actionArguments: fc.tuple(...argumentArbitraries),
      failsWrite: fc.boolean(),
    }),
  ),
);
const callsArbitrary = fc.array(callArbitrary, { maxLength: 20, size: 'max' });

async function runCall({ actions, storage }, { actionName, actionArguments, failsWrite }) {
  storage.failsWrites = failsWrite;
  const result = actions[actionName](...actionArguments);
  await (failsWrite ? expect(result).rejects.toThrow('multiSet failed') : result);
  storage.failsWrites = false;
}

async function startStoreAfter(calls) {
  const store = await startStore();
  for (const call of calls) await runCall(store, call);
  return store;
}

const assertProperty = (...parameters) =>
  fc.assert(fc.asyncProperty(...parameters), PROPERTY_OPTIONS);

const parseExport = (store) =>
  parseBackup(encodeText(serializeBackup(store.getUserData(), new Date())));

test('after any actions and failed writes, a restart loads the same state', () =>
  assertProperty(callsArbitrary, async (calls) => {
    const store = await startStoreAfter(calls);
    expect((await startStore(store.services)).getUserData()).toEqual(store.getUserData());
  }));

test('a write that fails at any point leaves the stored data unchanged', () =>
  assertProperty(callsArbitrary, callArbitrary, async (calls, lastCall) => {
    const store = await startStoreAfter(calls);
    const expectedValues = new Map(store.storage.values);
    await runCall(store, { ...lastCall, failsWrite: true });
    expect(store.storage.values).toEqual(expectedValues);
  }));

test('export then Replace restores equal content', () =>
  assertProperty(callsArbitrary, callsArbitrary, async (sourceCalls, targetCalls) => {
    const source = await startStoreAfter(sourceCalls);
    const target = await startStoreAfter(targetCalls);
    await target.actions.importBackup(parseExport(source).backup, 'replace');
    expect(target.getUserData()).toEqual(source.getUserData());
  }));

describe.each(['folders', 'templates'])('Merge of %s', (collection) => {
  test('loses nothing', () =>
    assertProperty(callsArbitrary, backupArbitrary, async (calls, backup) => {
      const { actions, getState } = await startStoreAfter(calls);
      const previousItems = getState()[collection];
      await actions.importBackup(backup, 'merge');
      expect(getState()[collection]).toEqual([
        ...previousItems,
        ...backup[collection].map((item) => ({ ...item, id: expect.any(String) })),
      ]);
    }));

  test('leaves ids unique', () =>
    assertProperty(callsArbitrary, backupArbitrary, async (calls, backup) => {
      const { actions, getState } = await startStoreAfter(calls);
      await actions.importBackup(backup, 'merge');
      const ids = getState()[collection].map((item) => item.id);
      expect(new Set(ids).size).toBe(ids.length);
    }));
});

// Indentation adds a fixed size to each value, so the shortest values give the largest export.
test.each([0, 1, 20, 200])(
  'storage that is full of items with %i of the shortest keys exports to a file that imports',
  async (appCount) => {
    const appIds = Array.from({ length: appCount }, (_, index) => `a/${index.toString(36)}`);
    const fillCollection = (item) => {
      const itemCount = Math.floor((MAX_VALUE_BYTE_COUNT - 1) / (JSON.stringify(item).length + 1));
      return Array.from({ length: itemCount }, (_, index) => ({ ...item, id: `${1000 + index}` }));
    };
    const store = await startStore();
    const fields = { id: '1000', name: 'a', appIds };
    const folders = fillCollection(createFolder(fields));
    const templates = fillCollection(createTemplate({ ...fields, kind: 'full' }));
    await store.actions.importBackup({ ...store.getUserData(), folders, templates }, 'replace');

    const { backup } = parseExport(store);
    await expect(store.actions.importBackup(backup, 'replace')).resolves.toBeUndefined();
  },
);
