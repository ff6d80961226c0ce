import type { ShareSheet } from '../../src/services/files';
import { createFailureInjector, type FailureControls } from './failures';
import type { FakeFileSystem } from './fileSystem';

export interface SharedFile {
  name: string;
  path: string;
  mimeType: string;
  /** The contents at the time of sharing. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet, FailureControls {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
}

export interface SharePresenter {
  presentFile(file: SharedFile): void;
  presentText(text: string): void;
}

export function createFakeShareSheet(
  fileSystem: FakeFileSystem,
  presenter?: SharePresenter,
): FakeShareSheet {
  const failures = createFailureInjector();
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    ...failures.controls,
    sharedFiles,
    sharedTexts,
    async shareFile(path, mimeType) {
      failures.throwIfInjected(`shareFile ${path}`);
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path is outside the cache directory: ${path}`);
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, path, mimeType, bytes: fileSystem.readBytes(path) };
      sharedFiles.push(file);
      presenter?.presentFile(file);
    },
    async shareText(text) {
      failures.throwIfInjected('shareText');
      sharedTexts.push(text);
      presenter?.presentText(text);
    },
  };
}
