import { useId, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/tokens';

const GRADIENT_HEIGHT = 10;
const FILL_HEIGHT = 6;

// These tracks replace Android's own, which is a hairline and inset from the other controls.

/** Runs from the slider's minimum to its maximum, so from right to left in an RTL locale. */
export function GradientTrack({ colors }: { colors: string[] }): ReactElement {
  const gradientId = useId();
  const [x1, x2] = I18nManager.isRTL ? ['1', '0'] : ['0', '1'];
  return (
    <View style={styles.track}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={x1} y1="0" x2={x2} y2="0">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills the track up to the thumb, whose position is `fraction` of the slider's range. */
export function FillTrack({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, styles.fillTrack]}>
      <View style={[styles.segment, { flexGrow: fraction, backgroundColor: colors.primary }]} />
      <View
        style={[styles.segment, { flexGrow: 1 - fraction, backgroundColor: colors.outlineVariant }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  fillTrack: { height: FILL_HEIGHT, flexDirection: 'row' },
  segment: { flexBasis: SPACING.sm },
});
