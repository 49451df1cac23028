import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from '@/components/controls/IconAction';
import { PillButton } from '@/components/controls/PillButton';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState } from '@/components/layout/EmptyState';
import { SecondaryText } from '@/components/SecondaryText';
import { SPACING } from '@/constants/tokens';
import { getInstalledApps } from '@/domain/appResolution';
import type { AppEntry } from '@/domain/apps';
import type { Folder } from '@/domain/folder';
import { useServices } from '@/services/Services';
import { useAppStore } from '@/store/useAppStore';

import { AppListGuard } from '../shared/AppListGuard';
import { useAppSearch } from '../shared/useAppSearch';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { computeGridMetrics, GRID_PADDING } from './gridMetrics';
import { LaunchGrid } from './LaunchGrid';

const MESSAGE_HEIGHT = 320;

interface OpenFolderContentProps {
  folder: Folder;
  width: number;
}

export function OpenFolderContent({ folder, width }: OpenFolderContentProps): ReactElement {
  const { homeFolders } = useServices();
  const { fontScale } = useWindowDimensions();
  const appIndex = useAppStore((state) => state.appIndex);
  const isLoadingApps = useAppStore((state) => state.appListStatus === 'loading');
  const apps = useMemo(() => getInstalledApps(folder.appIds, appIndex), [folder.appIds, appIndex]);
  const { columns, iconShape, searchEnabled } = folder.styleJson;

  const [query, setQuery] = useState('');
  const matchingApps = useAppSearch(apps, searchEnabled ? query : '');

  const runAction = useExclusiveAction();
  const launchApp = (app: AppEntry): Promise<void> =>
    runAction(async () => {
      await homeFolders.launch(app.key);
      await homeFolders.closeOpenFolder();
    }, `Couldn’t open ${app.label}`);
  const launchFirstMatch = (): void => {
    const [firstMatch] = matchingApps;
    if (firstMatch && query.trim() !== '') void launchApp(firstMatch);
  };
  const openEditor = (): Promise<void> =>
    runAction(async () => {
      await homeFolders.openEditor(folder.id);
      await homeFolders.closeOpenFolder();
    }, 'Couldn’t open the editor');

  // The height follows all of the folder's apps, so that the window stays still during a search.
  const appCount = isLoadingApps ? folder.appIds.length : apps.length;
  const metrics = computeGridMetrics(columns, width, fontScale);
  const gridHeight =
    Math.ceil(appCount / metrics.columnCount) * metrics.cellHeight + 2 * GRID_PADDING;

  return (
    <>
      <View style={styles.header}>
        <Text variant="titleLarge" role="heading" numberOfLines={2} style={styles.title}>
          {folder.name}
        </Text>
        <IconAction icon="pencil-outline" label="Edit folder" onPress={openEditor} />
        <IconAction icon="close" label="Close" onPress={() => homeFolders.closeOpenFolder()} />
      </View>
      {searchEnabled && appCount > 0 && (
        <SearchField
          label="Search this folder"
          query={query}
          onChangeQuery={setQuery}
          onSubmit={launchFirstMatch}
        />
      )}
      <View style={[styles.body, { height: appCount > 0 ? gridHeight : MESSAGE_HEIGHT }]}>
        <AppListGuard isCompact>
          {apps.length === 0 && (
            <EmptyState
              graphic="apps"
              title={folder.appIds.length === 0 ? 'No apps yet' : 'No installed apps'}
              message="Add apps to open them from here."
            >
              <PillButton icon="plus" label="Add apps" onPress={openEditor} />
            </EmptyState>
          )}
          {apps.length > 0 && matchingApps.length === 0 && (
            <SecondaryText aria-live="polite" style={styles.noMatches}>
              No apps here match “{query.trim()}”.
            </SecondaryText>
          )}
          {matchingApps.length > 0 && (
            <LaunchGrid
              apps={matchingApps}
              iconShape={iconShape}
              metrics={metrics}
              onLaunch={launchApp}
            />
          )}
        </AppListGuard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingStart: SPACING.xl,
  },
  title: { flex: 1, marginVertical: SPACING.sm, fontWeight: '700' },
  body: { flexGrow: 1, flexShrink: 1, marginTop: SPACING.xs },
  noMatches: { padding: SPACING.xxl, textAlign: 'center' },
});
