import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archive, ProgressListener } from '../files';
import { fileSystem } from './fileSystem';

async function runWithProgress(
  operation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const archive: Archive = {
  async create(sourceDirectory, archivePath, onProgress) {
    // On Android the library adds to an existing archive instead of replacing it.
    await fileSystem.remove(archivePath);
    await runWithProgress(() => zip(sourceDirectory, archivePath), onProgress);
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({ name: entry.path, sizeBytes: entry.size }));
  },
  extract: (archivePath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
};
