import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { ThemePreference } from '@/domain/userData';

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Sets `animation.scale` to 0 under reduced motion, which Paper skips for a custom theme. */
function MotionProvider({ children }: { children: ReactNode }): ReactElement {
  const baseTheme = useTheme();
  const scale = useIsMotionReduced() ? 0 : 1;
  const theme = useMemo(() => ({ ...baseTheme, animation: { scale } }), [baseTheme, scale]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

interface AppThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function AppThemeProvider({ preference, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <MotionProvider>{children}</MotionProvider>
    </PaperProvider>
  );
}
