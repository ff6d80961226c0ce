import { strToU8 } from 'fflate';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { ArchiveEntry } from '../../../services/files';
import { FILE_LIMITS, type FileLimit } from '../format';
import type { FileProblem } from '../restoreProblem';
import {
  createZip,
  type FileContents,
  getRefusal,
  readStoredData,
} from '../testing/userActions';
import {
  createVersion1Services,
  editExport,
  readFixture,
} from '../testing/version1';

const JSON_TEXT = readFixture('version-1.json');
const ARCHIVE = createZip({ 'sprigday.json': JSON_TEXT });
const CHINESE_BYTE_OFFSET = strToU8(
  JSON_TEXT.slice(0, JSON_TEXT.indexOf('圆')),
).length;

const REFUSED_FILES: [string, FileContents, FileProblem['cause']][] = [
  ['an empty file', '', 'emptyFile'],
  ['truncated JSON', JSON_TEXT.slice(0, -40), 'damagedJson'],
  [
    'JSON truncated inside a character',
    strToU8(JSON_TEXT).slice(0, CHINESE_BYTE_OFFSET + 1),
    'damagedJson',
  ],
  ['JSON after a comment', `// My garden\n${JSON_TEXT}`, 'damagedJson'],
  ['JSON in UTF-16', Buffer.from(`\ufeff${JSON_TEXT}`, 'utf16le'), 'notUtf8'],
  [
    'JSON in Latin-1',
    Buffer.from(JSON_TEXT.replace(/[^ -ÿ\n]/g, '?'), 'latin1'),
    'notUtf8',
  ],
  ['another app’s JSON', '{"formatVersion": 1, "plants": []}', 'foreignFile'],
  ['a JSON array', '[]', 'foreignFile'],
  ['a CSV file', 'nickname,species\nFern,other', 'foreignFile'],
  ['a truncated ZIP', ARCHIVE.slice(0, -30), 'damagedArchive'],
  ['a ZIP without an export', createZip({ 'a.txt': 'a' }), 'noExportInArchive'],
  [
    'a ZIP of two backups',
    createZip({ 'a/sprigday.json': JSON_TEXT, 'b/sprigday.json': JSON_TEXT }),
    'severalExportsInArchive',
  ],
  [
    'a ZIP with truncated JSON',
    createZip({ 'sprigday.json': JSON_TEXT.slice(0, 500) }),
    'damagedJson',
  ],
];

let services: FakeServices;

beforeEach(async () => {
  services = await createVersion1Services();
});

describe.each(REFUSED_FILES)('%s', (_, contents, cause) => {
  it(`is refused as ${cause}`, async () => {
    expect(await getRefusal(services, contents)).toEqual({ cause });
  });

  it('changes no row, setting or file', async () => {
    const expectedData = await readStoredData(services);
    const expectedFiles = services.fileSystem.listFiles();
    await getRefusal(services, contents);
    expect(await readStoredData(services)).toEqual(expectedData);
    expect(services.fileSystem.listFiles()).toEqual(expectedFiles);
  });
});

it('names a newer format version before checking its contents', async () => {
  const json = editExport(root =>
    Object.assign(root, { formatVersion: 2, plants: null }),
  );
  expect(await getRefusal(services, json)).toEqual({
    cause: 'newerVersion',
    version: 2,
  });
});

it('names a ZIP that cannot be extracted', async () => {
  services.archive.failNext('extract');
  expect(await getRefusal(services, ARCHIVE)).toEqual({
    cause: 'extractionFailed',
  });
});

it.each([
  '../a.jpg',
  'photos/../../a.jpg',
  'photos\\..\\..\\a.jpg',
  '/a.jpg',
  'C:\\a.jpg',
])('refuses a ZIP with the entry %s', async name => {
  const archive = createZip({ 'sprigday.json': JSON_TEXT, [name]: 'a' });
  expect(await getRefusal(services, archive)).toEqual({
    cause: 'unsafeEntryName',
  });
});

describe('limits', () => {
  function createEntries(count: number, sizeBytes: number): ArchiveEntry[] {
    return Array.from({ length: count }, (_, index) => ({
      name: `photos/${index}.jpg`,
      sizeBytes,
    }));
  }

  it('refuses oversized JSON without reading it', async () => {
    const readText = jest.spyOn(services.fileSystem, 'readText');
    const problem = await getRefusal(
      services,
      new Uint8Array(FILE_LIMITS.jsonBytes + 1),
    );
    expect(problem).toEqual({ cause: 'limitExceeded', limit: 'jsonBytes' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('accepts JSON of exactly the limit', async () => {
    jest
      .spyOn(services.fileSystem, 'getSizeBytes')
      .mockResolvedValue(FILE_LIMITS.jsonBytes);
    expect(await getRefusal(services, JSON_TEXT)).toBeNull();
  });

  it.each<[FileLimit, number, ArchiveEntry[]]>([
    ['jsonBytes', FILE_LIMITS.jsonBytes + 1, []],
    ['unpackedBytes', 1, createEntries(2, FILE_LIMITS.unpackedBytes / 2)],
    ['entryCount', 1, createEntries(FILE_LIMITS.entryCount, 1)],
  ])(
    'refuses a ZIP past %s without extracting it',
    async (limit, jsonBytes, photos) => {
      const extract = jest.spyOn(services.archive, 'extract');
      jest
        .spyOn(services.archive, 'listEntries')
        .mockResolvedValue([
          { name: 'sprigday.json', sizeBytes: jsonBytes },
          ...photos,
        ]);
      expect(await getRefusal(services, ARCHIVE)).toEqual({
        cause: 'limitExceeded',
        limit,
      });
      expect(extract).not.toHaveBeenCalled();
    },
  );

  it('refuses extracted JSON that is larger than the ZIP declared', async () => {
    jest
      .spyOn(services.fileSystem, 'getSizeBytes')
      .mockResolvedValue(FILE_LIMITS.jsonBytes + 1);
    expect(await getRefusal(services, ARCHIVE)).toEqual({
      cause: 'limitExceeded',
      limit: 'jsonBytes',
    });
  });
});
