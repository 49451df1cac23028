import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  icon?: string;
  variant?: 'filled' | 'tonal' | 'text' | 'destructive';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, this one is 48 dp high and wraps its label at large font scales. */
export function PillButton({
  label,
  onPress,
  icon,
  variant = 'filled',
  isDisabled = false,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    filled: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.elevation.level3, color: colors.onSurface },
    text: { backgroundColor: undefined, color: colors.primary },
    destructive: { backgroundColor: colors.error, color: colors.onError },
  }[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.content, variant === 'filled' && styles.wideContent]}>
        {icon && <Icon source={icon} size={18} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, borderRadius: RADIUS.sheet },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  wideContent: { paddingHorizontal: SPACING.lg + SPACING.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
