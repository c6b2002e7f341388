export interface PickedFile {
  /** Known before the file is read. */
  sizeBytes: number;
  /** Decodes the file as UTF-8, once. The text may start with a byte order mark. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes UTF-8 text to the export directory and returns a URI for `shareFile`. */
  writeExportFile(fileName: string, text: string): Promise<string>;
  deleteExportFiles(): Promise<void>;
  /** Opens the system document picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
