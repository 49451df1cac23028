import { screen } from '@testing-library/react-native';

import {
  createFolder,
  createNumberedKeys,
  createStyle,
  createTemplate,
  encodeText,
} from '@/domain/__tests__/builders';
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup';

import { createBackupText, WRITE_FAILURE_MESSAGE } from './helpers/fixtures';
import { importText, pressButton } from './helpers/interactions';
import { allowWarnings, startMain, startSettings } from './helpers/phone';
import { getButton, listLabels } from './helpers/queries';

const folders = [createFolder()];
const templates = [createTemplate()];

describe('export', () => {
  test('shares a file with the date in its name', async () => {
    jest.setSystemTime(new Date(2026, 2, 14, 12));
    const { backupFiles } = await startSettings({ folders });
    await pressButton(/^Export backup/);
    expect(backupFiles.sharedFiles).toMatchObject([{ name: 'foldlet-backup-2026-03-14.json' }]);
  });

  test('shows the path when sharing is unavailable', async () => {
    const { backupFiles } = await startSettings({ folders });
    backupFiles.isSharingAvailable = false;
    await pressButton(/^Export backup/);
    expect(screen.getByText(/cache\/foldlet-backup-/)).toBeOnTheScreen();
  });

  test('offers to save the file when sharing is unavailable', async () => {
    const { backupFiles } = await startSettings({ folders });
    backupFiles.isSharingAvailable = false;
    await pressButton(/^Export backup/);
    await pressButton('Save to…');
    expect(backupFiles.savedFiles).toHaveLength(1);
  });

  test('saves the folders and templates to a chosen location', async () => {
    const { backupFiles } = await startSettings({ folders, templates });
    await pressButton(/^Save backup to/);
    expect(JSON.parse(backupFiles.savedFiles[0].text)).toMatchObject({ folders, templates });
  });

  test('claims no success when the location is not chosen', async () => {
    const { backupFiles } = await startSettings({ folders });
    jest.spyOn(backupFiles, 'saveFile').mockResolvedValue('cancelled');
    await pressButton(/^Save backup to/);
    expect(screen.queryByText('File saved')).toBeNull();
  });

  test.each([
    ['shareFile', /^Export backup/],
    ['saveFile', /^Save backup to/],
  ])('reports a failure of %s', async (methodName, buttonName) => {
    allowWarnings();
    const { backupFiles } = await startSettings({ folders });
    jest.spyOn(backupFiles, methodName).mockRejectedValue(new Error('No space left on device.'));
    await pressButton(buttonName);
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('importing a valid file', () => {
  const backupText = createBackupText({
    folders: ['Travel', 'Games'].map((name) => createFolder({ id: name, name })),
    templates,
    prefs: { theme: 'dark', schemaVersion: 1 },
  });

  async function startImport() {
    const phone = await startSettings({ folders, prefs: { theme: 'light', schemaVersion: 1 } });
    await importText(phone, backupText);
    return phone;
  }

  const readNames = (phone) => phone.readFolders().map((folder) => folder.name);

  test('shows its counts and export date', async () => {
    await startImport();
    expect(screen.getByText(/^2 folders and 1 template Exported .*14.*2026/)).toBeOnTheScreen();
  });

  test('says what Replace deletes and how many widgets it orphans', async () => {
    const phone = await startMain({ folders, templates });
    await pressButton('Place Work on home screen');
    await pressButton('Settings');
    await importText(phone, backupText);
    expect(getButton(/^Replace all/)).toHaveTextContent(
      /Deletes your 1 folder and 1 template first\. 1 widget will need a new folder\./,
    );
  });

  test('writes nothing on Cancel', async () => {
    const phone = await startImport();
    await pressButton('Cancel');
    expect(phone.storage.writeCount).toBe(0);
  });

  test.each([
    [/^Merge,/, ['Work', 'Travel', 'Games']],
    [/^Replace all/, ['Travel', 'Games']],
  ])('with %s leaves the folders %j', async (buttonName, expectedNames) => {
    const phone = await startImport();
    await pressButton(buttonName);
    expect(readNames(phone)).toEqual(expectedNames);
  });

  test.each([
    [/^Merge,/, 'Light'],
    [/^Replace all/, 'Dark'],
  ])('with %s leaves the theme %s', async (buttonName, name) => {
    await startImport();
    await pressButton(buttonName);
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('is offered by the empty Folders list', async () => {
    const phone = await startMain();
    phone.backupFiles.setPickedText(backupText);
    await pressButton('Restore a backup');
    await pressButton(/^Merge,/);
    expect(getButton('Travel')).toBeOnTheScreen();
  });
});

test('a cancelled file picker changes nothing on screen', async () => {
  await startSettings({ folders });
  const buttonLabels = listLabels('button');
  await pressButton(/^Import backup/);
  expect(listLabels('button')).toEqual(buttonLabels);
});

describe('an invalid file', () => {
  const encodeFolder = (fields) =>
    encodeText(createBackupText({ folders: [createFolder(fields)] }));

  test.each([
    [/isn’t JSON/, encodeText(createBackupText().slice(0, -10))],
    [/isn’t UTF-8/, new Uint8Array([0xff, 0xfe, 0x7b, 0x00])],
    [/another app’s file/, encodeText('{"format":"notes"}')],
    [/newer version/, encodeText('{"format":"folder-backup","version":2}')],
    [
      /“Work” has an invalid background color/,
      encodeFolder({ styleJson: createStyle({ bgColor: 'red' }) }),
    ],
    [/“Work” has more than 200 apps/, encodeFolder({ appIds: createNumberedKeys(201) })],
  ])('is refused with the cause %s', async (expectedCause, bytes) => {
    const phone = await startSettings({ folders });
    phone.backupFiles.setPickedBytes(bytes);
    await pressButton(/^Import backup/);
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(phone.storage.writeCount).toBe(0);
  });

  test('above the size limit is refused without being read', async () => {
    const { backupFiles } = await startSettings();
    const readBytes = jest.fn();
    backupFiles.pickedFile = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes };
    await pressButton(/^Import backup/);
    expect(screen.getByText(/too large/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('above the size limit is refused when its provider reports no size', async () => {
    const { backupFiles } = await startSettings();
    const readBytes = async () => new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1);
    backupFiles.pickedFile = { byteCount: null, readBytes };
    await pressButton(/^Import backup/);
    expect(screen.getByText(/too large/)).toBeOnTheScreen();
  });

  test('that cannot be read is reported', async () => {
    allowWarnings();
    const { backupFiles } = await startSettings();
    backupFiles.pickedFile = { byteCount: 1, readBytes: () => Promise.reject(new Error('EIO')) };
    await pressButton(/^Import backup/);
    expect(screen.getByText(/^Couldn’t read that file/)).toBeOnTheScreen();
  });
});

test('an import above the storage limit says what to do', async () => {
  allowWarnings();
  const appIds = createNumberedKeys(200);
  const largeFolders = Array.from({ length: 200 }, (_, index) =>
    createFolder({ id: `${index}`, appIds }),
  );
  const phone = await startSettings();
  await importText(phone, createBackupText({ folders: largeFolders }));
  await pressButton(/^Merge,/);
  expect(screen.getByText(/no room for this many folders/)).toBeOnTheScreen();
});
