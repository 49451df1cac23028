import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '@/components/CardGrid';
import { PillButton } from '@/components/controls/PillButton';
import { SelectAllRow } from '@/components/controls/SelectAllRow';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { SecondaryText } from '@/components/SecondaryText';
import { SPACING } from '@/constants/tokens';
import type { Folder } from '@/domain/folder';
import { formatCount } from '@/domain/formatCount';
import { mergeTemplateStyle } from '@/domain/template';
import { useAppActions, useAppStore } from '@/store/useAppStore';

import { AppListNotice } from '../shared/AppListGuard';
import { FolderCard } from '../shared/FolderCard';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useToggleSet } from '../shared/useToggleSet';

interface RestyleScreenProps {
  templateId: string;
  onClose: () => void;
}

export function RestyleScreen({ templateId, onClose }: RestyleScreenProps): ReactElement {
  const template = useAppStore((state) => state.templates.find(({ id }) => id === templateId));
  const folders = useAppStore((state) => state.folders);
  const { setFolderStyles } = useAppActions();

  const selection = useToggleSet();
  const [keepColor, setKeepColor] = useState(false);
  const [keepGrid, setKeepGrid] = useState(false);

  const showSnackbar = useShowSnackbar();
  const runApplyAction = useExclusiveAction({ isSingleUse: true });
  const runUndoAction = useExclusiveAction();

  if (!template) return <NotFoundScreen subject="Template" onClose={onClose} />;

  const selectedFolders = folders.filter((folder) => selection.values.has(folder.id));
  const selectionText = formatCount(selectedFolders.length, 'folder');

  const restyleFolder = (folder: Folder): Folder => ({
    ...folder,
    styleJson: mergeTemplateStyle(folder.styleJson, template.style, { keepColor, keepGrid }),
  });
  const writeStyles = (styledFolders: Folder[]): Promise<void> =>
    setFolderStyles(new Map(styledFolders.map((folder) => [folder.id, folder.styleJson])));
  const applyStyle = (): Promise<void> =>
    runApplyAction(async () => {
      await writeStyles(selectedFolders.map(restyleFolder));
      onClose();
      showSnackbar({
        message: `Applied “${template.name}” to ${selectionText}`,
        action: { label: 'Undo', onPress: () => runUndoAction(() => writeStyles(selectedFolders)) },
      });
    });

  const header = (
    <View>
      <SecondaryText style={styles.introduction}>
        Choose the folders that get the look of “{template.name}”. Their apps stay as they are.
      </SecondaryText>
      <AppListNotice />
      <SwitchRow label="Keep each folder’s color" value={keepColor} onChange={setKeepColor} />
      <SwitchRow label="Keep each folder’s grid" value={keepGrid} onChange={setKeepGrid} />
      <SelectAllRow
        summary={`${selectedFolders.length} of ${folders.length} selected`}
        isAllSelected={selectedFolders.length === folders.length}
        onChange={(isAll) => selection.replaceValues(isAll ? folders.map(({ id }) => id) : [])}
      />
    </View>
  );
  const applyButton = (
    <PillButton
      label={selectedFolders.length === 0 ? 'Apply' : `Apply to ${selectionText}`}
      isDisabled={selectedFolders.length === 0}
      onPress={applyStyle}
      style={styles.applyButton}
    />
  );

  return (
    <Screen bottomActions={folders.length > 0 && applyButton}>
      <TopBar title="Apply look" navigationIcon="close" onNavigate={onClose} />
      {folders.length === 0 ? (
        <EmptyState
          graphic="folder-outline"
          title="No folders to restyle"
          message="Create a folder first, or start one from this template."
        />
      ) : (
        <CardGrid
          items={folders}
          header={header}
          renderCard={(folder, width) => (
            <FolderCard
              key={folder.id}
              folder={selection.values.has(folder.id) ? restyleFolder(folder) : folder}
              width={width}
              isChecked={selection.values.has(folder.id)}
              onPress={() => selection.toggleValue(folder.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  applyButton: { flex: 1 },
});
