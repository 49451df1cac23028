import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconAction } from '@/components/controls/IconAction';
import { playSelectionHaptic } from '@/components/haptics';
import { SecondaryText } from '@/components/SecondaryText';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { clampInteger, STYLE_RANGES } from '@/domain/style';

import { useStyleField } from '../../draft/useDraft';

interface GridStepperProps {
  label: string;
  field: 'columns' | 'rows';
}

/** Each keystroke is clamped into the draft at once, so Save never misses a typed number. */
export function GridStepper({ label, field }: GridStepperProps): ReactElement {
  const { colors, fonts } = useTheme();
  const [value, setValue] = useStyleField(field);
  const [isCleared, setIsCleared] = useState(false);
  const range = STYLE_RANGES[field];

  const changeText = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    setIsCleared(digits === '');
    if (digits !== '') setValue(clampInteger(Number(digits), range));
  };
  const stepValue = (step: number): void => {
    playSelectionHaptic();
    setIsCleared(false);
    setValue(clampInteger(value + step, range));
  };

  const { fontFamily, fontSize } = fonts.titleLarge;
  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <SecondaryText aria-hidden style={styles.label}>
        {label}
      </SecondaryText>
      <View style={styles.controls}>
        <IconAction
          isTonal
          icon="minus"
          label={`Fewer ${field}`}
          isDisabled={value === range.min}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          value={isCleared ? '' : String(value)}
          placeholder={String(value)}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onChangeText={changeText}
          onBlur={() => setIsCleared(false)}
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.input, { color: colors.onSurface, fontFamily, fontSize }]}
        />
        <IconAction
          isTonal
          icon="plus"
          label={`More ${field}`}
          isDisabled={value === range.max}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 3 * MIN_TARGET_SIZE + SPACING.md,
    gap: SPACING.xs,
    padding: SPACING.md / 2,
    borderRadius: RADIUS.card,
  },
  label: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flexGrow: 1,
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
  },
});
