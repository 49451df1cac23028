import { fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createFolder, createKeys, createStyle } from '@/domain/__tests__/builders';

import { dragRowWithoutSettling, pressButton, runRowAction } from './helpers/interactions';
import { runAndFlush, startEditor } from './helpers/phone';
import { getButton, listDraftRows, queryButton } from './helpers/queries';

const LABELS = ['Mail', 'Docs', 'Radio', 'Bank'];
const folders = [createFolder({ appIds: createKeys(...LABELS) })];

test('a swipe removes the row', async () => {
  await startEditor({ folders });
  await runAndFlush(() => fireEvent(screen.UNSAFE_getAllByType(Swipeable)[1], 'swipeableWillOpen'));
  expect(listDraftRows()).toEqual(['Mail', 'Radio', 'Bank']);
});

test('Save right after a drop, before the list settles, writes the new order once', async () => {
  const phone = await startEditor({ folders });
  await dragRowWithoutSettling(3, 1);
  await pressButton('Save');
  expect(phone.readFolders()[0].appIds).toEqual(createKeys('Mail', 'Bank', 'Docs', 'Radio'));
  expect(phone.storage.writeCount).toBe(1);
});

test('the list follows later edits after a drag that never reported its drop', async () => {
  await startEditor({ folders });
  await dragRowWithoutSettling(3, 3);
  await pressButton('Sort A–Z');
  expect(listDraftRows()).toEqual(['Bank', 'Docs', 'Mail', 'Radio']);
});

test('"Move to top" moves the row to the first index', async () => {
  await startEditor({ folders });
  await runRowAction('Radio', 'Move to top');
  expect(listDraftRows()).toEqual(['Radio', 'Mail', 'Docs', 'Bank']);
});

test('"Sort A–Z" sorts by label', async () => {
  await startEditor({ folders });
  await pressButton('Sort A–Z');
  expect(listDraftRows()).toEqual(['Bank', 'Docs', 'Mail', 'Radio']);
});

describe('Undo', () => {
  test('restores the order before a sort', async () => {
    await startEditor({ folders });
    await pressButton('Sort A–Z');
    await pressButton('Undo');
    expect(listDraftRows()).toEqual(LABELS);
  });

  test('restores a removed app at its index', async () => {
    await startEditor({ folders });
    await runRowAction('Docs', 'Remove');
    await pressButton('Undo');
    expect(listDraftRows()).toEqual(LABELS);
  });

  test('is withdrawn when the editor closes', async () => {
    await startEditor({ folders });
    await runRowAction('Docs', 'Remove');
    await pressButton('Save');
    expect(queryButton('Undo')).toBeNull();
  });
});

test.each([
  ['moveUp', ['Docs', 'Mail', 'Radio', 'Bank']],
  ['moveDown', ['Mail', 'Radio', 'Docs', 'Bank']],
  ['remove', ['Mail', 'Radio', 'Bank']],
])('the accessibility action %s on the second row gives %j', async (actionName, expectedLabels) => {
  await startEditor({ folders });
  await runAndFlush(() =>
    fireEvent(getButton('Docs'), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
  expect(listDraftRows()).toEqual(expectedLabels);
});

describe('the overflow divider', () => {
  const styleJson = createStyle({ columns: 3, rows: 1 });

  test('precedes the first app without a cell', async () => {
    await startEditor({ folders: [createFolder({ appIds: createKeys(...LABELS), styleJson })] });
    expect(screen.getByTestId('draft-app-list')).toHaveTextContent(
      /Docs.*Behind the \+2 tile.*Radio/,
    );
  });

  test('is absent when the installed apps fit', async () => {
    const appIds = createKeys('Mail', 'Docs', 'Radio', 'Uninstalled');
    await startEditor({ folders: [createFolder({ appIds, styleJson })] });
    expect(screen.queryByText(/^Behind the/)).toBeNull();
  });
});
