import { createUserData } from '@/domain/__tests__/builders';
import { serializeBackup } from '@/domain/backup';

import { createSampleApp } from '../../dev/samples/createSampleApp';

export const WRITE_FAILURE_MESSAGE = "Couldn't save — try again";

/** Returns the apps "app0", "app1" and so on, whose keys `createNumberedKeys` returns. */
export const createNumberedApps = (count) =>
  Array.from({ length: count }, (_, index) => createSampleApp(`app${index}`));

export const CATEGORIZED_APPS = [
  createSampleApp('Chat', { category: 'social' }),
  createSampleApp('Forum', { category: 'social' }),
  createSampleApp('Docs', { category: 'productivity' }),
  createSampleApp('Mail', { category: 'productivity' }),
  createSampleApp('Notes', { category: 'productivity' }),
  createSampleApp('Bank'),
];

export const createBackupText = (fields) =>
  serializeBackup(createUserData(fields), new Date(2026, 2, 14, 12));
