import { screen } from '@testing-library/react-native';

import {
  createApps,
  createFolder,
  createKeys,
  createNumberedKeys,
} from '@/domain/__tests__/builders';

import { createSampleApp } from '../dev/samples/createSampleApp';
import { CATEGORIZED_APPS, createNumberedApps } from './helpers/fixtures';
import { addApps, enterText, pressByRole, pressButton } from './helpers/interactions';
import { APP_LABELS, runAndFlush, startEditor } from './helpers/phone';
import { getButton, getHeading, listDraftRows, listLabels } from './helpers/queries';

async function startPicker({ apps, appIds = [], otherFolders = [] } = {}) {
  const phone = await startEditor({ apps, folders: [createFolder({ appIds }), ...otherFolders] });
  await pressButton('Add apps');
  return phone;
}

const listRows = () => listLabels('checkbox');

test('lists apps alphabetically, ignoring case and leading spaces, with numbers by value', async () => {
  await startPicker({ apps: createApps('Radio 10', ' Notes', 'bank', 'Radio 2', 'Chat') });
  expect(listRows()).toEqual(['bank', 'Chat', ' Notes', 'Radio 2', 'Radio 10']);
});

test('shows the package name of apps with the same label', async () => {
  const apps = ['com.first/.Main', 'com.second/.Main'].map((key) =>
    createSampleApp('Mail', { key }),
  );
  await startPicker({ apps });
  expect(listRows()).toEqual(['Mail, com.first', 'Mail, com.second']);
});

describe('search', () => {
  test('ignores case and accents', async () => {
    await startPicker({ apps: createApps('Météo', 'Mail') });
    await enterText('Search apps', 'ETE');
    expect(listRows()).toEqual(['Météo']);
  });

  test('without matches leads back to all apps', async () => {
    await startPicker();
    await enterText('Search apps', '.*');
    await pressButton('Show all apps');
    expect(listRows()).toHaveLength(APP_LABELS.length);
  });

  test('keeps the selection of hidden rows', async () => {
    await startPicker();
    await pressByRole('checkbox', 'Bank');
    await enterText('Search apps', 'radio');
    await pressButton(/^Done/);
    expect(listDraftRows()).toEqual(['Bank']);
  });
});

describe('selection', () => {
  test('is appended to the folder by Done', async () => {
    await startEditor({ folders: [createFolder()] });
    await addApps('Radio', 'Bank');
    expect(listDraftRows()).toEqual(['Mail', 'Docs', 'Radio', 'Bank']);
  });

  test('is discarded by Cancel', async () => {
    await startPicker({ appIds: createKeys('Mail') });
    await pressByRole('checkbox', 'Bank');
    await pressButton('Cancel');
    expect(listDraftRows()).toEqual(['Mail']);
  });

  test('is counted on Done', async () => {
    await startPicker();
    for (const label of ['Bank', 'Chat', 'Docs', 'Chat']) await pressByRole('checkbox', label);
    expect(getButton('Done · 2')).toBeOnTheScreen();
  });

  test('cannot add an app that the folder has', async () => {
    await startPicker({ appIds: createKeys('Mail') });
    const name = 'Mail, Already in this folder';
    expect(screen.getByRole('checkbox', { name, checked: true })).toBeDisabled();
  });
});

describe('the limit of 200 apps', () => {
  test('refuses the 201st app', async () => {
    const apps = [...createNumberedApps(199), ...createApps('Agenda', 'Alarm')];
    await startPicker({ apps, appIds: createNumberedKeys(199) });
    await pressByRole('checkbox', 'Agenda');
    await pressByRole('checkbox', 'Alarm');
    expect(screen.getByRole('checkbox', { name: 'Alarm' })).not.toBeChecked();
    expect(screen.getByText('A folder holds up to 200 apps')).toBeOnTheScreen();
  });

  test('caps "Select all"', async () => {
    await startPicker({ apps: createNumberedApps(250) });
    await pressButton('Select all');
    expect(getButton('Done · 200')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  const apps = CATEGORIZED_APPS;

  test('exist for the categories that installed apps have', async () => {
    await startPicker({ apps });
    expect(listLabels('radio')).toEqual(['All', 'In no folder', 'Social', 'Productivity']);
  });

  test('a category shows only its apps', async () => {
    await startPicker({ apps });
    await pressByRole('radio', 'Social');
    expect(listRows()).toEqual(['Chat', 'Forum']);
  });

  test('"In no folder" leaves out the apps of this and other folders', async () => {
    const otherFolders = [createFolder({ id: 'folder-2' })];
    await startPicker({ apps, appIds: createKeys('Chat'), otherFolders });
    await pressByRole('radio', 'In no folder');
    expect(listRows()).toEqual(['Bank', 'Forum', 'Notes']);
  });

  test('"Select all" selects only the rows shown', async () => {
    await startPicker({ apps });
    await pressByRole('radio', 'Social');
    await pressButton('Select all');
    await pressButton(/^Done/);
    expect(listDraftRows()).toEqual(['Chat', 'Forum']);
  });

  test('"Deselect all" deselects only the rows shown', async () => {
    await startPicker({ apps });
    await pressButton('Select all');
    await pressByRole('radio', 'Social');
    await pressButton('Deselect all');
    expect(getButton('Done · 4')).toBeOnTheScreen();
  });
});

describe('an empty app list', () => {
  test('shows the explanation', async () => {
    const { homeFolders } = await startPicker();
    await runAndFlush(() => homeFolders.setApps([]));
    expect(getHeading('Foldlet can’t see your apps')).toBeOnTheScreen();
  });

  test('leads to the system settings', async () => {
    const { homeFolders, rootProps } = await startPicker();
    const openAppSettings = jest.spyOn(rootProps.services, 'openAppSettings').mockResolvedValue();
    await runAndFlush(() => homeFolders.setApps([]));
    await pressButton('Open settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('is queried again by "Retry"', async () => {
    const { homeFolders } = await startPicker();
    await runAndFlush(() => homeFolders.setApps([]));
    homeFolders.device.setState({ apps: createApps('Mail') });
    await pressButton('Retry');
    expect(listRows()).toEqual(['Mail']);
  });
});
