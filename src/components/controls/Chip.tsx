import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

interface ChipContentProps {
  label: string;
  icon?: string;
  textColor: string;
  contentStyle: ViewStyle;
  /** Caps the font scale where the chip's container cannot grow. */
  maxFontScale?: number;
}

/** The visible part of a chip. On its own it serves as a badge. */
export function ChipContent({
  label,
  icon,
  textColor,
  contentStyle,
  maxFontScale,
}: ChipContentProps): ReactElement {
  return (
    <View style={[styles.content, contentStyle]}>
      {icon && <Icon source={icon} size={14} color={textColor} />}
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, { color: textColor }]}
      >
        {label}
      </Text>
    </View>
  );
}

type ChipProps = ChipContentProps &
  Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'>;

/** A compact button inside a 48 dp touch target. */
export function Chip({
  label,
  icon,
  textColor,
  contentStyle,
  maxFontScale,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <ChipContent {...{ label, icon, textColor, contentStyle, maxFontScale }} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  label: { letterSpacing: 0.1 },
  pressed: { opacity: 0.6 },
  content: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
