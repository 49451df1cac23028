import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { useEditorLinks } from '@/navigation/editorLinks';
import { useStackOptions } from '@/navigation/useStackOptions';

/** Puts the tabs beneath a screen that a link opens, so that back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { dark } = useTheme();
  const stackOptions = useStackOptions();
  useEditorLinks();
  return (
    <ThemeProvider value={dark ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={stackOptions} />
    </ThemeProvider>
  );
}
