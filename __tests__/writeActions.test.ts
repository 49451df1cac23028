import { screen } from '@testing-library/react-native';

import { createFolder, createKeys, createTemplate } from '@/domain/__tests__/builders';

import { CATEGORIZED_APPS, createBackupText, WRITE_FAILURE_MESSAGE } from './helpers/fixtures';
import {
  addApps,
  doublePressButton,
  enterText,
  importText,
  longPressButton,
  pressByRole,
  pressButton,
  renameDraft,
} from './helpers/interactions';
import {
  allowWarnings,
  startConfiguration,
  startEditor,
  startMain,
  startOpenFolder,
  startSettings,
  startTemplates,
} from './helpers/phone';
import { getButton, getHeading, listDraftRows, queryHeading } from './helpers/queries';

const storedData = {
  apps: CATEGORIZED_APPS,
  folders: [createFolder()],
  templates: [createTemplate()],
};
const backupText = createBackupText({
  folders: [createFolder({ id: 'folder-2', name: 'Travel' })],
});

/** `prepare` enters the input, `buttonName` writes it, and storage then matches `expectedData`. */
const WRITE_ACTIONS = [
  {
    title: 'Save of an existing folder',
    startRoot: startEditor,
    prepare: () => renameDraft('Office'),
    buttonName: 'Save',
    expectedData: { folders: [{ name: 'Office' }] },
  },
  {
    title: 'Save of a new folder',
    startRoot: startMain,
    async prepare() {
      await pressButton('Create');
      await pressButton(/^New folder/);
      await addApps('Bank');
    },
    buttonName: 'Save',
    expectedData: { folders: [{ name: 'Work' }, { appIds: createKeys('Bank') }] },
  },
  {
    title: 'Save in the configuration screen',
    startRoot: startConfiguration,
    async prepare() {
      await pressButton('New folder');
      await renameDraft('Office');
    },
    buttonName: 'Save',
    expectedData: { folders: [{ name: 'Work' }, { name: 'Office' }] },
  },
  {
    title: 'Place in the editor',
    startRoot: startEditor,
    prepare: () => renameDraft('Office'),
    buttonName: 'Place on home screen',
    expectedData: { folders: [{ name: 'Office' }] },
  },
  {
    title: 'Duplicate',
    startRoot: startMain,
    prepare: () => longPressButton('Work'),
    buttonName: 'Duplicate',
    expectedData: { folders: [{ name: 'Work' }, { name: 'Work copy' }] },
  },
  {
    title: 'Delete of a folder',
    startRoot: startMain,
    async prepare() {
      await longPressButton('Work');
      await pressButton('Delete');
    },
    buttonName: 'Delete',
    expectedData: { folders: [] },
  },
  {
    title: 'Create of suggested folders',
    startRoot: startMain,
    async prepare() {
      await pressButton('Create');
      await pressButton(/^Suggest folders/);
    },
    buttonName: 'Create 1 folder',
    expectedData: { folders: [{ name: 'Work' }, { name: 'Social' }] },
  },
  {
    title: 'Save as template',
    startRoot: startEditor,
    async prepare() {
      await pressButton('More options');
      await pressButton(/^Save as template/);
      await enterText('Name', 'Office');
      await pressByRole('radio', 'Full');
    },
    buttonName: 'Save template',
    expectedData: { templates: [{ name: 'Night' }, { name: 'Office', kind: 'full' }] },
  },
  {
    title: 'Rename of a template',
    startRoot: startTemplates,
    async prepare() {
      await pressButton('Night');
      await pressButton('Rename');
      await enterText('Name', 'Midnight');
    },
    buttonName: 'Rename',
    expectedData: { templates: [{ name: 'Midnight' }] },
  },
  {
    title: 'Delete of a template',
    startRoot: startTemplates,
    async prepare() {
      await pressButton('Night');
      await pressButton('Delete');
    },
    buttonName: 'Delete',
    expectedData: { templates: [] },
  },
  {
    title: 'Apply look',
    startRoot: startTemplates,
    async prepare() {
      await pressButton('Night');
      await pressButton('Apply look to folders…');
      await pressByRole('checkbox', 'Work');
    },
    buttonName: 'Apply to 1 folder',
    expectedData: { folders: [{ styleJson: { bgColor: '#101010' } }] },
  },
  {
    title: 'Merge',
    startRoot: startSettings,
    prepare: (phone) => importText(phone, backupText),
    buttonName: /^Merge,/,
    expectedData: { folders: [{ name: 'Work' }, { name: 'Travel' }] },
  },
  {
    title: 'Replace all',
    startRoot: startSettings,
    prepare: (phone) => importText(phone, backupText),
    buttonName: /^Replace all/,
    expectedData: { folders: [{ name: 'Travel' }], templates: [] },
  },
];

