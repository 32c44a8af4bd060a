export type PickedDocument = {
  /** A temporary copy, which the caller deletes. */
  path: string;
  fileName: string;
  byteCount: number;
};

export type DocumentPicker = {
  /** Returns null if the user cancels. */
  pickDocument(kind: 'backup' | 'spreadsheet'): Promise<PickedDocument | null>;
  /** Copies the file at `path` to where the user chooses, suggesting its file name. */
  saveDocument(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
};

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type ArchiveEntry = { path: string; uncompressedByteCount: number };

export type ZipArchiver = {
  /** Entry paths are relative to `sourceDirectory`. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Lists the files without extracting them. Rejects if the file is not a complete ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Creates `outputDirectory` if it is missing. */
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
};

export type ShareSheet = {
  /** Also resolves if the user cancels. */
  shareText(text: string): Promise<void>;
};
