import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { LABEL_SHADOW_COLOR } from '@/constants/theme';
import type { LabelAppearance } from '@/domain/colors';

interface WidgetTextProps {
  appearance: LabelAppearance;
  style: StyleProp<TextStyle>;
  children: string;
}

/** One line of widget text. Its row has a fixed height, so it ignores the font scale. */
export function WidgetText({ appearance, style, children }: WidgetTextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={[{ color: appearance.labelColor }, appearance.hasLabelShadow && styles.shadow, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  shadow: {
    textShadowColor: LABEL_SHADOW_COLOR,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 2,
  },
});
