import { unzipSync, zipSync } from 'fflate';
import type { Archive, ArchiveEntry } from '../../src/services/files';
import { createFailureInjector, type FailureControls } from './failures';
import type { FakeFileSystem } from './fileSystem';

/** `failNext` matches the method name and the archive's path. */
export interface FakeArchive extends Archive, FailureControls {}

export function createFakeArchive(fileSystem: FakeFileSystem): FakeArchive {
  const failures = createFailureInjector();
  return {
    ...failures.controls,
    async create(sourceDirectory, archivePath, onProgress) {
      failures.throwIfInjected(`create ${archivePath}`);
      if (!(await fileSystem.exists(sourceDirectory))) {
        throw new Error(`sourceDirectory does not exist: ${sourceDirectory}`);
      }
      onProgress(0);
      const entries = fileSystem
        .listFiles(sourceDirectory)
        .map(path => [
          path.slice(sourceDirectory.length + 1),
          fileSystem.readBytes(path),
        ]);
      const bytes = zipSync(Object.fromEntries(entries), { level: 1 });
      fileSystem.writeBytes(archivePath, bytes);
      onProgress(1);
    },
    async listEntries(archivePath) {
      failures.throwIfInjected(`listEntries ${archivePath}`);
      const entries: ArchiveEntry[] = [];
      unzipSync(fileSystem.readBytes(archivePath), {
        // Returning false skips decompression.
        filter({ name, originalSize }) {
          entries.push({ name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extract(archivePath, outputDirectory, onProgress) {
      failures.throwIfInjected(`extract ${archivePath}`);
      onProgress(0);
      const entries = Object.entries(
        unzipSync(fileSystem.readBytes(archivePath)),
      );
      await fileSystem.makeDirectory(outputDirectory);
      for (const [entryName, bytes] of entries) {
        const name = entryName.replaceAll('\\', '/');
        if (name.split('/').includes('..')) {
          throw new Error(`Entry is outside outputDirectory: ${name}`);
        }
        if (!name.endsWith('/')) {
          fileSystem.writeBytes(`${outputDirectory}/${name}`, bytes);
        }
      }
      onProgress(1);
    },
  };
}
