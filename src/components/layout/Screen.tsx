import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, SPACING } from '@/constants/tokens';

import { useLayerRegistration } from '../overlays/OverlayHost';

interface ScreenProps {
  children: ReactNode;
  /** Buttons for a bar at the bottom edge. */
  bottomActions?: ReactNode;
  /** True when a tab bar below the screen takes the bottom inset. */
  hasTabBar?: boolean;
}

/** The themed background of a screen, with its content inside the safe area. */
export function Screen({ children, bottomActions, hasTabBar }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };
  const hasBottomBar = Boolean(hasTabBar || bottomActions);
  const marginBottom = hasBottomBar ? 0 : insets.bottom;
  useLayerRegistration(hasBottomBar ? 'screenWithBottomBar' : 'screen');

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, sideInsets, { marginTop: insets.top, marginBottom }]}>
        {children}
      </View>
      {bottomActions && (
        <View style={{ backgroundColor: colors.elevation.level2, paddingBottom: insets.bottom }}>
          <View style={[styles.bottomBar, sideInsets]}>{bottomActions}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomBar: {
    minHeight: BOTTOM_BAR_HEIGHT - SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
