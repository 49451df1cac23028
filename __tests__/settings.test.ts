import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { APP_VERSION } from '@/constants/appVersion';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { createFolder } from '@/domain/__tests__/builders';

import { pressByRole, pressButton } from './helpers/interactions';
import {
  createPhone,
  renderConfiguration,
  renderMain,
  renderOpenFolder,
  runAndFlush,
  startMain,
  startSettings,
  startTemplates,
} from './helpers/phone';
import { getHeading } from './helpers/queries';

const folders = [createFolder()];
const DARK_TEXT_STYLE = { color: DARK_THEME.colors.onSurface };
const LIGHT_TEXT_STYLE = { color: LIGHT_THEME.colors.onSurface };

describe.each([
  ['main', renderMain, 'Folders'],
  ['open folder', renderOpenFolder, 'Work'],
  ['configuration', renderConfiguration, 'Choose a folder'],
])('the %s root', (_, renderRoot, title) => {
  test('renders nothing before storage has loaded', async () => {
    const phone = createPhone({ folders });
    jest.spyOn(phone.storage, 'multiGet').mockReturnValue(new Promise(() => {}));
    await renderRoot(phone);
    expect(screen.toJSON()).toBeNull();
  });

  test('starts in the stored theme', async () => {
    await renderRoot(createPhone({ folders, prefs: { theme: 'dark', schemaVersion: 1 } }));
    expect(getHeading(title)).toHaveStyle(DARK_TEXT_STYLE);
  });

  test('follows a theme change at once', async () => {
    const phone = await renderRoot(createPhone({ folders }));
    await runAndFlush(() => phone.rootProps.store.actions.setTheme('dark'));
    expect(getHeading(title)).toHaveStyle(DARK_TEXT_STYLE);
  });
});

describe('the theme setting', () => {
  test.each([
    ['Light', 'dark', LIGHT_TEXT_STYLE],
    ['Dark', 'light', DARK_TEXT_STYLE],
    ['System', 'light', LIGHT_TEXT_STYLE],
    ['System', 'dark', DARK_TEXT_STYLE],
  ])('%s on a %s system gives the text style %j', async (name, systemScheme, expectedStyle) => {
    useColorScheme.mockReturnValue(systemScheme);
    await startSettings();
    await pressByRole('radio', name);
    expect(getHeading('Settings')).toHaveStyle(expectedStyle);
  });

  test('is stored', async () => {
    const phone = await startSettings();
    await pressByRole('radio', 'Dark');
    expect(phone.readPrefs().theme).toBe('dark');
  });

  test('sets the status bar style', async () => {
    await startSettings();
    await pressByRole('radio', 'Dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  test('pushes nothing to the widgets', async () => {
    const { homeFolders } = await startSettings({ folders });
    const pushFolders = jest.spyOn(homeFolders, 'pushFolders');
    await pressByRole('radio', 'Dark');
    expect(pushFolders).not.toHaveBeenCalled();
  });
});

test.each([
  ['Folders', startMain],
  ['Templates', startTemplates],
])('Settings opens from the %s tab and returns to it', async (title, startTab) => {
  await startTab();
  await pressButton('Settings');
  await pressButton('Back');
  expect(getHeading(title)).toBeOnTheScreen();
});

describe('About', () => {
  test('shows the version', async () => {
    await startSettings();
    expect(screen.getByText(`Foldlet ${APP_VERSION}`)).toBeOnTheScreen();
  });

  test('opens the privacy statement', async () => {
    await startSettings();
    await pressButton('Privacy, Everything stays on your device.');
    expect(screen.getByText(/no internet permission/)).toBeOnTheScreen();
  });
});
