import { setPlatform } from '../../../../dev/testing/nativeLibraries';
import { truncateSync } from 'node:fs';
import { archive } from '../archive';
import { fileSystem } from '../fileSystem';

const SOURCE = `${fileSystem.cacheDirectory}/source`;
const OUTPUT = `${fileSystem.cacheDirectory}/output`;
const ARCHIVE = `${fileSystem.cacheDirectory}/backup.zip`;

const onProgress = jest.fn();

beforeEach(async () => {
  await fileSystem.makeDirectory(`${SOURCE}/photos`);
  await fileSystem.writeText(`${SOURCE}/photos/a.jpg`, 'photo');
  await archive.create(SOURCE, ARCHIVE, onProgress);
});

it('lists files with their sizes, without directory entries', async () => {
  expect(await archive.listEntries(ARCHIVE)).toEqual([
    { name: 'photos/a.jpg', sizeBytes: 5 },
  ]);
});

it('extracts what it created', async () => {
  await archive.extract(ARCHIVE, OUTPUT, jest.fn());
  expect(await fileSystem.readText(`${OUTPUT}/photos/a.jpg`)).toBe('photo');
});

it('reports the progress of its own operation only', async () => {
  await archive.extract(ARCHIVE, OUTPUT, jest.fn());
  expect(onProgress.mock.calls).toEqual([[0], [1]]);
});

it('replaces an existing archive on Android', async () => {
  setPlatform('android');
  await fileSystem.remove(`${SOURCE}/photos/a.jpg`);
  await archive.create(SOURCE, ARCHIVE, jest.fn());
  expect(await archive.listEntries(ARCHIVE)).toEqual([]);
});

it('rejects a truncated archive', async () => {
  truncateSync(ARCHIVE, 60);
  await expect(archive.listEntries(ARCHIVE)).rejects.toThrow();
});
