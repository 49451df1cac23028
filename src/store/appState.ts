import { createAppIndex, type AppIndex } from '@/domain/appResolution';
import type { AppEntry } from '@/domain/apps';
import { EMPTY_USER_DATA, type UserData } from '@/domain/userData';
import type { WidgetBinding } from '@/domain/widgetBinding';
import type { LoadFailure } from '@/storage/userDataStorage';

export interface AppState extends UserData {
  /** True until the first read of storage has succeeded or failed. */
  isLoadingData: boolean;
  loadFailure: LoadFailure | null;
  /** `unavailable` means that apps are invisible to us, not that all were uninstalled. */
  appListStatus: 'loading' | 'ready' | 'unavailable';
  apps: AppEntry[];
  appIndex: AppIndex;
  bindings: WidgetBinding[];
}

export const INITIAL_APP_STATE: AppState = {
  ...EMPTY_USER_DATA,
  isLoadingData: true,
  loadFailure: null,
  appListStatus: 'loading',
  apps: [],
  appIndex: createAppIndex([]),
  bindings: [],
};
