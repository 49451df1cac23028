import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { interpolateProgress, useTransitionProgress } from '@/components/useTransitionProgress';
import { RADIUS, SPACING } from '@/constants/tokens';

interface OpenFolderFrameProps {
  /** The width of the centered window; null fills the display. */
  windowWidth: number | null;
  onClose: () => void;
  children: ReactNode;
}

export function OpenFolderFrame({
  windowWidth,
  onClose,
  children,
}: OpenFolderFrameProps): ReactElement {
  const { colors } = useTheme();
  const progress = useTransitionProgress(true);
  const scaleStyle = { transform: [{ scale: interpolateProgress(progress, 0.92, 1) }] };

  if (windowWidth === null) {
    return (
      <Animated.View testID="fullscreen-folder" style={[styles.fill, { opacity: progress }]}>
        <Screen>
          <Animated.View style={[styles.fill, scaleStyle]}>{children}</Animated.View>
        </Screen>
      </Animated.View>
    );
  }
  const windowStyle = { width: windowWidth, backgroundColor: colors.elevation.level2 };
  return (
    <Animated.View testID="windowed-folder" style={[styles.fill, { opacity: progress }]}>
      <StatusBar style="light" />
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <SafeAreaView pointerEvents="box-none" style={styles.fill}>
        <View style={styles.centered}>
          <Animated.View style={[styles.window, windowStyle, scaleStyle]}>{children}</Animated.View>
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
    pointerEvents: 'box-none',
  },
  window: { flexShrink: 1, borderRadius: RADIUS.popup, overflow: 'hidden' },
});
