import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import homeFoldersModule from '../../../modules/home-folders';
import type { BackupFileService } from '../BackupFileService';

export const deviceBackupFiles: BackupFileService = {
  async shareFile({ name, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    if (!(await isAvailableAsync())) return { status: 'unavailable', path: file.uri };
    await shareAsync(file.uri, { mimeType: 'application/json', dialogTitle: name });
    return { status: 'shared' };
  },

  async saveFile({ name, text }) {
    return (await homeFoldersModule.saveDocument(name, text)) ? 'saved' : 'cancelled';
  },

  async pickFile() {
    // Cloud drives mislabel JSON, so every type is offered. A copy to the cache directory would
    // read an oversized file before its size could be refused.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return { byteCount: asset.size ?? null, readBytes: () => new File(asset.uri).bytes() };
  },
};
