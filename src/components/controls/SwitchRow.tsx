import type { ReactElement } from 'react';
import { Animated, I18nManager, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { LIST_ROW_HEIGHT, RADIUS, SPACING } from '@/constants/tokens';

import { playSelectionHaptic } from '../haptics';
import { interpolateProgress, useTransitionProgress } from '../useTransitionProgress';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Draws a Material 3 switch, because Paper's Switch is the platform's Material 2 control. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const progress = useTransitionProgress(value, { initialValue: value ? 1 : 0 });
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.elevation.level3, borderColor: colors.outline };
  const thumbStyle = {
    backgroundColor: value ? colors.onPrimary : colors.outline,
    transform: [
      { translateX: interpolateProgress(progress, 0, THUMB_TRAVEL * (I18nManager.isRTL ? -1 : 1)) },
      { scale: interpolateProgress(progress, 0.67, 1) },
    ],
  };

  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <View style={styles.row}>
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LIST_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1, paddingVertical: SPACING.sm },
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
