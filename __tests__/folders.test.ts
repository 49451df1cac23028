import { screen } from '@testing-library/react-native';

import { createApps, createFolder } from '@/domain/__tests__/builders';

import { longPressButton, pressButton, pressSystemBack } from './helpers/interactions';
import { allowWarnings, runAndFlush, startMain, WIDGET_ID } from './helpers/phone';
import { getButton, getHeading, listIconLabels, queryButton } from './helpers/queries';

const folders = [createFolder()];

describe('a card', () => {
  test('shows the icons of its apps', async () => {
    await startMain({ folders });
    expect(listIconLabels()).toEqual(['Mail', 'Docs']);
  });

  test('counts installed and uninstalled apps separately', async () => {
    await startMain({ folders, apps: createApps('Mail') });
    expect(screen.getByText('1 app')).toBeOnTheScreen();
    expect(screen.getByText('1 not installed')).toBeOnTheScreen();
  });

  test('counts no app as uninstalled while the app list is empty', async () => {
    await startMain({ folders, apps: [] });
    expect(screen.getByText('2 apps')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('keeps the folder when the confirmation is cancelled', async () => {
    const phone = await startMain({ folders });
    await longPressButton('Work');
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(phone.readFolders()).toEqual(folders);
  });

  test('says how many widgets lose their folder', async () => {
    await startMain({ folders });
    await pressButton('Place Work on home screen');
    await longPressButton('Work');
    await pressButton('Delete');
    expect(screen.getByText(/1 widget will need a new folder/)).toBeOnTheScreen();
  });
});

test('system back closes the actions sheet', async () => {
  await startMain({ folders });
  await longPressButton('Work');
  await pressSystemBack();
  expect(queryButton('Duplicate')).toBeNull();
});

describe('an open sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await startMain({ folders });
    await longPressButton('Work');
    expect(queryButton('Settings')).toBeNull();
  });

  test('dismisses the snackbar that would cover its rows', async () => {
    await startMain({ folders });
    await longPressButton('Work');
    await pressButton('Duplicate');
    expect(screen.getByText('Created “Work copy”')).toBeOnTheScreen();
    await longPressButton('Work');
    expect(screen.queryByText('Created “Work copy”')).toBeNull();
  });
});

describe('a pin request', () => {
  async function requestPin(pinBehavior) {
    const phone = await startMain({ folders });
    phone.homeFolders.pinBehavior = pinBehavior;
    await pressButton('Place Work on home screen');
    return phone;
  }

  test('is sent from the actions sheet', async () => {
    const phone = await startMain({ folders });
    await longPressButton('Work');
    await pressButton('Place on home screen');
    expect(phone.homeFolders.pinRequests).toEqual(['folder-1']);
  });

  test('that succeeds shows the "Placed" badge', async () => {
    await requestPin('accept');
    expect(screen.getByText('Placed')).toBeOnTheScreen();
  });

  test('that succeeds says how to resize the widget', async () => {
    await requestPin('accept');
    expect(screen.getByText(/To resize it/)).toBeOnTheScreen();
  });

  test('without a callback claims no success', async () => {
    await requestPin('refuse');
    expect(screen.queryByText(/^Placed/)).toBeNull();
  });

  test('without a callback offers the manual instructions', async () => {
    await requestPin('refuse');
    await pressButton('Add by hand');
    expect(getHeading('Add the widget by hand')).toBeOnTheScreen();
  });

  test('without a callback shows the badge once the widget is bound by a tap', async () => {
    const { homeFolders } = await requestPin('refuse');
    await runAndFlush(() => homeFolders.bindWidget(homeFolders.addWidget(), 'folder-1'));
    expect(screen.getByText('Placed')).toBeOnTheScreen();
  });

  test('that rejects shows an error', async () => {
    allowWarnings();
    const { homeFolders } = await startMain({ folders });
    jest.spyOn(homeFolders, 'requestPin').mockRejectedValue(new Error('requestPin failed.'));
    await pressButton('Place Work on home screen');
    expect(screen.getByText('Couldn’t place the widget.')).toBeOnTheScreen();
  });

  test('can be repeated after the widget is removed', async () => {
    const { homeFolders } = await requestPin('accept');
    await runAndFlush(() => homeFolders.removeWidget(WIDGET_ID));
    expect(getButton('Place Work on home screen')).toBeOnTheScreen();
  });
});
