import '../../../../dev/testing/nativeLibraries';
import { fileSystem } from '../fileSystem';

const DIRECTORY = `${fileSystem.documentDirectory}/photos`;
const FILE = `${DIRECTORY}/a.txt`;

async function createFile(text = '绿萝') {
  await fileSystem.makeDirectory(DIRECTORY);
  await fileSystem.writeText(FILE, text);
}

it('writes, appends and reads UTF-8', async () => {
  await createFile('绿萝');
  await fileSystem.appendText(FILE, '🌱');
  expect(await fileSystem.readText(FILE)).toBe('绿萝🌱');
});

it('returns the size in bytes', async () => {
  await createFile('绿萝');
  expect(await fileSystem.getSizeBytes(FILE)).toBe(6);
});

it.each([
  ['copyFile', ['a.txt', 'b.txt']],
  ['moveFile', ['b.txt']],
] as const)('%s leaves %j', async (method, expectedNames) => {
  await createFile();
  await fileSystem[method](FILE, `${DIRECTORY}/b.txt`);
  expect(await fileSystem.listDirectory(DIRECTORY)).toEqual(expectedNames);
});

it.each([
  ['绿萝', true],
  ['吊兰', false],
])('compares 绿萝 with %s as equal: %s', async (text, expectedResult) => {
  const otherFile = `${DIRECTORY}/b.txt`;
  await createFile('绿萝');
  await fileSystem.writeText(otherFile, text);
  expect(await fileSystem.areFilesEqual(FILE, otherFile)).toBe(expectedResult);
});

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory(DIRECTORY)).toEqual([]);
});

it('removes a directory tree', async () => {
  await createFile();
  await fileSystem.remove(DIRECTORY);
  expect(await fileSystem.exists(DIRECTORY)).toBe(false);
});

it('resolves when the path to remove does not exist', async () => {
  await expect(fileSystem.remove(FILE)).resolves.toBeUndefined();
});

it('percent-encodes a path in its URI', () => {
  expect(fileSystem.getUri('/my photos/#1.jpg')).toBe(
    'file:///my%20photos/%231.jpg',
  );
});
