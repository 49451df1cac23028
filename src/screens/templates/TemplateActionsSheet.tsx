import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Dialog } from '@/components/overlays/Dialog';
import { NameDialog } from '@/components/overlays/NameDialog';
import type { Template } from '@/domain/template';
import { useAppActions } from '@/store/useAppStore';

import { describeTemplateKind } from '../shared/templatePreview';
import { useExclusiveAction } from '../shared/useExclusiveAction';

interface TemplateActionsSheetProps {
  template: Template;
  onCreateFolder: (templateId: string) => void;
  onRestyleFolders: (templateId: string) => void;
  onClose: () => void;
}

export function TemplateActionsSheet({
  template,
  onCreateFolder,
  onRestyleFolders,
  onClose,
}: TemplateActionsSheetProps): ReactElement {
  const { renameTemplate, deleteTemplate } = useAppActions();
  const runAction = useExclusiveAction();
  const [step, setStep] = useState<'actions' | 'rename' | 'delete'>('actions');

  const closeAndNavigate = (navigate: (templateId: string) => void): void => {
    onClose();
    navigate(template.id);
  };
  const writeAndClose = (write: () => Promise<void>): Promise<void> =>
    runAction(() => write().then(onClose));

  if (step === 'rename') {
    return (
      <NameDialog
        title="Rename template"
        confirmLabel="Rename"
        initialName={template.name}
        onConfirm={(name) => writeAndClose(() => renameTemplate(template, name))}
        onDismiss={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <Dialog
        title={`Delete “${template.name}”?`}
        message="Folders made from this template stay as they are."
        confirmButton={{
          label: 'Delete',
          variant: 'destructive',
          onPress: () => writeAndClose(() => deleteTemplate(template.id)),
        }}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={template.name}
      description={describeTemplateKind(template)}
      onDismiss={onClose}
    >
      <ActionRow
        leading="folder-plus-outline"
        title="New folder from template"
        onPress={() => closeAndNavigate(onCreateFolder)}
      />
      <ActionRow
        leading="palette-outline"
        title="Apply look to folders…"
        onPress={() => closeAndNavigate(onRestyleFolders)}
      />
      <ActionRow leading="pencil-outline" title="Rename" onPress={() => setStep('rename')} />
      <ActionRow
        leading="trash-can-outline"
        title="Delete"
        isDestructive
        onPress={() => setStep('delete')}
      />
    </BottomSheet>
  );
}
