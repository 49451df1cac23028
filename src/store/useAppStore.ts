import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Folder } from '@/domain/folder';

import type { AppState } from './appState';
import type { AppActions, AppStore } from './createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store without subscribing to it. */
export function useAppStoreApi(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStoreApi requires an AppStoreContext provider.');
  return store;
}

export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStoreApi().state, selector);
}

export function useAppActions(): AppActions {
  return useAppStoreApi().actions;
}

export function useFolder(folderId: string): Folder | undefined {
  return useAppStore((state) => state.folders.find((folder) => folder.id === folderId));
}
