import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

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

/** Returns the theme for `preference`. Its `animation.scale` is 0 under reduced motion. */
export function useAppTheme(preference: ThemePreference): MD3Theme {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const scale = useIsMotionReduced() ? 0 : 1;
  return useMemo(
    () => ({ ...(isDark ? DARK_THEME : LIGHT_THEME), animation: { scale } }),
    [isDark, scale],
  );
}
