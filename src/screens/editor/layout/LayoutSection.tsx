import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { DimensionSlider } from '../controls/DimensionSlider';
import { SectionScrollView } from '../controls/SectionScrollView';
import { StyleSwitch } from '../controls/StyleSwitch';
import { GridStepper } from './GridStepper';
import { IconShapeField } from './IconShapeField';

export function LayoutSection(): ReactElement {
  return (
    <SectionScrollView>
      <View style={styles.steppers}>
        <GridStepper label="Columns" field="columns" />
        <GridStepper label="Rows" field="rows" />
      </View>
      <DimensionSlider label="Icon size" field="iconSizeDp" />
      <IconShapeField />
      <DimensionSlider label="Spacing" field="spacingDp" />
      <DimensionSlider label="Padding" field="paddingDp" />
      <StyleSwitch label="Show labels" field="showLabels" />
      <StyleSwitch label="Show name" field="showHeader" />
    </SectionScrollView>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
