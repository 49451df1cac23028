import type { ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { Dialog } from '@/components/overlays/Dialog';
import { createExportFileName, serializeBackup } from '@/domain/backup';
import { useAppStoreApi } from '@/store/useAppStore';

import { BackupImportPrompt } from '../backup/BackupImportPrompt';
import { useBackupImport } from '../backup/useBackupImport';
import { useFileExport } from '../backup/useFileExport';
import { SettingsSection } from './SettingsSection';

export function BackupSection(): ReactElement {
  const { state } = useAppStoreApi();
  const backupImport = useBackupImport();
  const backupExport = useFileExport(() => {
    const exportDate = new Date();
    return {
      name: createExportFileName('backup', exportDate),
      text: serializeBackup(state.getState(), exportDate),
    };
  });

  return (
    <SettingsSection title="Backup">
      <ActionRow
        leading="share-variant-outline"
        title="Export backup"
        description="Share the file. Your folders reach a new phone only through a backup."
        onPress={backupExport.shareFile}
      />
      <ActionRow
        leading="content-save-outline"
        title="Save backup to…"
        description="Choose where to keep the file."
        onPress={backupExport.saveFile}
      />
      <ActionRow
        leading="tray-arrow-down"
        title="Import backup"
        description="Merge it, or replace everything."
        onPress={backupImport.pickBackup}
      />
      {backupExport.unsharedPath && (
        <Dialog
          title="Sharing isn’t available"
          message={`The backup was written to:\n${backupExport.unsharedPath}`}
          dismissLabel="Close"
          confirmButton={{
            label: 'Save to…',
            onPress: () => {
              backupExport.clearUnsharedPath();
              backupExport.saveFile();
            },
          }}
          onDismiss={backupExport.clearUnsharedPath}
        />
      )}
      <BackupImportPrompt flow={backupImport} />
    </SettingsSection>
  );
}
