import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { Services } from '../Services';
import { deviceBackupFiles } from './deviceBackupFiles';
import { deviceHomeFolders } from './deviceHomeFolders';

export const deviceServices: Services = {
  homeFolders: deviceHomeFolders,
  storage: AsyncStorage,
  backupFiles: deviceBackupFiles,
  createId: randomUUID,
  openAppSettings: () => Linking.openSettings(),
};
