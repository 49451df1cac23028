import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardGrid } from '@/components/CardGrid';
import { PillButton } from '@/components/controls/PillButton';
import { playDragHaptic } from '@/components/haptics';
import { EmptyState } from '@/components/layout/EmptyState';
import { FolderIllustration } from '@/components/layout/FolderIllustration';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SecondaryText } from '@/components/SecondaryText';
import { SPACING } from '@/constants/tokens';
import type { Folder } from '@/domain/folder';
import { formatCount } from '@/domain/formatCount';
import { useAppStore } from '@/store/useAppStore';

import { BackupImportPrompt } from '../backup/BackupImportPrompt';
import { useBackupImport } from '../backup/useBackupImport';
import { useRequestPin } from '../pinning/PinProvider';
import { AppListNotice } from '../shared/AppListGuard';
import { FolderCard } from '../shared/FolderCard';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { BindingStatus } from './BindingStatus';
import { CREATE_BUTTON_CLEARANCE, CreateFolderButton } from './CreateFolderButton';
import { CreateFolderSheet } from './CreateFolderSheet';
import { FolderActionsSheet } from './FolderActionsSheet';

interface FoldersScreenProps {
  onCreateFolder: (templateId?: string) => void;
  onEditFolder: (folderId: string) => void;
  onSuggestFolders: () => void;
  onOpenSettings: () => void;
}

function describeFolders(folderCount: number, boundCount: number): string {
  if (folderCount === 0) return 'Your apps, one tap away';
  const folderText = formatCount(folderCount, 'folder');
  return boundCount === 0 ? folderText : `${folderText} · ${boundCount} on your home screen`;
}

export function FoldersScreen({
  onCreateFolder,
  onEditFolder,
  onSuggestFolders,
  onOpenSettings,
}: FoldersScreenProps): ReactElement {
  const folders = useAppStore((state) => state.folders);
  const bindings = useAppStore((state) => state.bindings);
  const hasTemplates = useAppStore((state) => state.templates.length > 0);
  const boundFolderIds = new Set(bindings.map((binding) => binding.folderId));
  const boundCount = folders.filter((folder) => boundFolderIds.has(folder.id)).length;

  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  const [selectedFolder, setSelectedFolder] = useState<Folder | null>(null);

  const backupImport = useBackupImport();
  const requestPin = useRequestPin();
  const runAction = useExclusiveAction();
  const openCreateSheet = (): void => setIsCreateSheetOpen(true);

  const renderCard = (folder: Folder, width: number): ReactElement => (
    <FolderCard
      key={folder.id}
      folder={folder}
      width={width}
      onPress={() => onEditFolder(folder.id)}
      onLongPress={() => {
        playDragHaptic();
        setSelectedFolder(folder);
      }}
    >
      <BindingStatus
        folderName={folder.name}
        isBound={boundFolderIds.has(folder.id)}
        cardWidth={width}
        onRequestPin={() => runAction(() => requestPin(folder.id))}
      />
    </FolderCard>
  );

  return (
    <Screen hasTabBar>
      <TabHeader
        title="Folders"
        summary={describeFolders(folders.length, boundCount)}
        onOpenSettings={onOpenSettings}
      />
      <AppListNotice />
      {folders.length === 0 ? (
        <EmptyState
          graphic={<FolderIllustration />}
          title="No folders yet"
          message="Group the apps you use together and open them straight from your home screen."
        >
          <PillButton
            icon="plus"
            label="Create"
            onPress={hasTemplates ? openCreateSheet : () => onCreateFolder()}
          />
          <PillButton
            variant="tonal"
            icon="auto-fix"
            label="Suggest folders"
            onPress={onSuggestFolders}
          />
          <PillButton variant="text" label="Restore a backup" onPress={backupImport.pickBackup} />
        </EmptyState>
      ) : (
        <>
          <CardGrid
            items={folders}
            renderCard={renderCard}
            footer={
              <SecondaryText variant="bodySmall" style={styles.hint}>
                Touch and hold a folder to duplicate or delete it.
              </SecondaryText>
            }
          />
          <CreateFolderButton onPress={openCreateSheet} />
        </>
      )}
      {isCreateSheetOpen && (
        <CreateFolderSheet
          onCreateFolder={onCreateFolder}
          onSuggestFolders={onSuggestFolders}
          onClose={() => setIsCreateSheetOpen(false)}
        />
      )}
      {selectedFolder && (
        <FolderActionsSheet folder={selectedFolder} onClose={() => setSelectedFolder(null)} />
      )}
      <BackupImportPrompt flow={backupImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    textAlign: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: CREATE_BUTTON_CLEARANCE,
  },
});
