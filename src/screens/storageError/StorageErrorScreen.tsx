import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { createExportFileName } from '@/domain/backup';
import type { LoadFailure } from '@/storage/userDataStorage';
import { useAppStoreApi } from '@/store/useAppStore';

import { BackupImportPrompt } from '../backup/BackupImportPrompt';
import { useBackupImport } from '../backup/useBackupImport';
import { useFileExport } from '../backup/useFileExport';

const FAILURE_TEXTS: Record<LoadFailure['reason'], { title: string; cause: string }> = {
  readFailed: {
    title: 'Couldn’t open your folders',
    cause: 'Your phone’s storage didn’t respond. Restarting the phone can help.',
  },
  corrupt: {
    title: 'Your saved folders are damaged',
    cause: 'If Retry fails, export the raw data to keep a copy, then restore a backup.',
  },
  newerVersion: {
    title: 'Update Foldlet',
    cause: 'A newer version saved your folders. Install it to open them.',
  },
};

export function StorageErrorScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { state, actions } = useAppStoreApi();
  const { title, cause } = FAILURE_TEXTS[failure.reason];

  const showSnackbar = useShowSnackbar();
  const backupImport = useBackupImport();
  const rawExport = useFileExport(() => ({
    name: createExportFileName('raw-data', new Date()),
    text: JSON.stringify(failure.rawValues, null, 2),
  }));
  const retryLoad = async (): Promise<void> => {
    await actions.loadData();
    if (state.getState().loadFailure) showSnackbar({ message: 'Still can’t open your folders' });
  };

  return (
    <Screen>
      <EmptyState
        graphic="database-alert-outline"
        title={title}
        message={`${cause} Nothing was changed, and your widgets keep working.`}
      >
        <PillButton icon="refresh" label="Retry" onPress={retryLoad} />
        {failure.rawValues && (
          <PillButton
            variant="tonal"
            icon="content-save-outline"
            label="Export raw data"
            onPress={rawExport.saveFile}
          />
        )}
        <PillButton
          variant="text"
          label="Replace from a backup"
          onPress={backupImport.pickBackup}
        />
      </EmptyState>
      <BackupImportPrompt flow={backupImport} />
    </Screen>
  );
}
