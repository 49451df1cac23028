export interface ExportFile {
  name: string;
  text: string;
}

export interface PickedFile {
  /** Null when the file's provider reports no size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export type ShareResult = { status: 'shared' } | { status: 'unavailable'; path: string };

export interface BackupFileService {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareFile(file: ExportFile): Promise<ShareResult>;
  /** Asks the user for a location and writes `file` there. */
  saveFile(file: ExportFile): Promise<'saved' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
