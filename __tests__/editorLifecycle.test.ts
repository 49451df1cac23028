import { screen } from '@testing-library/react-native';

import { createFolder, createKeys, createUserData } from '@/domain/__tests__/builders';

import { addApps, pressButton, pressSystemBack, renameDraft } from './helpers/interactions';
import { runAndFlush, startEditor, startMain } from './helpers/phone';
import { getButton, getHeading, queryHeading } from './helpers/queries';

const folders = [createFolder()];

describe.each([
  ['the Back button', () => pressButton('Back')],
  ['system back', pressSystemBack],
])('%s', (_, goBack) => {
  test('closes an unchanged editor', async () => {
    await startEditor({ folders });
    await goBack();
    expect(getHeading('Folders')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await startEditor({ folders });
    await renameDraft('Office');
    await goBack();
    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the discard question', () => {
  beforeEach(async () => {
    await startEditor({ folders });
    await renameDraft('Office');
    await pressSystemBack();
  });

  test('Discard returns to the unchanged list', async () => {
    await pressButton('Discard');
    expect(getButton('Work')).toBeOnTheScreen();
  });

  test.each([
    ['"Keep editing"', () => pressButton('Keep editing')],
    ['system back', pressSystemBack],
  ])('%s returns to the draft', async (_, dismissDialog) => {
    await dismissDialog();
    expect(queryHeading('Discard changes?')).toBeNull();
    expect(getButton('Rename Office')).toBeOnTheScreen();
  });
});

test('system back in the picker returns to the draft without a question', async () => {
  await startEditor({ folders });
  await renameDraft('Office');
  await pressButton('Add apps');
  await pressSystemBack();
  expect(queryHeading('Discard changes?')).toBeNull();
  expect(getButton('Rename Office')).toBeOnTheScreen();
});

test('closing a new folder without Save writes nothing', async () => {
  const phone = await startMain();
  await pressButton('Create');
  await pressButton('Back');
  expect(phone.storage.writeCount).toBe(0);
});

describe('Place', () => {
  test('saves a new folder, then pins it', async () => {
    const phone = await startMain();
    await pressButton('Create');
    await pressButton('Place on home screen');
    expect(phone.homeFolders.pinRequests).toEqual([phone.readFolders()[0].id]);
  });

  test('followed by Save leaves one folder', async () => {
    const phone = await startMain();
    await pressButton('Create');
    await pressButton('Place on home screen');
    await addApps('Mail');
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([{ appIds: createKeys('Mail') }]);
  });

  test('opens the manual instructions when the launcher cannot pin', async () => {
    const phone = await startEditor({ folders });
    phone.homeFolders.pinBehavior = 'unsupported';
    await pressButton('Place on home screen');
    expect(getHeading('Add the widget by hand')).toBeOnTheScreen();
  });
});

describe('a folder that is deleted under its editor', () => {
  async function deleteUnderEditor() {
    const phone = await startEditor({ folders });
    await renameDraft('Office');
    await runAndFlush(() => phone.rootProps.store.actions.deleteFolder('folder-1'));
    return phone;
  }

  test('shows a notice', async () => {
    await deleteUnderEditor();
    expect(screen.getByText(/This folder was deleted/)).toBeOnTheScreen();
  });

  test('is restored from the draft by Save', async () => {
    const phone = await deleteUnderEditor();
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([{ id: 'folder-1', name: 'Office' }]);
  });
});

describe('a folder that is replaced under its editor', () => {
  async function replaceUnderEditor() {
    const phone = await startEditor({ folders });
    await renameDraft('Office');
    const backup = createUserData({ folders: [createFolder({ name: 'Imported' })] });
    await runAndFlush(() => phone.rootProps.store.actions.importBackup(backup, 'replace'));
    return phone;
  }

  test('shows a notice', async () => {
    await replaceUnderEditor();
    expect(screen.getByText(/This folder was changed elsewhere/)).toBeOnTheScreen();
  });

  test('is overwritten with the draft by Save', async () => {
    const phone = await replaceUnderEditor();
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([{ name: 'Office' }]);
  });

  test('replaces the draft on Reload', async () => {
    await replaceUnderEditor();
    await pressButton('Reload');
    expect(getButton('Rename Imported')).toBeOnTheScreen();
  });
});
