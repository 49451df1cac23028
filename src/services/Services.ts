import { createContext, useContext } from 'react';

import type { BackupFileService } from './BackupFileService';
import type { HomeFolders } from './HomeFolders';
import type { KeyValueStorage } from './KeyValueStorage';

export interface Services {
  homeFolders: HomeFolders;
  storage: KeyValueStorage;
  backupFiles: BackupFileService;
  /** Returns a new UUID. */
  createId: () => string;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
