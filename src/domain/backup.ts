import { attempt } from 'es-toolkit/util/attempt';
import * as v from 'valibot';

import { convertIssueToBackupError, type BackupError } from './backupError';
import { fillEmptyNames } from './names';
import { userDataSchema, type UserData } from './userData';

const BACKUP_FORMAT = 'folder-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 10_000_000;

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

const backupSchema = v.object({
  ...formatSchema.entries,
  version: v.literal(BACKUP_VERSION),
  exportedAt: v.pipe(
    v.string(),
    v.check((text) => /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text))),
  ),
  ...userDataSchema.entries,
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupParseResult = { ok: true; backup: Backup } | { ok: false; error: BackupError };

/** Validates a whole backup file and normalizes it as a save does. Never throws. */
export function parseBackup(bytes: Uint8Array): BackupParseResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { ok: false, error: { code: 'tooLarge' } };

  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) return { ok: false, error: { code: 'notUtf8' } };

  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) return { ok: false, error: { code: 'notJson' } };
  if (!v.is(formatSchema, json)) return { ok: false, error: { code: 'wrongFormat' } };
  if (v.is(newerVersionSchema, json)) return { ok: false, error: { code: 'newerVersion' } };

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return { ok: false, error: convertIssueToBackupError(result.issues[0]) };
  return {
    ok: true,
    backup: {
      ...result.output,
      folders: fillEmptyNames('Folder', result.output.folders),
      templates: fillEmptyNames('Template', result.output.templates),
    },
  };
}

export function serializeBackup({ folders, templates, prefs }: UserData, exportDate: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: exportDate.toISOString(),
    folders,
    templates,
    prefs,
  };
  return JSON.stringify(backup, null, 2);
}

/** Returns a name such as `foldlet-backup-2027-01-31.json`, with `date` in local time. */
export function createExportFileName(contentName: 'backup' | 'raw-data', date: Date): string {
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return `foldlet-${contentName}-${dateText}.json`;
}
