import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import type { ZipProgressEvent } from 'react-native-zip-archive';
import { getPlatform } from './platform';

const listeners = new Set<(event: ZipProgressEvent) => void>();

function emitProgress(progress: number, filePath: string): void {
  listeners.forEach(listener => listener({ progress, filePath }));
}

function readArchive(archivePath: string): Record<string, Uint8Array> {
  return unzipSync(new Uint8Array(fs.readFileSync(archivePath)));
}

export const zipArchiveLibrary = {
  subscribe(listener: (event: ZipProgressEvent) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  /** Writes an entry for each directory too. On Android it adds to an existing archive. */
  async zip(directory: string, archivePath: string) {
    emitProgress(0, archivePath);
    const isAppending =
      getPlatform() === 'android' && fs.existsSync(archivePath);
    const entries = isAppending ? readArchive(archivePath) : {};
    const options = { recursive: true, encoding: 'utf8' } as const;
    for (const name of fs.readdirSync(directory, options)) {
      const entryPath = path.join(directory, name);
      if (fs.statSync(entryPath).isDirectory()) {
        entries[`${name}/`] = new Uint8Array();
      } else {
        entries[name] = new Uint8Array(fs.readFileSync(entryPath));
      }
    }
    fs.writeFileSync(archivePath, zipSync(entries));
    emitProgress(1, archivePath);
  },
  listContents: async (archivePath: string) =>
    Object.entries(readArchive(archivePath)).map(([name, bytes]) => ({
      path: name,
      size: bytes.length,
      isDirectory: name.endsWith('/'),
    })),
  async unzip(archivePath: string, outputDirectory: string) {
    emitProgress(0, archivePath);
    for (const [name, bytes] of Object.entries(readArchive(archivePath))) {
      if (!name.endsWith('/')) {
        const outputPath = path.join(outputDirectory, name);
        fs.mkdirSync(path.dirname(outputPath), { recursive: true });
        fs.writeFileSync(outputPath, bytes);
      }
    }
    emitProgress(1, archivePath);
  },
};
