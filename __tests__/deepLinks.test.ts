import { createFolder, createKeys } from '@/domain/__tests__/builders';

import { addApps, pressButton, pressSystemBack, renameDraft } from './helpers/interactions';
import { createPhone, renderMain, runAndFlush, startMain } from './helpers/phone';
import { getButton, getHeading, queryHeading } from './helpers/queries';

const folders = [createFolder(), createFolder({ id: 'folder-2', name: 'Travel' })];

const createEditorPath = (folderId) => `/folder/${encodeURIComponent(folderId)}`;

/** The link that the widget and the open folder send. */
const createEditorUrl = (folderId) => `foldlet:/${createEditorPath(folderId)}`;

const urlListeners = new Set();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) };
    });
});

const sendUrl = (url) => runAndFlush(() => urlListeners.forEach((listener) => listener({ url })));

test.each(['folder-1', 'a/b?c#d', 'a%20b'])(
  'a link starts the app at the editor of "%s"',
  async (id) => {
    await renderMain(createPhone({ folders: [createFolder({ id })] }), createEditorPath(id));
    expect(getButton('Rename Work')).toBeOnTheScreen();
  },
);

describe('a link with an unknown id', () => {
  test('shows the not-found state and writes nothing', async () => {
    const phone = await renderMain(createPhone({ folders }), '/folder/unknown');
    expect(getHeading('Folder not found')).toBeOnTheScreen();
    expect(phone.storage.writeCount).toBe(0);
  });

  test.each([
    ['starts the app', (id) => renderMain(createPhone({ folders }), createEditorPath(id))],
    [
      'reaches the running app',
      (id) => startMain({ folders }).then(() => sendUrl(createEditorUrl(id))),
    ],
  ])('that %s leads back to the Folders list', async (_, openLink) => {
    await openLink('unknown');
    await pressButton('Go back');
    expect(getHeading('Folders')).toBeOnTheScreen();
  });
});

test('a link to an unknown page leads back to the Folders list', async () => {
  await startMain({ folders });
  await sendUrl('foldlet://unknown/page');
  await pressButton('Go back');
  expect(getHeading('Folders')).toBeOnTheScreen();
});

describe.each(['a/b?c#d', 'with space & ü', '100%', 'a%20b', '(a)[b]', 'new'])(
  'the imported id "%s"',
  (id) => {
    const options = { folders: [createFolder({ id })] };

    test('opens its editor by a link', async () => {
      await startMain(options);
      await sendUrl(createEditorUrl(id));
      expect(getButton('Rename Work')).toBeOnTheScreen();
    });

    test('is edited through its card and the picker', async () => {
      const phone = await startMain(options);
      await pressButton('Work');
      await addApps('Bank');
      await pressButton('Save');
      expect(phone.readFolders()).toMatchObject([
        { id, appIds: createKeys('Mail', 'Docs', 'Bank') },
      ]);
    });
  },
);

test('back from a linked editor returns to the screen that was open', async () => {
  await startMain({ folders });
  await pressButton('Settings');
  await sendUrl(createEditorUrl('folder-1'));
  await pressButton('Back');
  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('a link keeps the draft of a new folder beneath its editor', async () => {
  await startMain({ folders });
  await pressButton('Create');
  await pressButton(/^New folder/);
  await renameDraft('Games');
  await sendUrl(createEditorUrl('folder-1'));
  await pressButton('Save');
  expect(getButton('Rename Games')).toBeOnTheScreen();
});

test('a repeated link opens one editor', async () => {
  await startMain({ folders });
  await sendUrl(createEditorUrl('folder-1'));
  await sendUrl(createEditorUrl('folder-1'));
  await pressButton('Back');
  expect(getHeading('Folders')).toBeOnTheScreen();
});

test('a link with a malformed escape shows the not-found state', async () => {
  await startMain({ folders });
  await sendUrl('foldlet://folder/%E0%A4%A');
  expect(getHeading(/not found$/)).toBeOnTheScreen();
});

describe('while an unsaved editor is open, a link', () => {
  async function startUnsavedEditor() {
    const phone = await startMain({ folders });
    await pressButton('Work');
    await renameDraft('Office');
    return phone;
  }

  test('to another folder opens that folder', async () => {
    await startUnsavedEditor();
    await sendUrl(createEditorUrl('folder-2'));
    expect(getButton('Rename Travel')).toBeOnTheScreen();
  });

  test('to another folder keeps the first draft beneath it', async () => {
    await startUnsavedEditor();
    await sendUrl(createEditorUrl('folder-2'));
    await pressButton('Save');
    expect(getButton('Rename Office')).toBeOnTheScreen();
  });

  test('to another folder saves each draft to its own folder', async () => {
    const phone = await startUnsavedEditor();
    await sendUrl(createEditorUrl('folder-2'));
    await addApps('Maps');
    await pressButton('Save');
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([
      { id: 'folder-1', name: 'Office', appIds: createKeys('Mail', 'Docs') },
      { id: 'folder-2', name: 'Travel', appIds: createKeys('Mail', 'Docs', 'Maps') },
    ]);
  });

  test('to another folder opens that folder from the picker too', async () => {
    await startUnsavedEditor();
    await pressButton('Add apps');
    await sendUrl(createEditorUrl('folder-2'));
    expect(getButton('Rename Travel')).toBeOnTheScreen();
  });

  test('back to the first folder keeps the second draft', async () => {
    await startUnsavedEditor();
    await sendUrl(createEditorUrl('folder-2'));
    await renameDraft('Trips');
    await sendUrl(createEditorUrl('folder-1'));
    await pressSystemBack();
    expect(queryHeading('Discard changes?')).toBeNull();
    expect(getButton('Rename Trips')).toBeOnTheScreen();
  });

  test('to the same folder keeps the draft', async () => {
    await startUnsavedEditor();
    await sendUrl(createEditorUrl('folder-1'));
    expect(getButton('Rename Office')).toBeOnTheScreen();
  });

  test('to the same folder keeps its picker open', async () => {
    await startUnsavedEditor();
    await pressButton('Add apps');
    await sendUrl(createEditorUrl('folder-1'));
    expect(getHeading('Add apps')).toBeOnTheScreen();
  });
});
