/** Positioned reads from one open file. */
export interface RandomAccessFile {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface StoredFile {
  path: string;
  byteCount: number;
  modifiedAt: number;
}

/**
 * One of the app's own directories. A `path` is relative to it, because iOS moves the app's
 * container on update. Writing creates missing parent directories.
 */
export interface FileStorage {
  /** The result is valid only in this process: never store it. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns the files directly in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  openFile(path: string): Promise<RandomAccessFile>;
  /** Copies an external file without holding it in memory. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the MD5 in hexadecimal, the only streaming hash that the phone computes natively. */
  hashFile(path: string): Promise<string>;
  /** Returns the MD5 in hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  getFreeByteCount(): Promise<number>;
}

/** Opens `path` for the duration of `operation`. */
export async function readStoredFile<Result>(
  fileStorage: FileStorage,
  path: string,
  operation: (file: RandomAccessFile) => Promise<Result>,
): Promise<Result> {
  const file = await fileStorage.openFile(path);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}
