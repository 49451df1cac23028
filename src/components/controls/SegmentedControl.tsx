import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

import { playSelectionHaptic } from '../haptics';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** `tab` switches between views; `radio` sets a value. */
  role: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const borderColor = colors.outlineVariant;

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, { borderColor }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              index > 0 && { borderStartWidth: 1, borderColor },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.7}
              style={[styles.label, isSelected && { color: colors.onPrimaryContainer }]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  segment: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', padding: SPACING.xs },
  label: { textAlign: 'center' },
});
