import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { INITIAL_APP_STATE, type AppState } from './appState';
import { createDeviceActions, type DeviceActions } from './deviceActions';
import { createFolderActions, type FolderActions } from './folderActions';
import { createPersistence, type Persistence } from './persistence';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createTemplateActions, type TemplateActions } from './templateActions';

export type AppActions = Pick<Persistence, 'loadData'> &
  FolderActions &
  TemplateActions &
  SettingsActions &
  DeviceActions;

export interface AppStore {
  state: StoreApi<AppState>;
  actions: AppActions;
}

/** Creates the store that all three roots share. It lives as long as the JavaScript runtime. */
export function createAppStore(services: Services): AppStore {
  const { homeFolders, createId } = services;
  const state = createStore<AppState>(() => INITIAL_APP_STATE);
  const persistence = createPersistence(state, services);
  const actions: AppActions = {
    loadData: persistence.loadData,
    ...createFolderActions(persistence, createId),
    ...createTemplateActions(persistence, createId),
    ...createSettingsActions(persistence, createId),
    ...createDeviceActions(state, persistence, homeFolders),
  };

  homeFolders.addListener('appsChanged', actions.refreshApps);
  homeFolders.addListener('bindingsChanged', actions.refreshBindings);
  return { state, actions };
}
