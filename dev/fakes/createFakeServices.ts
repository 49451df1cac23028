import type { AppEntry } from '@/domain/apps';
import type { Services } from '@/services/Services';

import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeHomeFolders } from './FakeHomeFolders';
import { FakeStorage } from './FakeStorage';

export interface FakeServices extends Services {
  homeFolders: FakeHomeFolders;
  storage: FakeStorage;
  backupFiles: FakeBackupFiles;
}

export function createFakeServices(apps: AppEntry[]): FakeServices {
  return {
    homeFolders: new FakeHomeFolders(apps),
    storage: new FakeStorage(),
    backupFiles: new FakeBackupFiles(),
    openAppSettings: async () =>
      console.info('openAppSettings: there are no system settings here.'),
    createId: () => crypto.randomUUID(),
  };
}
