import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '@/components/CardGrid';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SecondaryText } from '@/components/SecondaryText';
import { SPACING } from '@/constants/tokens';
import type { Folder } from '@/domain/folder';
import { formatCount } from '@/domain/formatCount';
import { suggestFolders } from '@/domain/suggestions';
import { useAppActions, useAppStore } from '@/store/useAppStore';

import { AppListGuard } from '../shared/AppListGuard';
import { FolderCard } from '../shared/FolderCard';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { useToggleSet } from '../shared/useToggleSet';

interface SuggestionsScreenProps {
  /** Opens the picker of a new folder, filtered to the apps in no folder. */
  onPickUnassignedApps: () => void;
  onClose: () => void;
}

export function SuggestionsScreen({
  onPickUnassignedApps,
  onClose,
}: SuggestionsScreenProps): ReactElement {
  const apps = useAppStore((state) => state.apps);
  const currentFolders = useAppStore((state) => state.folders);
  const { createFolders } = useAppActions();

  // Set during the write, so that the suggestions stay on screen while the screen closes.
  const [foldersBeforeWrite, setFoldersBeforeWrite] = useState<Folder[] | null>(null);
  const folders = foldersBeforeWrite ?? currentFolders;
  const { suggestions, remainingAppCount } = useMemo(
    () => suggestFolders(apps, folders),
    [apps, folders],
  );
  const excludedNames = useToggleSet();
  const selectedSuggestions = suggestions.filter(({ name }) => !excludedNames.values.has(name));
  const remainingText = formatCount(remainingAppCount, 'app');

  const runAction = useExclusiveAction({ isSingleUse: true });
  const createSelectedFolders = (): Promise<void> =>
    runAction(async () => {
      setFoldersBeforeWrite(currentFolders);
      await createFolders(selectedSuggestions).catch((error: unknown) => {
        setFoldersBeforeWrite(null);
        throw error;
      });
      onClose();
    });

  const pickButton = remainingAppCount > 0 && (
    <PillButton
      variant="tonal"
      icon="playlist-check"
      label="Pick from “In no folder”"
      onPress={onPickUnassignedApps}
    />
  );
  const createButton = (
    <PillButton
      label={`Create ${formatCount(selectedSuggestions.length, 'folder')}`}
      isDisabled={selectedSuggestions.length === 0}
      onPress={createSelectedFolders}
      style={styles.createButton}
    />
  );

  return (
    <Screen bottomActions={suggestions.length > 0 && createButton}>
      <TopBar title="Suggested folders" navigationIcon="close" onNavigate={onClose} />
      <AppListGuard>
        {suggestions.length === 0 ? (
          <EmptyState
            graphic="auto-fix"
            title="Nothing to suggest"
            message={
              remainingAppCount > 0
                ? `${remainingText} didn’t fit a category. You can group apps yourself.`
                : 'Every app is already in a folder.'
            }
          >
            {pickButton}
          </EmptyState>
        ) : (
          <CardGrid
            items={suggestions}
            header={
              <SecondaryText style={styles.introduction}>
                Your apps, grouped by category. Untick any folder you don’t want.
              </SecondaryText>
            }
            renderCard={(suggestion, width) => (
              <FolderCard
                key={suggestion.name}
                folder={suggestion}
                width={width}
                isChecked={!excludedNames.values.has(suggestion.name)}
                onPress={() => excludedNames.toggleValue(suggestion.name)}
              />
            )}
            footer={
              <View style={styles.footer}>
                {remainingAppCount > 0 && (
                  <SecondaryText>{remainingText} didn’t fit a category.</SecondaryText>
                )}
                {pickButton}
              </View>
            }
          />
        )}
      </AppListGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  createButton: { flex: 1 },
});
