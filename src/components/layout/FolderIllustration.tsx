import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/theme';

export function FolderIllustration(): ReactElement {
  const { colors, dark } = useTheme();
  const tileColor = dark ? colors.elevation.level3 : colors.primaryContainer;
  return (
    <View aria-hidden>
      <Svg width={140} height={140} viewBox="0 0 160 160">
        <G transform="rotate(-6 80 80)">
          <Rect x={8} y={8} width={144} height={144} rx={40} fill={tileColor} />
          <Rect x={28} y={28} width={47} height={47} rx={15} fill={BRAND_COLORS.violet} />
          <Circle cx={108.5} cy={51.5} r={23.5} fill={BRAND_COLORS.teal} />
          <Circle cx={51.5} cy={108.5} r={23.5} fill={BRAND_COLORS.pink} />
          <G fill="none" stroke={colors.primary} strokeWidth={2} strokeLinecap="round">
            <Rect x={86} y={86} width={45} height={45} rx={15} strokeDasharray="5 5.3" />
            <Path d="M108.5 101v15M101 108.5h15" />
          </G>
        </G>
      </Svg>
    </View>
  );
}
