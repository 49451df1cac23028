import { screen } from '@testing-library/react-native';

import { createFolder } from '@/domain/__tests__/builders';

import { createBackupText } from './helpers/fixtures';
import { pressButton } from './helpers/interactions';
import {
  createPhone,
  renderMain,
  startConfiguration,
  startMain,
  startOpenFolder,
} from './helpers/phone';
import { getButton, getHeading, queryButton } from './helpers/queries';

const folders = [createFolder()];
const DAMAGED_DATA = { folders: 'damaged' };

function startWithFailingReads() {
  const phone = createPhone({ folders });
  phone.storage.failsReads = true;
  return renderMain(phone);
}

test.each([
  ['Couldn’t open your folders', startWithFailingReads],
  ['Your saved folders are damaged', () => startMain(DAMAGED_DATA)],
  ['Update Foldlet', () => startMain({ folders, schemaVersion: 2 })],
])('"%s" is shown with nothing written or pushed', async (title, startRoot) => {
  const phone = await startRoot();
  expect(getHeading(title)).toBeOnTheScreen();
  expect(phone.storage.writeCount).toBe(0);
  expect(phone.homeFolders.pushCount).toBe(0);
});

test.each([
  ['open folder', startOpenFolder],
  ['configuration', startConfiguration],
])('the %s root explains damaged data too', async (_, startRoot) => {
  await startRoot(DAMAGED_DATA);
  expect(getHeading('Your saved folders are damaged')).toBeOnTheScreen();
});

describe('Retry', () => {
  test('shows the folders once storage responds', async () => {
    const phone = await startWithFailingReads();
    phone.storage.failsReads = false;
    await pressButton('Retry');
    expect(getButton('Work')).toBeOnTheScreen();
  });

  test('pushes the folders once storage responds', async () => {
    const phone = await startWithFailingReads();
    phone.storage.failsReads = false;
    await pressButton('Retry');
    expect(phone.getDevice().pushedFolders).toMatchObject([{ id: 'folder-1' }]);
  });

  test('says when it fails again', async () => {
    await startWithFailingReads();
    await pressButton('Retry');
    expect(screen.getByText('Still can’t open your folders')).toBeOnTheScreen();
  });
});

describe('"Export raw data"', () => {
  test('saves the stored values', async () => {
    const { backupFiles } = await startMain(DAMAGED_DATA);
    await pressButton('Export raw data');
    expect(JSON.parse(backupFiles.lastExportedText)).toMatchObject({ folders: '"damaged"' });
  });

  test('is absent when nothing could be read', async () => {
    await startWithFailingReads();
    expect(queryButton('Export raw data')).toBeNull();
  });
});

describe('"Replace from a backup"', () => {
  beforeEach(async () => {
    const phone = await startMain(DAMAGED_DATA);
    phone.backupFiles.setPickedText(createBackupText({ folders }));
    await pressButton('Replace from a backup');
  });

  test('does not offer Merge', () => {
    expect(queryButton(/^Merge,/)).toBeNull();
  });

  test('leads to the restored folders', async () => {
    await pressButton(/^Replace all/);
    expect(getButton('Work')).toBeOnTheScreen();
  });
});
