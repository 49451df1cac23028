import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { AppStore } from '@/store/createAppStore';

/** Loads the store when a root mounts, and refreshes it when the app returns to the foreground. */
export function useStoreLifecycle({ state, actions }: AppStore): void {
  useEffect(() => {
    void actions.loadData();
    void actions.refreshApps();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      void actions.refreshApps();
      void actions.synchronizeWidgets();
    });
    return () => subscription.remove();
  }, [actions]);

  // The push waits for the frame that shows the apps, so that it never delays an opening folder.
  // It runs again when a retry has made unreadable data readable.
  const isLoaded = useStore(state, (app) => !app.isLoadingData && app.appListStatus !== 'loading');
  const hasLoadFailure = useStore(state, (app) => app.loadFailure !== null);
  useEffect(() => {
    if (!isLoaded) return;
    const frameId = requestAnimationFrame(actions.synchronizeWidgets);
    return () => cancelAnimationFrame(frameId);
  }, [actions, hasLoadFailure, isLoaded]);
}
