import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SnackbarHost } from '@/components/overlays/SnackbarHost';
import { StorageErrorScreen } from '@/screens/storageError/StorageErrorScreen';
import { ServicesContext, type Services } from '@/services/Services';
import type { AppStore } from '@/store/createAppStore';
import { AppStoreContext } from '@/store/useAppStore';

import { useAppTheme } from './useAppTheme';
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
  const theme = useAppTheme(useStore(store.state, (state) => state.prefs.theme));

  // Rendering nothing keeps the splash screen up until the stored theme is known.
  if (isLoadingData) return null;

  // The window is edge to edge, so the keyboard does not resize it. PaperProvider overwrites the
  // theme's animation scale, which ThemeProvider restores.
  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <SafeAreaProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <PaperProvider theme={theme}>
              <ThemeProvider theme={theme}>
                <StatusBar style={theme.dark ? 'light' : 'dark'} />
                <SnackbarHost>
                  {loadFailure ? <StorageErrorScreen failure={loadFailure} /> : children}
                </SnackbarHost>
              </ThemeProvider>
            </PaperProvider>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </AppStoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
