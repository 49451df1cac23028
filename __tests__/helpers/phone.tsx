import { act, render, renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions, useColorScheme } from 'react-native';

import { createApps } from '@/domain/__tests__/builders';
import { MainProviders } from '@/roots/MainProviders';
import { OpenFolderRoot } from '@/roots/OpenFolderRoot';
import { WidgetConfigurationRoot } from '@/roots/WidgetConfigurationRoot';
import { createAppStore } from '@/store/createAppStore';

import { createFakeServices } from '../../dev/fakes/createFakeServices';

export const APP_LABELS = ['Mail', 'Docs', 'Maps', 'Chat', 'Bank', 'Notes', 'Radio'];

/** Longer than any transition, and shorter than a snackbar's duration. */
const TRANSITION_TIMEOUT_MS = 500;

export function setWindow(dimensions) {
  const window = { width: 412, height: 915, scale: 2, fontScale: 1, ...dimensions };
  Dimensions.set({ window, screen: window });
}

export const allowWarnings = () => jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  setWindow();
  useColorScheme.mockReturnValue('light');
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

afterEach(() => jest.restoreAllMocks());

/** Runs `action`, then the promises, frames and transitions that it starts. */
export async function runAndFlush(action = () => {}) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS));
}

/** Returns fakes with `apps` installed and `storedData` in storage, and a store over them. */
export function createPhone({ apps = createApps(...APP_LABELS), ...storedData } = {}) {
  const services = createFakeServices(apps);
  const { homeFolders, storage } = services;
  for (const [key, value] of Object.entries(storedData)) {
    storage.values.set(key, JSON.stringify(value));
  }
  const readValue = (key) => JSON.parse(storage.values.get(key) ?? 'null');

  return {
    ...services,
    rootProps: { services, store: createAppStore(services) },
    getDevice: homeFolders.device.getState,
    readFolders: () => readValue('folders') ?? [],
    readTemplates: () => readValue('templates') ?? [],
    readPrefs: () => readValue('prefs'),
  };
}

export async function renderMain(phone, initialUrl = '/') {
  const wrapper = ({ children }) => <MainProviders {...phone.rootProps}>{children}</MainProviders>;
  renderRouter('src/app', { initialUrl, wrapper });
  await runAndFlush();
  return phone;
}

export async function renderOpenFolder(phone, folderId = 'folder-1') {
  phone.homeFolders.startActivity({ name: 'openFolder', folderId });
  render(<OpenFolderRoot {...phone.rootProps} folderId={folderId} />);
  await runAndFlush();
  return phone;
}

export const WIDGET_ID = 1;

/** Adds the widget `WIDGET_ID` from the launcher's list, which opens its configuration. */
export async function renderConfiguration(phone) {
  const widgetId = phone.homeFolders.addWidget();
  phone.homeFolders.startActivity({ name: 'configuration', widgetId, isNewWidget: true });
  render(<WidgetConfigurationRoot {...phone.rootProps} widgetId={widgetId} />);
  await runAndFlush();
  return phone;
}

export const startMain = (options) => renderMain(createPhone(options));
export const startEditor = (options) => renderMain(createPhone(options), '/folder/folder-1');
export const startTemplates = (options) => renderMain(createPhone(options), '/templates');
export const startSettings = (options) => renderMain(createPhone(options), '/settings');
export const startOpenFolder = (options) => renderOpenFolder(createPhone(options));
export const startConfiguration = (options) => renderConfiguration(createPhone(options));
