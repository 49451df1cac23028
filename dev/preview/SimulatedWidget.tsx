import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { WidgetView } from '@/components/widget/WidgetView';
import { createAppIndex, getInstalledApps } from '@/domain/appResolution';
import { computeGridLayout, HEADER_HEIGHT_DP, type WidgetSize } from '@/domain/gridLayout';
import type { WidgetBinding } from '@/domain/widgetBinding';

import type { FakeHomeFolders } from '../fakes/FakeHomeFolders';

interface WidgetMessageProps {
  icon: string;
  text: string;
  onPress: () => void;
}

function WidgetMessage({ icon, text, onPress }: WidgetMessageProps): ReactElement {
  return (
    <Pressable role="button" aria-label={text} onPress={onPress} style={styles.message}>
      <Icon source={icon} size={28} color="#FFFFFF" />
      <Text style={styles.messageText}>{text}</Text>
    </Pressable>
  );
}

interface SimulatedWidgetProps {
  homeFolders: FakeHomeFolders;
  binding: WidgetBinding;
  size: WidgetSize;
}

/** Stands in for the native widget: it draws only what was pushed, and handles taps. */
export function SimulatedWidget({
  homeFolders,
  binding,
  size,
}: SimulatedWidgetProps): ReactElement {
  const { pushedFolders, apps: installedApps } = useStore(homeFolders.device);
  const folder = pushedFolders.find(({ id }) => id === binding.folderId);

  if (!folder) {
    const isOrphaned = binding.state === 'orphaned';
    const { widgetId } = binding;
    return (
      <WidgetMessage
        icon={isOrphaned ? 'folder-remove-outline' : 'folder-outline'}
        text={isOrphaned ? 'Folder deleted — tap to choose' : 'Tap to choose a folder'}
        onPress={() =>
          homeFolders.startActivity({ name: 'configuration', widgetId, isNewWidget: false })
        }
      />
    );
  }
  const apps = getInstalledApps(folder.appIds, createAppIndex(installedApps));
  if (apps.length === 0) {
    return (
      <WidgetMessage
        icon="folder-plus-outline"
        text={
          folder.appIds.length === 0
            ? 'No apps yet — tap to add'
            : 'No installed apps — tap to edit'
        }
        onPress={() => homeFolders.openEditor(folder.id)}
      />
    );
  }

  const layout = computeGridLayout(folder.style, size, apps.length);
  const gap = layout.spacingDp;
  const openFolder = (): void =>
    homeFolders.startActivity({ name: 'openFolder', folderId: folder.id });
  const renderTapTarget = (cellIndex: number): ReactElement => {
    const app = apps[cellIndex];
    if (!app) return <View key={cellIndex} style={styles.emptyCell} />;
    const isOverflow = cellIndex === layout.visibleAppCount;
    return (
      <Pressable
        key={cellIndex}
        role="button"
        aria-label={isOverflow ? `+${layout.overflowCount}` : app.label}
        onPress={isOverflow ? openFolder : () => homeFolders.launch(app.key).catch(console.warn)}
        style={styles.cell}
      />
    );
  };

  return (
    <>
      <WidgetView {...folder} apps={apps} size={size} layout={layout} appearance={folder} />
      <Pressable
        role="button"
        aria-label={`Open ${folder.name}`}
        onPress={openFolder}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.passThrough,
          { gap, padding: layout.paddingDp, top: layout.showHeader ? HEADER_HEIGHT_DP : 0 },
        ]}
      >
        {chunk(range(layout.columnCount * layout.rowCount), layout.columnCount).map((row) => (
          <View key={row[0]} style={[styles.row, styles.passThrough, { gap }]}>
            {row.map(renderTapTarget)}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 12,
    borderRadius: 24,
    backgroundColor: '#1C1B1FD9',
  },
  messageText: { color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
  passThrough: { pointerEvents: 'box-none' },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
  emptyCell: { flex: 1, pointerEvents: 'none' },
});
