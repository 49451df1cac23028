import { screen } from '@testing-library/react-native';

import { createApps, createFolder, createKeys } from '@/domain/__tests__/builders';

import { CATEGORIZED_APPS } from './helpers/fixtures';
import { pressByRole, pressButton } from './helpers/interactions';
import { startMain } from './helpers/phone';
import { getHeading, listLabels } from './helpers/queries';

async function startSuggestions(apps = CATEGORIZED_APPS) {
  const phone = await startMain({ apps });
  await pressButton('Suggest folders');
  return phone;
}

test('previews one folder for each category, and writes nothing unasked', async () => {
  const phone = await startSuggestions();
  expect(listLabels('checkbox')).toEqual(['Social', 'Productivity']);
  expect(phone.storage.writeCount).toBe(0);
});

test('creates the folders in one write', async () => {
  const phone = await startSuggestions();
  await pressButton('Create 2 folders');
  expect(phone.readFolders()).toMatchObject([
    { name: 'Social', appIds: createKeys('Chat', 'Forum') },
    { name: 'Productivity', appIds: createKeys('Docs', 'Mail', 'Notes') },
  ]);
  expect(phone.storage.writeCount).toBe(1);
});

test('leaves out an unchecked folder', async () => {
  const phone = await startSuggestions();
  await pressByRole('checkbox', 'Social');
  await pressButton('Create 1 folder');
  expect(phone.readFolders()).toMatchObject([{ name: 'Productivity' }]);
});

test('from the Create sheet, skips apps that are in a folder', async () => {
  await startMain({ apps: CATEGORIZED_APPS, folders: [createFolder()] });
  await pressButton('Create');
  await pressButton(/^Suggest folders/);
  expect(listLabels('checkbox')).toEqual(['Social']);
});

test('reaches a pin request with three presses from the first launch', async () => {
  const phone = await startSuggestions();
  await pressButton('Create 2 folders');
  await pressButton('Place Social on home screen');
  expect(phone.homeFolders.pinRequests).toHaveLength(1);
});

describe('without categories', () => {
  test('says that there is nothing to suggest', async () => {
    await startSuggestions(createApps('Bank', 'Clock'));
    expect(getHeading('Nothing to suggest')).toBeOnTheScreen();
  });

  test('leads to the picker, filtered to "In no folder"', async () => {
    await startSuggestions(createApps('Bank', 'Clock'));
    await pressButton('Pick from “In no folder”');
    expect(screen.getByRole('radio', { name: 'In no folder' })).toBeChecked();
  });

  test('returns to the suggestions when the picker and its editor are closed', async () => {
    await startSuggestions(createApps('Bank', 'Clock'));
    await pressButton('Pick from “In no folder”');
    await pressButton('Cancel');
    await pressButton('Back');
    expect(getHeading('Nothing to suggest')).toBeOnTheScreen();
  });

  test('creates a folder of the apps picked there', async () => {
    const phone = await startSuggestions(createApps('Bank', 'Clock'));
    await pressButton('Pick from “In no folder”');
    await pressByRole('checkbox', 'Clock');
    await pressButton(/^Done/);
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([{ appIds: createKeys('Clock') }]);
  });
});