describe.each(WRITE_ACTIONS)('$title', ({ startRoot, prepare, buttonName, expectedData }) => {
  const readData = (phone) => ({ folders: phone.readFolders(), templates: phone.readTemplates() });

  test('reports a failed write and keeps the input for a retry', async () => {
    allowWarnings();
    const phone = await startRoot(storedData);
    await prepare(phone);
    phone.storage.failsWrites = true;
    await pressButton(buttonName);
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();

    phone.storage.failsWrites = false;
    await pressButton(buttonName);
    expect(readData(phone)).toMatchObject(expectedData);
  });

  test('writes once when pressed twice', async () => {
    const phone = await startRoot(storedData);
    await prepare(phone);
    await doublePressButton(buttonName);
    expect(phone.storage.writeCount).toBe(1);
  });
});

describe('a failed write', () => {
  beforeEach(allowWarnings);

  test('of the theme is reported, and the previous theme stays', async () => {
    const phone = await startSettings();
    phone.storage.failsWrites = true;
    await pressByRole('radio', 'Dark');
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('before Place sends no pin request', async () => {
    const phone = await startEditor(storedData);
    await renameDraft('Office');
    phone.storage.failsWrites = true;
    await pressButton('Place on home screen');
    expect(phone.homeFolders.pinRequests).toEqual([]);
  });

  test('leaves no error on screen after a successful retry', async () => {
    const phone = await startEditor(storedData);
    await renameDraft('Office');
    phone.storage.failsWrites = true;
    await pressButton('Save');
    phone.storage.failsWrites = false;
    await pressButton('Save');
    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).toBeNull();
  });
});

describe('a double press', () => {
  test('of Done adds the apps once and stays in the editor', async () => {
    await startEditor(storedData);
    await pressButton('Add apps');
    await pressByRole('checkbox', 'Bank');
    await doublePressButton(/^Done/);
    expect(listDraftRows()).toEqual(['Mail', 'Docs', 'Bank']);
    expect(queryHeading('Discard changes?')).toBeNull();
  });

  test('of "Add apps" opens one picker', async () => {
    await startEditor(storedData);
    await doublePressButton('Add apps');
    await pressButton('Cancel');
    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('of a card opens one editor', async () => {
    await startMain(storedData);
    await doublePressButton('Work');
    await pressButton('Back');
    expect(getHeading('Folders')).toBeOnTheScreen();
  });

  test('of Import opens one file picker', async () => {
    const { backupFiles } = await startSettings();
    const pickFile = jest.spyOn(backupFiles, 'pickFile');
    await doublePressButton(/^Import backup/);
    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test('of Export shares one file', async () => {
    const { backupFiles } = await startSettings();
    await doublePressButton(/^Export backup/);
    expect(backupFiles.sharedFiles).toHaveLength(1);
  });

  test('of Place on a card sends one pin request', async () => {
    const { homeFolders } = await startMain(storedData);
    await doublePressButton('Place Work on home screen');
    expect(homeFolders.pinRequests).toHaveLength(1);
  });

  test('of an app launches it once', async () => {
    const phone = await startOpenFolder(storedData);
    await doublePressButton('Mail');
    expect(phone.getDevice().launchedKeys).toHaveLength(1);
  });
});
