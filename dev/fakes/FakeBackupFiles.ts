import type {
  BackupFileService,
  ExportFile,
  PickedFile,
  ShareResult,
} from '@/services/BackupFileService';

/** Records exported files, and returns `pickedFile` from the picker. */
export class FakeBackupFiles implements BackupFileService {
  readonly sharedFiles: ExportFile[] = [];
  readonly savedFiles: ExportFile[] = [];
  lastExportedText = '';
  isSharingAvailable = true;
  /** Null simulates a cancelled picker. */
  pickedFile: PickedFile | null = null;

  setPickedBytes(bytes: Uint8Array): void {
    this.pickedFile = { byteCount: bytes.length, readBytes: async () => bytes };
  }

  setPickedText(text: string): void {
    this.setPickedBytes(new TextEncoder().encode(text));
  }

  async shareFile(file: ExportFile): Promise<ShareResult> {
    if (!this.isSharingAvailable) {
      return { status: 'unavailable', path: `file:///data/user/0/foldlet/cache/${file.name}` };
    }
    this.sharedFiles.push(file);
    this.lastExportedText = file.text;
    return { status: 'shared' };
  }

  async saveFile(file: ExportFile): Promise<'saved' | 'cancelled'> {
    this.savedFiles.push(file);
    this.lastExportedText = file.text;
    return 'saved';
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }
}
