import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import type { AppEntry } from '@/domain/apps';
import { applyOpacity, type LabelAppearance } from '@/domain/colors';
import {
  HEADER_HEIGHT_DP,
  LABEL_HEIGHT_DP,
  type GridLayout,
  type WidgetSize,
} from '@/domain/gridLayout';
import type { Style } from '@/domain/style';

import { AppIcon } from './AppIcon';
import { OverflowTile, TILE_OPACITY } from './OverflowTile';
import { ShapeFill } from './ShapeFill';
import { WidgetText } from './WidgetText';

interface WidgetViewProps {
  name: string;
  /** Installed apps, in order. Without any, the cells show placeholders. */
  apps: AppEntry[];
  style: Style;
  size: WidgetSize;
  layout: GridLayout;
  appearance: LabelAppearance;
}

function WidgetHeader({ name, layout, appearance }: WidgetViewProps): ReactElement {
  const isNarrow = layout.columnCount === 1;
  return (
    <View style={styles.header}>
      <WidgetText appearance={appearance} style={[styles.name, isNarrow && styles.centeredText]}>
        {name}
      </WidgetText>
      {!isNarrow && (
        <Icon source="arrow-expand" size={14} color={applyOpacity(appearance.labelColor, 0.8)} />
      )}
    </View>
  );
}

function getCellContent(
  { name, apps, style, layout, appearance }: WidgetViewProps,
  cellIndex: number,
): { icon: ReactElement; label: string } | null {
  const iconProps = { size: layout.iconSizeDp, shape: style.iconShape };
  const app = apps[cellIndex];
  if (apps.length === 0) {
    const icon = <ShapeFill {...iconProps} color={appearance.labelColor} opacity={TILE_OPACITY} />;
    return { icon, label: 'App' };
  }
  if (!app) return null;
  if (cellIndex < layout.visibleAppCount) {
    return { icon: <AppIcon {...iconProps} app={app} />, label: app.label };
  }
  return {
    icon: <OverflowTile {...iconProps} apps={apps.slice(cellIndex)} appearance={appearance} />,
    label: cellIndex === 0 ? name : 'More',
  };
}

/** A picture of a folder as the native widget draws it. */
export function WidgetView(props: WidgetViewProps): ReactElement {
  const { style, size, layout, appearance } = props;
  const gap = layout.spacingDp;
  const backgroundStyle = {
    width: size.widthDp,
    height: size.heightDp,
    padding: layout.paddingDp,
    borderRadius: style.cornerDp,
    backgroundColor: applyOpacity(style.bgColor, style.bgAlpha / 100),
  };

  const renderCell = (cellIndex: number): ReactElement => {
    const content = getCellContent(props, cellIndex);
    return (
      <View key={cellIndex} style={styles.cell}>
        {content?.icon}
        {content && layout.showLabels && (
          <WidgetText appearance={appearance} style={[styles.label, styles.centeredText]}>
            {content.label}
          </WidgetText>
        )}
      </View>
    );
  };

  return (
    <View aria-hidden style={backgroundStyle}>
      {layout.showHeader && <WidgetHeader {...props} />}
      <View style={[styles.grid, { gap }]}>
        {range(layout.rowCount).map((rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {range(rowIndex * layout.columnCount, (rowIndex + 1) * layout.columnCount).map(
              renderCell,
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT_DP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  name: { flex: 1, fontSize: 13, fontWeight: '500' },
  centeredText: { textAlign: 'center' },
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { alignSelf: 'stretch', fontSize: 11, lineHeight: LABEL_HEIGHT_DP },
});
