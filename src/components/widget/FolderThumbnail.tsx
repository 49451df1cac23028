import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { AppEntry } from '@/domain/apps';
import { applyOpacity, getLabelAppearance } from '@/domain/colors';
import { computeGridLayout, computeNaturalSize } from '@/domain/gridLayout';
import type { Style } from '@/domain/style';

import { WidgetView } from './WidgetView';

const MAX_SCALE = 1.25;

interface FolderThumbnailProps {
  style: Style;
  apps: AppEntry[];
  width: number;
  height: number;
}

/**
 * A folder without its texts, fitted into `width` × `height`. It scales the dimensions and not the
 * view, so that a list of thumbnails holds no full-size icon bitmaps.
 */
export function FolderThumbnail({
  style,
  apps,
  width,
  height,
}: FolderThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const textlessStyle = { ...style, showHeader: false, showLabels: false };
  const size = computeNaturalSize(textlessStyle);
  const layout = computeGridLayout(textlessStyle, size, apps.length);
  const scale = Math.min(width / size.widthDp, height / size.heightDp, MAX_SCALE);

  // A mostly transparent folder shows the themed surface here, not a wallpaper.
  const appearance = getLabelAppearance(style);
  const labelColor = appearance.hasLabelShadow ? colors.onSurface : appearance.labelColor;

  // The outline shows the edge of a folder whose color is close to the surface's.
  const cornerDp = style.cornerDp * scale;
  const outlineStyle = {
    borderRadius: cornerDp,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.onSurface, 0.16)}`,
  };

  return (
    <View style={[styles.frame, { width, height }]}>
      <View style={outlineStyle}>
        <WidgetView
          name=""
          apps={apps}
          style={{ ...style, cornerDp }}
          size={{ widthDp: size.widthDp * scale, heightDp: size.heightDp * scale }}
          layout={{
            ...layout,
            iconSizeDp: layout.iconSizeDp * scale,
            spacingDp: layout.spacingDp * scale,
            paddingDp: layout.paddingDp * scale,
          }}
          appearance={{ labelColor, hasLabelShadow: false }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
