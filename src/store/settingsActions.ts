import { applyBackup, type ImportMode } from '@/domain/backupImport';
import { EMPTY_USER_DATA, type ThemePreference, type UserData } from '@/domain/userData';

import type { Persistence } from './persistence';

export interface SettingsActions {
  setTheme(theme: ThemePreference): Promise<void>;
  /** Replace also recovers from unreadable stored data; Merge rejects in that state. */
  importBackup(backup: UserData, mode: ImportMode): Promise<void>;
}

export function createSettingsActions(
  { updateData, replaceData }: Persistence,
  createId: () => string,
): SettingsActions {
  return {
    setTheme: (theme) => updateData(({ prefs }) => ({ prefs: { ...prefs, theme } })),
    importBackup: (backup, mode) =>
      mode === 'merge'
        ? updateData((data) => applyBackup(data, backup, mode, createId))
        : replaceData(applyBackup(EMPTY_USER_DATA, backup, mode, createId)),
  };
}
