import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '../../src/services/files';
import { createFailureInjector, type FailureControls } from './failures';

export const DOCUMENT_DIRECTORY = '/app/documents';
export const CACHE_DIRECTORY = '/app/cache';

/** A file is a list of chunks, so that appending does not copy its contents. */
export type FileNode = 'directory' | readonly Uint8Array[];

/** `failNext` matches the method name and its paths, such as `moveFile /app/cache/a /app/documents/a`. */
export interface FakeFileSystem extends FileSystem, FailureControls {
  readBytes(path: string): Uint8Array;
  /** Creates the parent directories, and bypasses failure injection. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Returns the sorted absolute paths of all files below `directory`, or of all files. */
  listFiles(directory?: string): string[];
}

export interface FakeFileSystemOptions {
  nodes?: Map<string, FileNode>;
  /** Defaults to a `file://` URI. `node` is undefined for a missing file. */
  createUri?: (path: string, node: FileNode | undefined) => string;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

export function joinChunks(chunks: readonly Uint8Array[]) {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSystem({
  nodes = new Map(),
  createUri = path => `file://${path}`,
}: FakeFileSystemOptions = {}): FakeFileSystem {
  const failures = createFailureInjector();

  function validateCall(method: string, ...paths: string[]): void {
    const invalidPath = paths.find(path => !path.startsWith('/'));
    if (invalidPath !== undefined) {
      throw new Error(`${method} needs an absolute path, got ${invalidPath}`);
    }
    failures.throwIfInjected([method, ...paths].join(' '));
  }

  function getChunks(path: string): readonly Uint8Array[] {
    const node = nodes.get(path);
    if (node === undefined || node === 'directory') {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return node;
  }

  function setChunks(path: string, chunks: readonly Uint8Array[]): void {
    if (nodes.get(getParentPath(path)) !== 'directory') {
      throw new Error(`ENOENT: no such directory: ${getParentPath(path)}`);
    }
    if (nodes.get(path) === 'directory') {
      throw new Error(`EISDIR: path is a directory: ${path}`);
    }
    nodes.set(path, chunks);
  }

  function createDirectories(path: string): void {
    if (path === '' || nodes.get(path) === 'directory') {
      return;
    }
    if (nodes.has(path)) {
      throw new Error(`ENOTDIR: path is a file: ${path}`);
    }
    createDirectories(getParentPath(path));
    nodes.set(path, 'directory');
  }

  function copyChunks(sourcePath: string, destinationPath: string): void {
    if (nodes.has(destinationPath)) {
      throw new Error(`EEXIST: destinationPath exists: ${destinationPath}`);
    }
    setChunks(destinationPath, getChunks(sourcePath));
  }

  function listDescendants(directory: string): string[] {
    return [...nodes.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .sort();
  }

  createDirectories(DOCUMENT_DIRECTORY);
  createDirectories(CACHE_DIRECTORY);

  return {
    ...failures.controls,
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getUri: path => createUri(path, nodes.get(path)),
    async exists(path) {
      validateCall('exists', path);
      return nodes.has(path);
    },
    async getSizeBytes(path) {
      validateCall('getSizeBytes', path);
      return countBytes(getChunks(path));
    },
    async areFilesEqual(pathA, pathB) {
      validateCall('areFilesEqual', pathA, pathB);
      const bytesA = joinChunks(getChunks(pathA));
      const bytesB = joinChunks(getChunks(pathB));
      return (
        bytesA.length === bytesB.length &&
        bytesA.every((byte, index) => byte === bytesB[index])
      );
    },
    async listDirectory(path) {
      validateCall('listDirectory', path);
      return listDescendants(path)
        .filter(descendant => getParentPath(descendant) === path)
        .map(child => child.slice(path.length + 1));
    },
    async makeDirectory(path) {
      validateCall('makeDirectory', path);
      createDirectories(path);
    },
    async readText(path) {
      validateCall('readText', path);
      return strFromU8(joinChunks(getChunks(path)));
    },
    async writeText(path, text) {
      validateCall('writeText', path);
      setChunks(path, [strToU8(text)]);
    },
    async appendText(path, text) {
      validateCall('appendText', path);
      const chunks = nodes.has(path) ? getChunks(path) : [];
      setChunks(path, [...chunks, strToU8(text)]);
    },
    async copyFile(sourcePath, destinationPath) {
      validateCall('copyFile', sourcePath, destinationPath);
      copyChunks(sourcePath, destinationPath);
    },
    async moveFile(sourcePath, destinationPath) {
      validateCall('moveFile', sourcePath, destinationPath);
      copyChunks(sourcePath, destinationPath);
      nodes.delete(sourcePath);
    },
    async remove(path) {
      validateCall('remove', path);
      for (const removedPath of [path, ...listDescendants(path)]) {
        nodes.delete(removedPath);
      }
    },
    readBytes: path => joinChunks(getChunks(path)),
    writeBytes(path, bytes) {
      createDirectories(getParentPath(path));
      setChunks(path, [bytes]);
    },
    listFiles: (directory = '') =>
      listDescendants(directory).filter(
        path => nodes.get(path) !== 'directory',
      ),
  };
}
