import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getPlatform } from './platform';

/** The app's container. The space exercises the conversion between paths and URIs. */
const ROOT = fs.mkdtempSync(path.join(os.tmpdir(), 'sprigday container-'));

function rejectExistingOnIos(destinationPath: string): void {
  if (getPlatform() === 'ios' && fs.existsSync(destinationPath)) {
    throw new Error(`File exists: ${destinationPath}`);
  }
}

/** @dr.pogodin/react-native-fs over a temporary directory. */
export const fileSystemLibrary = {
  DocumentDirectoryPath: `${ROOT}/Documents`,
  CachesDirectoryPath: `${ROOT}/Caches`,
  get TemporaryDirectoryPath() {
    return getPlatform() === 'ios' ? `${ROOT}/tmp/` : `${ROOT}/Caches`;
  },
  exists: async (filePath: string) => fs.existsSync(filePath),
  stat: fs.promises.stat,
  hash: async (filePath: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  readdir: fs.promises.readdir,
  readFile: fs.promises.readFile,
  writeFile: fs.promises.writeFile,
  appendFile: fs.promises.appendFile,
  async mkdir(directory: string) {
    fs.mkdirSync(directory, { recursive: true });
  },
  async copyFile(sourcePath: string, destinationPath: string) {
    rejectExistingOnIos(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    rejectExistingOnIos(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  /** Rejects when `filePath` does not exist. */
  unlink: (filePath: string) => fs.promises.rm(filePath, { recursive: true }),
};

export const fakeContainer = {
  reset() {
    fakeContainer.remove();
    for (const name of ['Documents', 'Caches', 'tmp']) {
      fs.mkdirSync(`${ROOT}/${name}`, { recursive: true });
    }
  },
  remove: () => fs.rmSync(ROOT, { recursive: true, force: true }),
};
