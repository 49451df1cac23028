import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { playSelectionHaptic } from '@/components/haptics';
import { ShapeFill } from '@/components/widget/ShapeFill';
import { RADIUS, SPACING } from '@/constants/tokens';
import { ICON_SHAPES, type IconShape } from '@/domain/style';

import { useStyleField } from '../../draft/useDraft';
import { LabeledField } from '../controls/LabeledField';

const SAMPLE_SIZE = 28;
const MIN_OPTION_WIDTH = 54;

const SHAPE_LABELS: Record<IconShape, string> = {
  circle: 'Circle',
  squircle: 'Squircle',
  rounded: 'Rounded',
  square: 'Square',
  system: 'System',
};

export function IconShapeField(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [iconShape, setIconShape] = useStyleField('iconShape');

  const renderOption = (shape: IconShape): ReactElement => {
    const isSelected = shape === iconShape;
    const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
    const backgroundColor = isSelected ? colors.primaryContainer : colors.elevation.level1;
    return (
      <TouchableRipple
        key={shape}
        borderless
        role="radio"
        aria-label={SHAPE_LABELS[shape]}
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          setIconShape(shape);
        }}
        style={[styles.option, { backgroundColor, flexBasis: MIN_OPTION_WIDTH * fontScale }]}
      >
        <View style={styles.optionContent}>
          {shape === 'system' ? (
            <Icon source="android" size={SAMPLE_SIZE} color={color} />
          ) : (
            <ShapeFill shape={shape} size={SAMPLE_SIZE} color={color} />
          )}
          <Text variant="labelSmall" style={{ color }}>
            {SHAPE_LABELS[shape]}
          </Text>
        </View>
      </TouchableRipple>
    );
  };

  return (
    <LabeledField label="Icon shape">
      <View role="radiogroup" aria-label="Icon shape" style={styles.options}>
        {ICON_SHAPES.map(renderOption)}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: { flexGrow: 1, borderRadius: RADIUS.md },
  optionContent: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md - 2 },
});
