import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/controls/ActionRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SecondaryText } from '@/components/SecondaryText';
import { SHEET_PADDING, SPACING } from '@/constants/tokens';
import { useAppStore } from '@/store/useAppStore';

import { TemplateRow } from '../shared/TemplateRow';

interface CreateFolderSheetProps {
  onCreateFolder: (templateId?: string) => void;
  onSuggestFolders: () => void;
  onClose: () => void;
}

export function CreateFolderSheet({
  onCreateFolder,
  onSuggestFolders,
  onClose,
}: CreateFolderSheetProps): ReactElement {
  const templates = useAppStore((state) => state.templates);

  const closeBefore = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <BottomSheet title="Create" onDismiss={onClose}>
      <ActionRow
        leading="folder-plus-outline"
        title="New folder"
        description="Start with the default look"
        onPress={closeBefore(() => onCreateFolder())}
      />
      <ActionRow
        leading="auto-fix"
        title="Suggest folders"
        description="Group your apps by category"
        onPress={closeBefore(onSuggestFolders)}
      />
      {templates.length > 0 && (
        <SecondaryText variant="labelLarge" role="heading" style={styles.heading}>
          From a template
        </SecondaryText>
      )}
      {templates.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          onPress={closeBefore(() => onCreateFolder(template.id))}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SHEET_PADDING,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
