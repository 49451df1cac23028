import { useId, type ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/tokens';

const TRACK_HEIGHT = 10;

/** Runs from the slider's minimum to its maximum, so from right to left in an RTL locale. */
export function GradientTrack({ colors }: { colors: string[] }): ReactElement {
  const gradientId = useId();
  const [x1, x2] = I18nManager.isRTL ? ['1', '0'] : ['0', '1'];
  return (
    <View style={styles.track}>
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={x1} y1="0" x2={x2} y2="0">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={TRACK_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    start: SPACING.xs,
    end: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
