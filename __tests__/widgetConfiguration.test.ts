import { createFolder, createKeys } from '@/domain/__tests__/builders';

import { addApps, pressButton, renameDraft } from './helpers/interactions';
import { allowWarnings, runAndFlush, startConfiguration, WIDGET_ID } from './helpers/phone';
import { getButton, getHeading, queryButton, queryHeading } from './helpers/queries';

const folders = [createFolder(), createFolder({ id: 'folder-2', name: 'Travel' })];

const sendBackEvent = (phone, widgetId = WIDGET_ID) =>
  runAndFlush(() => phone.homeFolders.emitEvent('configurationBackPressed', widgetId));

const CANCELLED_DEVICE = { bindings: [], foregroundActivity: { name: 'home' } };
const UNCONFIGURED_DEVICE = { bindings: [{ state: 'unconfigured' }] };

test('choosing a folder binds the widget and closes the screen', async () => {
  const phone = await startConfiguration({ folders });
  await pressButton('Travel');
  expect(phone.getDevice()).toMatchObject({
    bindings: [{ widgetId: WIDGET_ID, folderId: 'folder-2', state: 'bound' }],
    foregroundActivity: { name: 'home' },
  });
});

test('a second choice while the screen closes is ignored', async () => {
  const phone = await startConfiguration({ folders });
  await pressButton('Travel');
  await pressButton('Work');
  expect(phone.getDevice().bindings).toMatchObject([{ folderId: 'folder-2' }]);
});

test('Cancel removes the widget', async () => {
  const phone = await startConfiguration({ folders });
  await pressButton('Cancel');
  expect(phone.getDevice()).toMatchObject(CANCELLED_DEVICE);
});

describe('"New folder"', () => {
  test('binds the widget to the folder that Save creates', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await addApps('Mail');
    await pressButton('Save');
    expect(phone.getDevice()).toMatchObject({
      pushedFolders: [{ appIds: createKeys('Mail') }],
      bindings: [{ folderId: phone.readFolders()[0].id, state: 'bound' }],
    });
  });

  test('has no Place button', async () => {
    await startConfiguration();
    await pressButton('New folder');
    expect(queryButton('Place on home screen')).toBeNull();
  });

  test('creates one folder when Save is retried after a failed push', async () => {
    allowWarnings();
    const phone = await startConfiguration();
    await pressButton('New folder');
    phone.homeFolders.failsPushes = true;
    await pressButton('Save');
    expect(phone.getDevice()).toMatchObject(UNCONFIGURED_DEVICE);

    phone.homeFolders.failsPushes = false;
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([{ id: phone.getDevice().bindings[0].folderId }]);
  });
});

describe('the back event', () => {
  test('in the list cancels', async () => {
    const phone = await startConfiguration({ folders });
    await sendBackEvent(phone);
    expect(phone.getDevice()).toMatchObject(CANCELLED_DEVICE);
  });

  test('of another widget is ignored', async () => {
    const phone = await startConfiguration({ folders });
    await sendBackEvent(phone, WIDGET_ID + 1);
    expect(phone.getDevice()).toMatchObject(UNCONFIGURED_DEVICE);
  });

  test('in an unchanged editor returns to the list', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await sendBackEvent(phone);
    expect(getHeading('Choose a folder')).toBeOnTheScreen();
  });

  test('in a changed editor asks first', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await renameDraft('Office');
    await sendBackEvent(phone);
    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('after Discard cancels', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await renameDraft('Office');
    await sendBackEvent(phone);
    await pressButton('Discard');
    await sendBackEvent(phone);
    expect(phone.getDevice()).toMatchObject(CANCELLED_DEVICE);
  });

  test('in the picker returns to the draft', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await renameDraft('Office');
    await pressButton('Add apps');
    await sendBackEvent(phone);
    expect(getButton('Rename Office')).toBeOnTheScreen();
  });

  test('in a dialog closes only the dialog', async () => {
    const phone = await startConfiguration();
    await pressButton('New folder');
    await pressButton('Rename Folder 1');
    await sendBackEvent(phone);
    expect(queryHeading('Folder name')).toBeNull();
    expect(getButton('Save')).toBeOnTheScreen();
  });

  test('in the storage error screen cancels', async () => {
    const phone = await startConfiguration({ folders: 'damaged' });
    await sendBackEvent(phone);
    expect(phone.getDevice()).toMatchObject(CANCELLED_DEVICE);
  });
});
