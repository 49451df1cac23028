import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, Image } from 'react-native';

import { ShapeFill } from '@/components/widget/ShapeFill';
import { PLACEHOLDER_ICON_COLOR } from '@/constants/theme';
import {
  createApps,
  createFolder,
  createKeys,
  createNumberedKeys,
  createStyle,
  createTemplate,
} from '@/domain/__tests__/builders';

import { createSampleApp } from '../dev/samples/createSampleApp';
import { createBackupText, createNumberedApps } from './helpers/fixtures';
import { importText, pressButton, renameDraft, runRowAction } from './helpers/interactions';
import {
  createPhone,
  renderMain,
  renderOpenFolder,
  runAndFlush,
  startConfiguration,
  startEditor,
  startMain,
  startOpenFolder,
  startSettings,
  startTemplates,
} from './helpers/phone';
import { getButton, listDraftRows, listIconLabels } from './helpers/queries';

const LABELS = ['Mail', 'Docs', 'Maps'];
const folders = [createFolder({ appIds: createKeys(...LABELS) })];

const setApps = (phone, apps) => runAndFlush(() => phone.homeFolders.setApps(apps));

describe('an app whose launcher activity was renamed', () => {
  const appIds = [...createKeys('Mail'), 'com.social/.IconA', ...createKeys('Docs')];
  const options = {
    apps: [...createApps('Mail', 'Docs'), createSampleApp('Social', { key: 'com.social/.IconB' })],
    folders: [createFolder({ appIds })],
    templates: [createTemplate({ kind: 'full', appIds })],
  };

  test('keeps its index in the editor', async () => {
    await startEditor(options);
    expect(listDraftRows()).toEqual(['Mail', 'Social', 'Docs']);
  });

  test('keeps its index in a full template', async () => {
    await startTemplates(options);
    await pressButton('Night');
    await pressButton('New folder from template');
    expect(listDraftRows()).toEqual(['Mail', 'Social', 'Docs']);
  });

  test('shows as chosen in the picker', async () => {
    await startEditor(options);
    await pressButton('Add apps');
    expect(screen.getByRole('checkbox', { name: /^Social/ })).toBeChecked();
  });

  test('launches by its new key', async () => {
    const phone = await startOpenFolder(options);
    await pressButton('Social');
    expect(phone.getDevice().launchedKeys).toEqual(['com.social/.IconB']);
  });
});

test('two activities of a package stay separate when one disappears', async () => {
  const apps = ['Phone', 'Contacts'].map((label) =>
    createSampleApp(label, { key: `com.dialer/.${label}` }),
  );
  const phone = await startEditor({
    apps,
    folders: [createFolder({ appIds: apps.map(({ key }) => key) })],
  });
  await setApps(phone, apps.slice(1));
  expect(listDraftRows()).toEqual(['Phone, Not installed', 'Contacts']);
});

describe('an uninstalled app', () => {
  const apps = createApps('Mail', 'Maps');

  test('is hidden in the open folder', async () => {
    const phone = await startOpenFolder({ folders });
    await setApps(phone, apps);
    expect(listIconLabels()).toEqual(['Mail', 'Maps']);
  });

  test('shows its last known label in the editor', async () => {
    const phone = await startEditor({ folders });
    await setApps(phone, apps);
    expect(listDraftRows()).toEqual(['Mail', 'Docs, Not installed', 'Maps']);
  });

  test('shows its package name when it was never listed', async () => {
    await startEditor({ folders, apps });
    expect(listDraftRows()).toEqual(['Mail', 'com.example.docs, Not installed', 'Maps']);
  });

  test('can be removed', async () => {
    await startEditor({ folders, apps });
    await runRowAction(/Not installed$/, 'Remove');
    expect(listDraftRows()).toEqual(['Mail', 'Maps']);
  });

  test('returns at its index although the folder was saved meanwhile', async () => {
    const phone = await startEditor({ folders, apps });
    await renameDraft('Office');
    await pressButton('Save');
    await setApps(phone, createApps(...LABELS));
    expect(listIconLabels()).toEqual(LABELS);
  });
});

test.each([
  ['partial', createApps('Maps')],
  ['empty', []],
])('a save while the app list is %s loses no key', async (_, apps) => {
  const phone = await startEditor({ folders, apps });
  await renameDraft('Office');
  await pressButton('Save');
  expect(phone.readFolders()).toMatchObject([{ name: 'Office', appIds: createKeys(...LABELS) }]);
});

test('apps of a restored backup appear at their indexes when they are installed later', async () => {
  const apps = createNumberedApps(20);
  const phone = await startSettings({ apps: apps.filter((_, index) => index % 4 === 0) });
  await importText(
    phone,
    createBackupText({ folders: [createFolder({ appIds: createNumberedKeys(20) })] }),
  );
  await pressButton(/^Replace all/);
  await renderOpenFolder(phone);
  await setApps(phone, apps);
  expect(listIconLabels()).toEqual(apps.map((app) => app.label));
});

test('the app list is queried again when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const phone = await startOpenFolder({ folders, apps: createApps('Maps') });
  phone.homeFolders.device.setState({ apps: createApps(...LABELS) });
  await runAndFlush(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(listIconLabels()).toEqual(LABELS);
});

describe('an empty app list is explained in', () => {
  test.each([
    ['the Folders list', startMain],
    ['the Templates list', startTemplates],
    ['the editor', startEditor],
    ['the open folder', startOpenFolder],
    ['the configuration screen', startConfiguration],
    ['the suggestions', (options) => renderMain(createPhone(options), '/suggestions')],
  ])('%s', async (_, startScreen) => {
    await startScreen({ apps: [], folders, templates: [createTemplate()] });
    expect(screen.getByText(/^Foldlet can’t see your apps/)).toBeOnTheScreen();
  });
});

describe('an icon that fails to load', () => {
  async function failIconLoad() {
    const styleJson = createStyle({ iconShape: 'system' });
    const phone = await startOpenFolder({ folders: [createFolder({ styleJson })] });
    await runAndFlush(() => fireEvent(getButton('Mail').findByType(Image), 'error'));
    return phone;
  }

  test('is replaced by a neutral placeholder', async () => {
    await failIconLoad();
    expect(getButton('Mail').findByType(ShapeFill.type).props.color).toBe(PLACEHOLDER_ICON_COLOR);
  });

  test('is loaded again after the update', async () => {
    const phone = await failIconLoad();
    const updatedApp = createSampleApp('Mail', { color: '#D93025' });
    await setApps(phone, [updatedApp]);
    expect(getButton('Mail').findByType(Image).props.source.uri).toBe(updatedApp.systemIconUri);
  });
});
