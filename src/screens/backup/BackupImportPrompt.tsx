import type { ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Dialog } from '@/components/overlays/Dialog';
import type { Backup } from '@/domain/backup';
import { describeBackupError } from '@/domain/backupError';
import { countOrphanedWidgets } from '@/domain/widgetBinding';
import type { AppState } from '@/store/appState';
import { useAppStore } from '@/store/useAppStore';

import { describeOrphanedWidgets } from '../shared/orphanedWidgets';
import { describeDataCounts, type BackupImport } from './useBackupImport';

function describeDeletion(state: AppState): string {
  if (state.loadFailure) return 'Deletes the data that can’t be read.';
  if (state.folders.length + state.templates.length === 0) return 'There is nothing to delete.';
  return `Deletes your ${describeDataCounts(state)} first.`;
}

function describeReplacement(state: AppState, backup: Backup): string {
  const orphanCount = countOrphanedWidgets(state.bindings, backup.folders);
  return `${describeDeletion(state)}${describeOrphanedWidgets(orphanCount)} Uses the backup’s theme.`;
}

function ImportModeSheet({ backup, flow }: { backup: Backup; flow: BackupImport }): ReactElement {
  const canMerge = useAppStore((state) => state.loadFailure === null);
  const replacementText = useAppStore((state) => describeReplacement(state, backup));
  const exportDate = new Date(backup.exportedAt).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });

  return (
    <BottomSheet
      title="Restore this backup?"
      description={`${describeDataCounts(backup)}\nExported ${exportDate}`}
      onDismiss={flow.cancelImport}
    >
      {canMerge && (
        <ActionRow
          leading="call-merge"
          title="Merge"
          description="Adds them and keeps everything you have."
          onPress={() => flow.confirmImport(backup, 'merge')}
        />
      )}
      <ActionRow
        leading="swap-horizontal"
        title="Replace all"
        description={replacementText}
        isDestructive
        onPress={() => flow.confirmImport(backup, 'replace')}
      />
      <ActionRow leading="close" title="Cancel" onPress={flow.cancelImport} />
    </BottomSheet>
  );
}

/** Shows the outcome of `flow.pickBackup`: the choice of import mode, or the file's error. */
export function BackupImportPrompt({ flow }: { flow: BackupImport }): ReactElement | null {
  const { parseResult } = flow;
  if (!parseResult) return null;
  if (parseResult.ok) return <ImportModeSheet backup={parseResult.backup} flow={flow} />;
  return (
    <Dialog
      title="This file isn't a valid backup"
      message={describeBackupError(parseResult.error)}
      dismissLabel="OK"
      onDismiss={flow.cancelImport}
    />
  );
}
