import { useState } from 'react';

import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  type Backup,
  type BackupParseResult,
} from '@/domain/backup';
import type { ImportMode } from '@/domain/backupImport';
import { formatCount } from '@/domain/formatCount';
import type { UserData } from '@/domain/userData';
import type { PickedFile } from '@/services/BackupFileService';
import { useServices } from '@/services/Services';
import { useAppActions } from '@/store/useAppStore';

import { useExclusiveAction } from '../shared/useExclusiveAction';

export interface BackupImport {
  /** The validated file that awaits the user's decision. */
  parseResult: BackupParseResult | null;
  pickBackup: () => void;
  confirmImport: (backup: Backup, mode: ImportMode) => void;
  cancelImport: () => void;
}

export function describeDataCounts({
  folders,
  templates,
}: Pick<UserData, 'folders' | 'templates'>): string {
  const counts = [
    folders.length > 0 && formatCount(folders.length, 'folder'),
    templates.length > 0 && formatCount(templates.length, 'template'),
  ].filter(Boolean);
  return counts.length > 0 ? counts.join(' and ') : '0 folders';
}

async function readBackup(file: PickedFile): Promise<BackupParseResult> {
  if (file.byteCount !== null && file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    return { ok: false, error: { code: 'tooLarge' } };
  }
  return parseBackup(await file.readBytes());
}

export function useBackupImport(): BackupImport {
  const { backupFiles } = useServices();
  const { importBackup } = useAppActions();
  const showSnackbar = useShowSnackbar();
  const runAction = useExclusiveAction();
  const [parseResult, setParseResult] = useState<BackupParseResult | null>(null);

  return {
    parseResult,
    pickBackup: () =>
      runAction(async () => {
        const file = await backupFiles.pickFile();
        if (file) setParseResult(await readBackup(file));
      }, 'Couldn’t read that file — try again'),
    confirmImport: (backup, mode) =>
      runAction(async () => {
        await importBackup(backup, mode);
        setParseResult(null);
        showSnackbar({ message: `Restored ${describeDataCounts(backup)}` });
      }),
    cancelImport: () => setParseResult(null),
  };
}
