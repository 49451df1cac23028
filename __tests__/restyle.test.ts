import { screen } from '@testing-library/react-native';

import { createFolder, createKeys, createStyle, createTemplate } from '@/domain/__tests__/builders';

import { WRITE_FAILURE_MESSAGE } from './helpers/fixtures';
import { pressByRole, pressButton } from './helpers/interactions';
import { allowWarnings, startTemplates } from './helpers/phone';
import { getButton, getHeading } from './helpers/queries';

const folders = ['Work', 'Travel', 'Games'].map((name) => createFolder({ id: name, name }));
const style = createStyle({ bgColor: '#101010', columns: 5, rows: 2, cornerDp: 0 });
const templates = [createTemplate({ kind: 'full', appIds: createKeys('Bank'), style })];

async function startRestyle(options = {}) {
  const phone = await startTemplates({ folders, templates, ...options });
  await pressButton('Night');
  await pressButton('Apply look to folders…');
  return phone;
}

const readStyles = (phone) => phone.readFolders().map((folder) => folder.styleJson);

test('restyles the chosen folders in one write', async () => {
  const phone = await startRestyle();
  await pressByRole('checkbox', 'Work');
  await pressByRole('checkbox', 'Games');
  await pressButton('Apply to 2 folders');
  expect(readStyles(phone)).toEqual([style, createStyle(), style]);
  expect(phone.storage.writeCount).toBe(1);
});

test('leaves the apps alone, with a full template too', async () => {
  const phone = await startRestyle();
  await pressButton('Select all');
  await pressButton('Apply to 3 folders');
  expect(phone.readFolders()).toMatchObject(folders.map(({ appIds }) => ({ appIds })));
});

test.each([
  ['Keep each folder’s color', { bgColor: '#312A5C' }],
  ['Keep each folder’s grid', { columns: 3, rows: 3 }],
])('"%s" keeps %j', async (name, keptFields) => {
  const phone = await startRestyle();
  await pressByRole('switch', name);
  await pressByRole('checkbox', 'Work');
  await pressButton('Apply to 1 folder');
  expect(readStyles(phone)[0]).toEqual({ ...style, ...keptFields });
});

test('Undo restores the previous styles', async () => {
  const phone = await startRestyle();
  await pressButton('Select all');
  await pressButton('Apply to 3 folders');
  await pressButton('Undo');
  expect(readStyles(phone)).toEqual(folders.map((folder) => folder.styleJson));
});

test('Undo reports a failed write', async () => {
  allowWarnings();
  const phone = await startRestyle();
  await pressButton('Select all');
  await pressButton('Apply to 3 folders');
  phone.storage.failsWrites = true;
  await pressButton('Undo');
  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('opens for an imported template whose id contains a percent escape', async () => {
  await startRestyle({ templates: [createTemplate({ id: 'a%20b' })] });
  expect(getHeading('Apply look')).toBeOnTheScreen();
});

test('Apply is disabled without a selection', async () => {
  await startRestyle();
  expect(getButton('Apply')).toBeDisabled();
});

test('says when there are no folders', async () => {
  await startRestyle({ folders: [] });
  expect(getHeading('No folders to restyle')).toBeOnTheScreen();
});
