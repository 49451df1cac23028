import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  createApps,
  createFolder,
  createKeys,
  createStyle,
  createUserData,
} from '@/domain/__tests__/builders';

import { enterText, pressButton } from './helpers/interactions';
import { allowWarnings, runAndFlush, setWindow, startOpenFolder } from './helpers/phone';
import { findIcons, getButton, getHeading, listIconLabels } from './helpers/queries';

const folders = [createFolder()];
const createStyledFolders = (styleFields) => [
  createFolder({ styleJson: createStyle(styleFields) }),
];
const getActivityName = (phone) => phone.getDevice().foregroundActivity.name;

test('shows labels although the widget hides them', async () => {
  await startOpenFolder({ folders: createStyledFolders({ showLabels: false }) });
  expect(screen.getByText('Mail')).toBeOnTheScreen();
});

test('uses the icon shape of the folder', async () => {
  await startOpenFolder({ folders: createStyledFolders({ iconShape: 'circle' }) });
  expect(findIcons(getButton('Mail'))[0].props.shape).toBe('circle');
});

test.each([
  [1, 412, 1, 3],
  [4, 412, 1, 4],
  [9, 412, 1, 4],
  [9, 320, 1, 3],
  [9, 412, 2, 3],
  [9, 915, 1, 7],
])(
  'shows %i columns, %i dp wide at font scale %i, as %i',
  async (columns, width, fontScale, expectedCount) => {
    setWindow({ width, fontScale });
    await startOpenFolder({ folders: createStyledFolders({ columns }) });
    expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(expectedCount);
  },
);

describe('a launch', () => {
  test('closes the view', async () => {
    const phone = await startOpenFolder({ folders });
    await pressButton('Docs');
    expect(getActivityName(phone)).toBe('home');
  });

  test('that fails shows a toast and keeps the view open', async () => {
    allowWarnings();
    const phone = await startOpenFolder({ folders });
    phone.homeFolders.failsLaunches = true;
    await pressButton('Docs');
    expect(screen.getByText('Couldn’t open Docs')).toBeOnTheScreen();
    expect(getActivityName(phone)).toBe('openFolder');
  });
});

test.each(['Close', 'Dismiss'])('the %s button closes the view', async (name) => {
  const phone = await startOpenFolder({ folders });
  await pressButton(name);
  expect(getActivityName(phone)).toBe('home');
});

test('the pencil opens the editor of the folder', async () => {
  const phone = await startOpenFolder({ folders });
  await pressButton('Edit folder');
  expect(phone.getDevice().foregroundActivity).toEqual({
    name: 'main',
    editorFolderId: 'folder-1',
  });
});

describe('search', () => {
  const labels = ['Gmail', 'Work Mail', 'Mailbox', 'Docs', 'Mail'];
  const options = {
    apps: createApps(...labels),
    folders: [createFolder({ appIds: createKeys(...labels) })],
  };
  const getSearchField = () => screen.getByLabelText('Search this folder');
  const pressGoKey = () => runAndFlush(() => fireEvent(getSearchField(), 'submitEditing'));

  test('is absent when it is switched off', async () => {
    await startOpenFolder({ folders: createStyledFolders({ searchEnabled: false }) });
    expect(screen.queryByLabelText('Search this folder')).toBeNull();
  });

  test('does not raise the keyboard unasked', async () => {
    await startOpenFolder(options);
    expect(getSearchField().props.autoFocus).toBeFalsy();
  });

  test('ranks label prefixes, then word prefixes, then the rest', async () => {
    await startOpenFolder(options);
    await enterText('Search this folder', 'mail');
    expect(listIconLabels()).toEqual(['Mailbox', 'Mail', 'Work Mail', 'Gmail']);
  });

  test('says when no app of this folder matches', async () => {
    await startOpenFolder({ folders });
    await enterText('Search this folder', 'radio');
    expect(screen.getByText('No apps here match “radio”.')).toBeOnTheScreen();
  });

  test.each([
    ['mail', ['Mailbox']],
    ['radio', []],
    ['', []],
  ])('for "%s" launches %j on the Go key', async (query, expectedLabels) => {
    const phone = await startOpenFolder(options);
    await enterText('Search this folder', query);
    await pressGoKey();
    expect(phone.getDevice().launchedKeys).toEqual(createKeys(...expectedLabels));
  });
});

test('a folder without apps leads to its editor', async () => {
  const phone = await startOpenFolder({ folders: [createFolder({ appIds: [] })] });
  await pressButton('Add apps');
  expect(phone.getDevice().foregroundActivity.editorFolderId).toBe('folder-1');
});

test('a folder that is deleted while it is open says so', async () => {
  const phone = await startOpenFolder({ folders });
  await runAndFlush(() => phone.rootProps.store.actions.deleteFolder('folder-1'));
  expect(getHeading('Folder deleted')).toBeOnTheScreen();
});

test('a folder that is replaced while it is open shows its new apps', async () => {
  const phone = await startOpenFolder({ folders });
  const backup = createUserData({ folders: [createFolder({ appIds: createKeys('Bank') })] });
  await runAndFlush(() => phone.rootProps.store.actions.importBackup(backup, 'replace'));
  expect(listIconLabels()).toEqual(['Bank']);
});
