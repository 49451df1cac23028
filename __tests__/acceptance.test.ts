import { screen } from '@testing-library/react-native';

import { createFolder, createKeys, createStyle, createTemplate } from '@/domain/__tests__/builders';

import {
  addApps,
  dragRow,
  enterText,
  importText,
  longPressButton,
  moveSlider,
  pressByRole,
  pressBottomTab,
  pressButton,
  saveAsTemplate,
} from './helpers/interactions';
import {
  APP_LABELS,
  renderOpenFolder,
  startEditor,
  startMain,
  startOpenFolder,
  startSettings,
} from './helpers/phone';
import {
  getButton,
  getHeading,
  getPreview,
  listDraftRows,
  listIconLabels,
  queryButton,
  queryPreviewText,
} from './helpers/queries';

describe('a fresh install', () => {
  test('shows the empty Folders list', async () => {
    await startMain();
    expect(getHeading('No folders yet')).toBeOnTheScreen();
    expect(getButton('Create')).toBeEnabled();
  });

  test('shows the empty Templates list', async () => {
    await startMain();
    await pressBottomTab('Templates');
    expect(
      screen.getByText("Save a folder's look as a template from the editor."),
    ).toBeOnTheScreen();
  });
});

describe('a new folder of five apps, with the fifth dragged to the top', () => {
  beforeEach(async () => {
    await startMain();
    await pressButton('Create');
    await addApps('Bank', 'Chat', 'Docs', 'Mail', 'Maps');
    await dragRow(4, 0);
    await pressButton('Save');
  });

  test('has a card that counts five apps', () => {
    expect(screen.getByText('5 apps')).toBeOnTheScreen();
  });

  test('reopens in the new order', async () => {
    await pressButton('Folder 1');
    expect(listDraftRows()).toEqual(['Maps', 'Bank', 'Chat', 'Docs', 'Mail']);
  });
});

test.each([
  ['10', '9'],
  ['0', '1'],
])('typing %s columns clamps to %s', async (typedText, expectedText) => {
  await startEditor({ folders: [createFolder()] });
  await pressByRole('tab', 'Layout');
  await enterText('Columns', typedText);
  expect(screen.getByLabelText('Columns')).toHaveDisplayValue(expectedText);
});

test('saving a new background pushes it to the bound widget', async () => {
  const phone = await startMain({
    folders: [createFolder({ styleJson: createStyle({ cornerDp: 0 }) })],
  });
  await pressButton('Place Work on home screen');
  await pressButton('Work');
  await pressByRole('tab', 'Look');
  await enterText('Hex color', '#204060');
  await moveSlider('Transparency', 50);
  await moveSlider('Corner radius', 24);
  await pressButton('Save');
  expect(phone.getDevice()).toMatchObject({
    bindings: [{ folderId: 'folder-1', state: 'bound' }],
    pushedFolders: [{ id: 'folder-1', style: { bgColor: '#204060', bgAlpha: 50, cornerDp: 24 } }],
  });
});

describe('a 2×2 folder of seven apps', () => {
  // Below 40 dp the overflow tile has no miniatures, so every icon is a cell.
  const styleJson = createStyle({ columns: 2, rows: 2, iconSizeDp: 32 });
  const folders = [createFolder({ appIds: createKeys(...APP_LABELS), styleJson })];

  test('is drawn as three icons and a "+4" tile', async () => {
    await startEditor({ folders });
    expect(listIconLabels(getPreview())).toEqual(['Mail', 'Docs', 'Maps']);
    expect(queryPreviewText('+4')).toBeOnTheScreen();
  });

  test('opens with all seven apps', async () => {
    await startOpenFolder({ folders });
    expect(listIconLabels()).toEqual(APP_LABELS);
  });
});

describe('a search in the open folder', () => {
  const folders = [createFolder({ appIds: createKeys(...APP_LABELS) })];

  test('leaves only the matching apps', async () => {
    await startOpenFolder({ folders });
    await enterText('Search this folder', 'ma');
    expect(listIconLabels()).toEqual(['Mail', 'Maps']);
  });

  test('launches the match that is pressed', async () => {
    const phone = await startOpenFolder({ folders });
    await enterText('Search this folder', 'ma');
    await pressButton('Maps');
    expect(phone.getDevice().launchedKeys).toEqual(createKeys('Maps'));
  });
});

test('a folder switched to full screen opens without a window or a backdrop', async () => {
  const phone = await startEditor({ folders: [createFolder()] });
  await pressByRole('tab', 'Look');
  await pressByRole('radio', 'Full screen');
  await pressButton('Save');
  await renderOpenFolder(phone);
  expect(screen.getByTestId('fullscreen-folder')).toHaveStyle({ flex: 1 });
  expect(queryButton('Dismiss')).toBeNull();
});

const styledFolder = createFolder({
  appIds: createKeys('Maps', 'Bank', 'Mail'),
  styleJson: createStyle({ columns: 5, iconShape: 'circle', bgColor: '#204060' }),
});
const { appIds, styleJson } = styledFolder;

test('a folder made from a full template has the same style, apps and order', async () => {
  const phone = await startEditor({ folders: [styledFolder] });
  await saveAsTemplate('Full');
  await pressButton('Back');
  await pressBottomTab('Templates');
  await pressButton('Work');
  await pressButton('New folder from template');
  await pressButton('Save');
  expect(phone.readFolders()).toMatchObject([styledFolder, { appIds, styleJson }]);
});

test('a duplicate has the same content, the name "<name> copy" and no widget', async () => {
  const phone = await startMain({ folders: [styledFolder] });
  await pressButton('Place Work on home screen');
  await longPressButton('Work');
  await pressButton('Duplicate');
  expect(phone.readFolders()[1]).toMatchObject({ name: 'Work copy', appIds, styleJson });
  expect(getButton('Place Work copy on home screen')).toBeOnTheScreen();
});

test('export, deleting everything and Replace restores the folders and the template', async () => {
  const folders = [styledFolder, createFolder({ id: 'folder-2', name: 'Travel' })];
  const templates = [createTemplate()];
  const phone = await startSettings({ folders, templates });
  await pressButton(/^Export backup/);
  await pressButton('Back');
  for (const [tabName, cardName] of [
    ['Folders', 'Work'],
    ['Folders', 'Travel'],
    ['Templates', 'Night'],
  ]) {
    await pressBottomTab(tabName);
    await longPressButton(cardName);
    await pressButton('Delete');
    await pressButton('Delete');
  }
  expect([...phone.readFolders(), ...phone.readTemplates()]).toEqual([]);

  await pressButton('Settings');
  await importText(phone, phone.backupFiles.lastExportedText);
  await pressButton(/^Replace all/);
  expect(phone.readFolders()).toEqual(folders);
  expect(phone.readTemplates()).toEqual(templates);
});

test('importing a text file shows an error and writes nothing', async () => {
  const phone = await startSettings({ folders: [createFolder()] });
  await importText(phone, 'Milk, eggs, bread');
  expect(getHeading("This file isn't a valid backup")).toBeOnTheScreen();
  expect(phone.storage.writeCount).toBe(0);
});

test('deleting a folder orphans its widget', async () => {
  const phone = await startMain({ folders: [createFolder()] });
  await pressButton('Place Work on home screen');
  await longPressButton('Work');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(phone.getDevice().bindings).toMatchObject([{ folderId: null, state: 'orphaned' }]);
});
