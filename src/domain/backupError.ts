import * as v from 'valibot';

import { MAX_APP_COUNT } from './folder';
import { MAX_NAME_LENGTH, nameSchema } from './names';

export type BackupError =
  | { code: 'tooLarge' | 'notUtf8' | 'notJson' | 'wrongFormat' | 'newerVersion' }
  | {
      code: 'invalidField';
      /** The folder or template that has the field; null for a field outside of them. */
      item: { kind: 'folder' | 'template'; index: number; name: string | null } | null;
      /** The key of the field in the file; null when the item itself is not an object. */
      field: string | null;
      reason: 'missing' | 'invalid' | 'tooManyApps' | 'nameTooLong';
    };

type InvalidFieldError = Extract<BackupError, { code: 'invalidField' }>;

const namedItemSchema = v.object({ name: v.pipe(nameSchema, v.nonEmpty()) });

function getIssueReason(
  issue: v.BaseIssue<unknown>,
  field: string | null,
): InvalidFieldError['reason'] {
  if (issue.input === undefined) return 'missing';
  if (field === 'appIds' && issue.type === 'max_length') return 'tooManyApps';
  if (field === 'name' && issue.type === 'check') return 'nameTooLong';
  return 'invalid';
}

export function convertIssueToBackupError(issue: v.BaseIssue<unknown>): InvalidFieldError {
  const path: v.IssuePathItem[] = issue.path ?? [];
  const [collectionSegment, itemSegment] = path;
  const isInItem = itemSegment?.type === 'array';
  const fieldKeys = (isInItem ? path.slice(2) : path).map((segment) => segment.key);
  const field = fieldKeys.filter((key) => typeof key === 'string').pop() ?? null;
  const reason = getIssueReason(issue, field);
  if (!isInItem) return { code: 'invalidField', item: null, field, reason };

  const namedItem = v.safeParse(namedItemSchema, itemSegment.value);
  const item = {
    kind: collectionSegment?.key === 'folders' ? ('folder' as const) : ('template' as const),
    index: itemSegment.key,
    name: namedItem.success ? namedItem.output.name : null,
  };
  return { code: 'invalidField', item, field, reason };
}

const FIELD_LABELS: Record<string, string> = {
  appIds: 'app list',
  styleJson: 'style',
  columns: 'column count',
  rows: 'row count',
  iconSizeDp: 'icon size',
  iconShape: 'icon shape',
  spacingDp: 'spacing',
  paddingDp: 'padding',
  showLabels: '“Show labels” setting',
  showHeader: '“Show name” setting',
  bgColor: 'background color',
  bgAlpha: 'transparency',
  cornerDp: 'corner radius',
  openMode: 'open mode',
  searchEnabled: 'search setting',
  createdAt: 'creation date',
  updatedAt: 'modification date',
  exportedAt: 'export date',
  folders: 'folder list',
  templates: 'template list',
  prefs: 'settings section',
  schemaVersion: 'settings version',
};

function describeItem(item: InvalidFieldError['item']): string {
  if (item === null) return 'The file';
  const kindLabel = item.kind === 'folder' ? 'Folder' : 'Template';
  return item.name === null
    ? `${kindLabel} number ${item.index + 1}`
    : `${kindLabel} “${item.name}”`;
}

function describeInvalidField({ item, field, reason }: InvalidFieldError): string {
  const subject = describeItem(item);
  if (field === null) return `${subject} is damaged.`;
  const fieldLabel = FIELD_LABELS[field] ?? field;
  switch (reason) {
    case 'missing':
      return `${subject} has no ${fieldLabel}.`;
    case 'invalid':
      return `${subject} has an invalid ${fieldLabel}.`;
    case 'tooManyApps':
      return `${subject} has more than ${MAX_APP_COUNT} apps.`;
    case 'nameTooLong':
      return `${subject} has a name longer than ${MAX_NAME_LENGTH} characters.`;
  }
}

/** Returns the cause in the user's words. */
export function describeBackupError(error: BackupError): string {
  switch (error.code) {
    case 'tooLarge':
      return 'It’s too large. A backup is 10 MB at most.';
    case 'notUtf8':
      return 'It isn’t UTF-8 text. If you edited a backup, save it again as UTF-8.';
    case 'notJson':
      return 'It isn’t JSON, or part of it is missing.';
    case 'wrongFormat':
      return 'It’s another app’s file.';
    case 'newerVersion':
      return 'It was made by a newer version of Foldlet. Update the app and try again.';
    case 'invalidField':
      return describeInvalidField(error);
  }
}
