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
  isSharingAvailable = true;
  /** Null simulates a cancelled picker. */
  pickedFile: PickedFile | null = null;

  setPickedText(text: string): void {
    const bytes = new TextEncoder().encode(text);
    this.pickedFile = { byteCount: bytes.length, readBytes: async () => bytes };
  }

  async shareFile(file: ExportFile): Promise<ShareResult> {
    if (!this.isSharingAvailable) {
      return { status: 'unavailable', path: `file:///data/user/0/foldlet/cache/${file.name}` };
    }
    this.sharedFiles.push(file);
    return { status: 'shared' };
  }

  async saveFile(file: ExportFile): Promise<'saved' | 'cancelled'> {
    this.savedFiles.push(file);
    return 'saved';
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }
}
