import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import type { AppEntry } from '@/domain/apps';
import { getContrastColor, type LabelAppearance } from '@/domain/colors';
import type { IconShape } from '@/domain/style';

import { AppIcon } from './AppIcon';
import { ShapeFill } from './ShapeFill';
import { WidgetText } from './WidgetText';

export const TILE_OPACITY = 0.18;
const MIN_MINIATURE_TILE_SIZE = 40;

/** From this count, the badge needs the whole bottom row, which leaves two miniatures. */
const MIN_WIDE_BADGE_COUNT = 10;

// Fractions of the tile size. The native widget draws the same geometry.
const MINIATURE_SIZE = 0.34;
const MINIATURE_OFFSETS = [
  { top: 0.13, start: 0.13 },
  { top: 0.13, start: 0.53 },
  { top: 0.53, start: 0.13 },
];
const BADGE = { size: 0.4, inset: 0.09, padding: 0.06, fontSize: 0.28 };

interface OverflowTileProps {
  /** The apps without a cell. */
  apps: AppEntry[];
  size: number;
  shape: IconShape;
  appearance: LabelAppearance;
}

function Miniatures({ apps, size, shape }: OverflowTileProps): ReactElement[] {
  const miniatureCount = apps.length < MIN_WIDE_BADGE_COUNT ? apps.length : 2;
  return MINIATURE_OFFSETS.slice(0, miniatureCount).map(({ top, start }, index) => (
    <View key={index} style={[styles.overlay, { top: top * size, start: start * size }]}>
      <AppIcon app={apps[index] ?? null} size={MINIATURE_SIZE * size} shape={shape} />
    </View>
  ));
}

function CountBadge({ apps, size, appearance }: OverflowTileProps): ReactElement {
  const badgeStyle = {
    ...(apps.length < MIN_WIDE_BADGE_COUNT ? { end: BADGE.inset * size } : styles.wideBadge),
    bottom: BADGE.inset * size,
    height: BADGE.size * size,
    minWidth: BADGE.size * size,
    paddingHorizontal: BADGE.padding * size,
    backgroundColor: appearance.labelColor,
  };
  return (
    <View style={[styles.overlay, styles.centered, styles.badge, badgeStyle]}>
      <WidgetText
        appearance={{ labelColor: getContrastColor(appearance.labelColor), hasLabelShadow: false }}
        style={[styles.count, { fontSize: BADGE.fontSize * size }]}
      >
        {`+${apps.length}`}
      </WidgetText>
    </View>
  );
}

/** The "+N" tile. */
export function OverflowTile(props: OverflowTileProps): ReactElement {
  const { apps, size, shape, appearance } = props;
  return (
    <View>
      <ShapeFill shape={shape} size={size} color={appearance.labelColor} opacity={TILE_OPACITY} />
      {size >= MIN_MINIATURE_TILE_SIZE ? (
        <>
          <Miniatures {...props} />
          <CountBadge {...props} />
        </>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <WidgetText
            appearance={appearance}
            style={[styles.count, { fontSize: (apps.length < 100 ? 0.4 : 0.32) * size }]}
          >
            {`+${apps.length}`}
          </WidgetText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  wideBadge: { alignSelf: 'center' },
  badge: { borderRadius: RADIUS.pill },
  count: { fontWeight: '700', includeFontPadding: false },
});
