import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { StorageErrorScreen } from '@/screens/storageError/StorageErrorScreen';
import { ServicesContext, type Services } from '@/services/Services';
import type { AppStore } from '@/store/createAppStore';
import { AppStoreContext } from '@/store/useAppStore';

import { AppThemeProvider } from './AppThemeProvider';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { useStoreLifecycle } from './useStoreLifecycle';

/** What an entry point hands to each root. */
export interface RootProps {
  services: Services;
  store: AppStore;
}

/** The providers that all three roots share. */
export function RootProviders({
  services,
  store,
  children,
}: RootProps & { children: ReactNode }): ReactElement | null {
  useStoreLifecycle(store);
  const isLoadingData = useStore(store.state, (state) => state.isLoadingData);
  const loadFailure = useStore(store.state, (state) => state.loadFailure);
  const themePreference = useStore(store.state, (state) => state.prefs.theme);

  // Rendering nothing keeps the splash screen up until the stored theme is known.
  if (isLoadingData) return null;

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <SafeAreaProvider>
          <KeyboardAvoidingArea>
            <AppThemeProvider preference={themePreference}>
              <OverlayHost>
                {loadFailure ? <StorageErrorScreen failure={loadFailure} /> : children}
              </OverlayHost>
            </AppThemeProvider>
          </KeyboardAvoidingArea>
        </SafeAreaProvider>
      </AppStoreContext>
    </ServicesContext>
  );
}
