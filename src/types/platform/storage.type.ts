export type SqlValue = string | number | null;

/** One SQLite connection. Numbers bind as REAL, and only the first statement of `sql` runs. */
export interface SqlDatabase {
  /** Rejects with `diskFull` for SQLITE_FULL and `databaseUnreadable` for a corrupt file. */
  executeSql<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Absolute paths. They change between app updates, so they are never stored. */
export interface Directories {
  /** The meme files. Included in device backups. */
  library: string;
  /** Scratch files of the app alone. Emptied at launch. */
  temporary: string;
  /** The App Group container, shared with the share extension. */
  appGroup: string;
}

export interface DownloadLimits {
  timeoutMilliseconds: number;
  maxByteCount: number;
}

/** Methods reject with `fileMissing` for an absent source and `diskFull` for a full volume. */
export interface FileStore {
  directories: Directories;
  /** Returns a URI that an image view can load. */
  getFileUri(path: string): string;
  pathExists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Reads the first `maxByteCount` bytes, or the whole file when it is shorter. */
  readBytes(path: string, maxByteCount: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Writes UTF-8 and replaces an existing file atomically. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hex, computed off the JavaScript thread. */
  hashFile(path: string): Promise<string>;
  /** Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. An absent path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Creates missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the directory's direct children. */
  listDirectory(path: string): Promise<string[]>;
  /**
   * Sends no cookie. Rejects with `fileTooLarge` past `maxByteCount`, and with `downloadFailed` on
   * a timeout, a network error or a non-2xx status. A rejection leaves no file.
   */
  downloadFile(url: string, destinationPath: string, limits: DownloadLimits): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Archiver {
  /** Writes a ZIP that holds each source file under its base name. */
  createArchive(
    sourcePaths: string[],
    archivePath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Returns the total size of the entries. Rejects with `archiveDamaged`. */
  getUncompressedByteCount(archivePath: string): Promise<number>;
  /**
   * Returns the paths of the extracted regular files, relative to `outputDirectory`. Writes nothing
   * outside that directory and follows no link. Rejects with `archiveDamaged` or `diskFull`.
   */
  extractArchive(archivePath: string, outputDirectory: string): Promise<string[]>;
}
