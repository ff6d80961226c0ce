import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../files';
import { convertPathToUri } from './fileUri';

export const fileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  getUri: convertPathToUri,
  exists,
  getSizeBytes: async path => (await stat(path)).size,
  areFilesEqual: async (pathA, pathB) =>
    (await hash(pathA, 'sha256')) === (await hash(pathB, 'sha256')),
  listDirectory: async path => ((await exists(path)) ? readdir(path) : []),
  makeDirectory: path => mkdir(path),
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  appendText: (path, text) => appendFile(path, text, 'utf8'),
  copyFile: (sourcePath, destinationPath) =>
    copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
