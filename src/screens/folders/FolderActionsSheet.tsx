import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Dialog } from '@/components/overlays/Dialog';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import type { Folder } from '@/domain/folder';
import { createDuplicateName } from '@/domain/names';
import { countBoundWidgets } from '@/domain/widgetBinding';
import { useAppActions, useAppStore } from '@/store/useAppStore';

import { useRequestPin } from '../pinning/PinProvider';
import { describeOrphanedWidgets } from '../shared/orphanedWidgets';
import { useExclusiveAction } from '../shared/useExclusiveAction';

interface FolderActionsSheetProps {
  folder: Folder;
  onClose: () => void;
}

export function FolderActionsSheet({ folder, onClose }: FolderActionsSheetProps): ReactElement {
  const widgetCount = useAppStore((state) => countBoundWidgets(state.bindings, folder.id));
  const actions = useAppActions();
  const requestPin = useRequestPin();
  const showSnackbar = useShowSnackbar();
  const runAction = useExclusiveAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const pinFolder = (): void => {
    onClose();
    void requestPin(folder.id);
  };
  const duplicateFolder = (): Promise<void> =>
    runAction(async () => {
      await actions.duplicateFolder(folder);
      onClose();
      showSnackbar({ message: `Created “${createDuplicateName(folder.name)}”` });
    });
  const deleteFolder = (): Promise<void> =>
    runAction(async () => {
      await actions.deleteFolder(folder.id);
      onClose();
    });

  if (isConfirmingDeletion) {
    return (
      <Dialog
        title={`Delete “${folder.name}”?`}
        message={`Its apps stay on your phone.${describeOrphanedWidgets(widgetCount)}`}
        confirmButton={{ label: 'Delete', variant: 'destructive', onPress: deleteFolder }}
        onDismiss={onClose}
      />
    );
  }
  return (
    <BottomSheet title={folder.name} onDismiss={onClose}>
      <ActionRow leading="home-plus-outline" title="Place on home screen" onPress={pinFolder} />
      <ActionRow leading="content-copy" title="Duplicate" onPress={duplicateFolder} />
      <ActionRow
        leading="trash-can-outline"
        title="Delete"
        isDestructive
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </BottomSheet>
  );
}
