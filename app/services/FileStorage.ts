/** The app's private files. Paths are absolute, with no scheme and no trailing slash. */
export type FileStorage = {
  documentDirectory: string;
  cacheDirectory: string;
  /** The file that `openDatabase` opens. */
  databasePath: string;
  /** Returns a URI that an image view can load. */
  getFileUri(path: string): string;
  /** Tests for a file or a directory. */
  hasPath(path: string): Promise<boolean>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the direct children, or none if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Moves a file or a directory. The parent of `targetPath` must exist, and `targetPath` must not. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** The parent of `targetPath` must exist, and `targetPath` must not. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes recursively, and accepts a missing `path`. */
  deletePath(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Decodes as UTF-8. */
  readText(path: string): Promise<string>;
  /** Encodes as UTF-8, and replaces an existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** Sums the sizes of the files directly in `path`, or returns 0 if `path` does not exist. */
  getDirectoryByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
};
