import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardGrid } from '@/components/CardGrid';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { FolderIllustration } from '@/components/layout/FolderIllustration';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useServices } from '@/services/Services';
import { useAppActions, useAppStore } from '@/store/useAppStore';

import { DraftProvider } from '../draft/DraftProvider';
import { AppListNotice } from '../shared/AppListGuard';
import { FolderCard } from '../shared/FolderCard';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { NewFolderFlow } from './NewFolderFlow';

export function WidgetConfigurationScreen({ widgetId }: { widgetId: number }): ReactElement {
  const { homeFolders } = useServices();
  const folders = useAppStore((state) => state.folders);
  const { bindWidget } = useAppActions();
  const [isCreating, setIsCreating] = useState(false);

  const runAction = useExclusiveAction({ isSingleUse: true });
  const bindFolder = (folderId: string): Promise<void> =>
    runAction(() => bindWidget(widgetId, folderId));
  const stopCreating = (): void => setIsCreating(false);

  if (isCreating) {
    return (
      <DraftProvider source={{ kind: 'new' }} onClose={stopCreating}>
        <NewFolderFlow onSaved={bindFolder} onClose={stopCreating} />
      </DraftProvider>
    );
  }
  const newFolderButton = (
    <PillButton
      icon="plus"
      label="New folder"
      onPress={() => setIsCreating(true)}
      style={styles.newFolderButton}
    />
  );
  return (
    <Screen bottomActions={newFolderButton}>
      <TopBar
        title="Choose a folder"
        navigationIcon="close"
        onNavigate={() => homeFolders.cancelConfiguration(widgetId)}
      />
      <AppListNotice />
      {folders.length === 0 ? (
        <EmptyState
          graphic={<FolderIllustration />}
          title="No folders yet"
          message="Create one, and this widget will show it."
        />
      ) : (
        <CardGrid
          items={folders}
          renderCard={(folder, width) => (
            <FolderCard
              key={folder.id}
              folder={folder}
              width={width}
              onPress={() => bindFolder(folder.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newFolderButton: { flex: 1 },
});
