import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { createFolder, encodeText } from '@/domain/__tests__/builders';
import { createWidgetFolder } from '@/domain/widgetFolder';
import { deviceBackupFiles } from '@/services/device/deviceBackupFiles';
import { deviceHomeFolders } from '@/services/device/deviceHomeFolders';

import homeFoldersModule from '../modules/home-folders';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('../modules/home-folders', () => ({ pushFolders: jest.fn(), saveDocument: jest.fn() }));

const EXPORT_FILE = { name: 'backup.json', text: '{}' };
const CACHE_URI = 'file:///cache/backup.json';
const textsByUri = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  textsByUri.clear();
  File.mockImplementation((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      write: (text) => textsByUri.set(uri, text),
      bytes: async () => encodeText(textsByUri.get(uri)),
    };
  });
});

describe('shareFile', () => {
  test('writes to the cache directory and shares that file as JSON', async () => {
    isAvailableAsync.mockResolvedValue(true);
    await deviceBackupFiles.shareFile(EXPORT_FILE);
    expect(textsByUri.get(CACHE_URI)).toBe('{}');
    expect(shareAsync).toHaveBeenCalledWith(
      CACHE_URI,
      expect.objectContaining({ mimeType: 'application/json' }),
    );
  });

  test('returns the path when sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await deviceBackupFiles.shareFile(EXPORT_FILE)).toEqual({
      status: 'unavailable',
      path: CACHE_URI,
    });
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test.each([
  [true, 'saved'],
  [false, 'cancelled'],
])('saveFile maps the native result %s to "%s"', async (nativeResult, expectedResult) => {
  homeFoldersModule.saveDocument.mockResolvedValue(nativeResult);
  expect(await deviceBackupFiles.saveFile(EXPORT_FILE)).toBe(expectedResult);
});

describe('pickFile', () => {
  const uri = 'content://documents/1';

  function pickAsset(asset) {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    return deviceBackupFiles.pickFile();
  }

  test('offers every file type and makes no copy', async () => {
    await pickAsset({ uri });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceBackupFiles.pickFile()).toBeNull();
  });

  test('reports the size without opening the file', async () => {
    expect((await pickAsset({ uri, size: 2 })).byteCount).toBe(2);
    expect(File).not.toHaveBeenCalled();
  });

  test('reports a missing size as null', async () => {
    expect((await pickAsset({ uri })).byteCount).toBeNull();
  });

  test('reads the bytes of the picked file', async () => {
    textsByUri.set(uri, '{}');
    const file = await pickAsset({ uri });
    expect(await file.readBytes()).toEqual(encodeText('{}'));
  });
});

test('pushFolders hands the native module one JSON string', async () => {
  const folders = [createWidgetFolder(createFolder())];
  await deviceHomeFolders.pushFolders(folders);
  expect(JSON.parse(homeFoldersModule.pushFolders.mock.lastCall[0])).toEqual(folders);
});
