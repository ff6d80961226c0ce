/** Paths are absolute and have no URI scheme. */
export interface FileSystem {
  /** Persistent app storage. Its path can change between launches, so never store it. */
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns a URI that `Image` can load. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Compares the contents of two existing files. */
  areFilesEqual(pathA: string, pathB: string): Promise<boolean>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Recursive and idempotent. */
  makeDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Resolves when `path` does not exist. */
  remove(path: string): Promise<void>;
}

export interface ShareSheet {
  /** `path` must be in the cache directory. Resolves when the sheet closes, also on cancel. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PickedDocument {
  /** The file's name as the user sees it. */
  name: string;
  /** A copy in the cache directory, which the caller removes. */
  path: string;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
}

export interface ArchiveEntry {
  name: string;
  /** Uncompressed size. */
  sizeBytes: number;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface Archive {
  /** Zips the contents of `sourceDirectory`, with entry names relative to it. */
  create(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Reads the central directory without extracting. Rejects when the file is not a complete ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extract(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}
