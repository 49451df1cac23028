import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/tokens';
import { clampInteger, type IntegerRange } from '@/domain/style';

import { FillTrack, GradientTrack } from './SliderTrack';

interface LabeledSliderProps {
  label: string;
  value: number;
  range: IntegerRange;
  /** Appended to the value as it is, so a word needs its leading space. */
  unit: string;
  onChange: (value: number) => void;
  /** Replaces the plain track with a gradient through these colors. */
  trackColors?: string[];
}

export function LabeledSlider({
  label,
  value,
  range,
  unit,
  onChange,
  trackColors,
}: LabeledSliderProps): ReactElement {
  const { colors } = useTheme();
  const valueText = `${value}${unit}`;

  return (
    <View>
      <View aria-hidden style={styles.texts}>
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {valueText}
        </Text>
      </View>
      <View style={styles.track}>
        {trackColors ? (
          <GradientTrack colors={trackColors} />
        ) : (
          <FillTrack fraction={(value - range.min) / (range.max - range.min)} />
        )}
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          onValueChange={(nextValue) => onChange(clampInteger(nextValue, range))}
          thumbSize={20}
          thumbTintColor={colors.primary}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  label: { flex: 1 },
  track: { justifyContent: 'center', marginTop: -SPACING.xs },
  slider: { height: MIN_TARGET_SIZE, marginHorizontal: SPACING.md },
});
