import { useState } from 'react';

import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import type { ExportFile } from '@/services/BackupFileService';
import { useServices } from '@/services/Services';

import { useExclusiveAction } from '../shared/useExclusiveAction';

export interface FileExport {
  shareFile: () => void;
  saveFile: () => void;
  /** The path of the exported file when sharing was unavailable. */
  unsharedPath: string | null;
  clearUnsharedPath: () => void;
}

export function useFileExport(createFile: () => ExportFile): FileExport {
  const { backupFiles } = useServices();
  const showSnackbar = useShowSnackbar();
  const runAction = useExclusiveAction();
  const [unsharedPath, setUnsharedPath] = useState<string | null>(null);

  return {
    shareFile: () =>
      runAction(async () => {
        const result = await backupFiles.shareFile(createFile());
        if (result.status === 'unavailable') setUnsharedPath(result.path);
      }),
    saveFile: () =>
      runAction(async () => {
        if ((await backupFiles.saveFile(createFile())) === 'saved') {
          showSnackbar({ message: 'File saved' });
        }
      }),
    unsharedPath,
    clearUnsharedPath: () => setUnsharedPath(null),
  };
}
