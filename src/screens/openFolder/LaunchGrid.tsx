import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@/components/widget/AppIcon';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { AppEntry } from '@/domain/apps';
import type { IconShape } from '@/domain/style';

import { GRID_PADDING, ICON_SIZE, type GridMetrics } from './gridMetrics';

interface LaunchGridProps {
  apps: AppEntry[];
  iconShape: IconShape;
  metrics: GridMetrics;
  onLaunch: (app: AppEntry) => void;
}

export function LaunchGrid({ apps, iconShape, metrics, onLaunch }: LaunchGridProps): ReactElement {
  const cellSize = { width: metrics.cellWidth, height: metrics.cellHeight };
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={metrics.columnCount}
      numColumns={metrics.columnCount}
      data={apps}
      keyExtractor={(app) => app.key}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.grid}
      renderItem={({ item: app }) => (
        <TouchableRipple
          borderless
          role="button"
          aria-label={app.label}
          onPress={() => onLaunch(app)}
          style={styles.cell}
        >
          <View style={[styles.cellContent, cellSize]}>
            <AppIcon app={app} size={ICON_SIZE} shape={iconShape} />
            <Text variant="bodySmall" numberOfLines={1} style={styles.label}>
              {app.label}
            </Text>
          </View>
        </TouchableRipple>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: GRID_PADDING },
  cell: { borderRadius: RADIUS.card },
  cellContent: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm - 2 },
  label: { alignSelf: 'stretch', textAlign: 'center', paddingHorizontal: SPACING.xs },
});
