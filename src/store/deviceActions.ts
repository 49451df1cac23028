import type { StoreApi } from 'zustand/vanilla';

import { createAppIndex } from '@/domain/appResolution';
import type { AppEntry } from '@/domain/apps';
import type { HomeFolders, PinRequestResult } from '@/services/HomeFolders';

import type { AppState } from './appState';
import { reportPushFailure, type Persistence } from './persistence';

export interface DeviceActions {
  /** Never rejects: when the query fails, the previous list stays. */
  refreshApps(): Promise<void>;
  /** Never rejects: when the query fails, the previous bindings stay. */
  refreshBindings(): Promise<void>;
  /** Sends a pending push, then refreshes the bindings. Never rejects. */
  synchronizeWidgets(): Promise<void>;
  requestPin(folderId: string): Promise<PinRequestResult>;
  bindWidget(widgetId: number, folderId: string): Promise<void>;
}

/** `iconUri` is versioned, so it also changes with an update that changes the category. */
function areAppListsEqual(first: AppEntry[], second: AppEntry[]): boolean {
  return (
    first.length === second.length &&
    first.every((app, index) => {
      const other = second[index];
      return app.key === other?.key && app.label === other.label && app.iconUri === other.iconUri;
    })
  );
}

export function createDeviceActions(
  state: StoreApi<AppState>,
  { flushPendingPush }: Persistence,
  homeFolders: HomeFolders,
): DeviceActions {
  async function refreshApps(): Promise<void> {
    const apps = await homeFolders.listLaunchableApps().catch((error: unknown) => {
      console.warn('listLaunchableApps failed; the previous list stays.', error);
      return state.getState().apps;
    });
    const appListStatus = apps.length > 0 ? 'ready' : 'unavailable';
    if (areAppListsEqual(apps, state.getState().apps)) state.setState({ appListStatus });
    else state.setState({ appListStatus, apps, appIndex: createAppIndex(apps) });
  }

  async function refreshBindings(): Promise<void> {
    try {
      state.setState({ bindings: await homeFolders.listBindings() });
    } catch (error) {
      console.warn('listBindings failed; the previous bindings stay.', error);
    }
  }

  return {
    refreshApps,
    refreshBindings,
    async synchronizeWidgets() {
      await flushPendingPush().catch(reportPushFailure);
      await refreshBindings();
    },
    async requestPin(folderId) {
      await flushPendingPush();
      return homeFolders.requestPin(folderId);
    },
    async bindWidget(widgetId, folderId) {
      await flushPendingPush();
      await homeFolders.bindWidget(widgetId, folderId);
    },
  };
}
