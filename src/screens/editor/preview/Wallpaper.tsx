import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';

import { WALLPAPER_COLORS } from '@/constants/theme';

const DOT_SPACING = 20;

interface WallpaperProps {
  width: number;
  height: number;
}

/** A gradient with a dot grid, which shows through a transparent folder. */
export const Wallpaper = memo(function Wallpaper({ width, height }: WallpaperProps): ReactElement {
  const gradientId = useId();
  const patternId = useId();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={WALLPAPER_COLORS.gradientStart} />
          <Stop offset="1" stopColor={WALLPAPER_COLORS.gradientEnd} />
        </LinearGradient>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.1} fill={WALLPAPER_COLORS.dot} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
});
