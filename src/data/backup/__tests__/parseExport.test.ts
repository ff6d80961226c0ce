import { toTimestamp } from '../../../domain/calendarDate';
import type { BackupData, CollectionName } from '../format';
import { parseExport } from '../parseExport';
import type { ValueProblem } from '../restoreProblem';
import { ignoreProgress } from '../testing/userActions';
import { editExport, type ExportDocument } from '../testing/version1';

const UNKNOWN_ID = 'ffffffff-0000-4000-8000-000000000000';

function parseEdited(
  edit: (root: ExportDocument) => unknown,
): Promise<BackupData> {
  return parseExport(editExport(edit), ignoreProgress);
}

describe('an invalid value', () => {
  it.each<[CollectionName, string, unknown, ValueProblem]>([
    ['plants', 'id', '17', { cause: 'invalidId' }],
    ['plants', 'nickname', undefined, { cause: 'missingValue' }],
    ['plants', 'nickname', ' ', { cause: 'missingValue' }],
    ['plants', 'nickname', 'a'.repeat(41), { cause: 'tooLong', max: 40 }],
    ['plants', 'notes', 'a\0b', { cause: 'invalidValue' }],
    ['plants', 'notes', 'a\ud83c', { cause: 'invalidValue' }],
    ['plants', 'potDiameterCm', 81, { cause: 'outOfRange', min: 5, max: 80 }],
    ['plants', 'potDiameterCm', 12.5, { cause: 'invalidValue' }],
    ['plants', 'potDiameterCm', '12', { cause: 'invalidValue' }],
    ['plants', 'acquiredOn', '2027-02-30', { cause: 'invalidDate' }],
    ['plants', 'postponedUntil', null, { cause: 'missingValue' }],
    ['plants', 'photoUri', '../sprigday.sqlite', { cause: 'invalidPhotoName' }],
    ['plants', 'photoUri', '..', { cause: 'invalidPhotoName' }],
    [
      'diaryEntries',
      'photoUri',
      'photos\\a.jpg',
      { cause: 'invalidPhotoName' },
    ],
    ['diaryEntries', 'photoUri', 'a%2Fb.jpg', { cause: 'invalidPhotoName' }],
    [
      'diaryEntries',
      'heightCm',
      0,
      { cause: 'outOfRange', min: 0.1, max: 3000 },
    ],
    ['diaryEntries', 'plantId', UNKNOWN_ID, { cause: 'unknownPlant' }],
    ['careEvents', 'plantId', UNKNOWN_ID, { cause: 'unknownPlant' }],
    ['careEvents', 'at', '2027-04-02T08:00:00', { cause: 'invalidInstant' }],
    [
      'careEvents',
      'type',
      'mist',
      {
        cause: 'unknownChoice',
        choices: 'water, fertilise, repot, treat, other',
      },
    ],
    ['airingWindows', 'startTime', '24:00', { cause: 'invalidClockTime' }],
    ['routineTasks', 'plantId', null, { cause: 'missingValue' }],
    [
      'routineTasks',
      'airingWindowId',
      UNKNOWN_ID,
      { cause: 'unknownAiringWindow' },
    ],
  ])(
    'in %s.%s, %j, is refused with its location',
    async (section, field, value, problem) => {
      const parsing = parseEdited(root => (root[section][0][field] = value));
      await expect(parsing).rejects.toMatchObject({
        problem: { ...problem, location: { section, index: 0, field } },
      });
    },
  );

  it('in the settings is refused with its field', async () => {
    await expect(
      parseEdited(root => (root.settings.unit = 'K')),
    ).rejects.toMatchObject({
      problem: { location: { section: 'settings', field: 'unit' } },
    });
  });

  it('in a care event names the plant', async () => {
    await expect(
      parseEdited(root => (root.careEvents[1].at = 5)),
    ).rejects.toMatchObject({
      problem: { location: { index: 1, nickname: 'Big Moss' } },
    });
  });
});

it.each<CollectionName>([
  'plants',
  'careEvents',
  'diaryEntries',
  'airingWindows',
  'routineTasks',
])('refuses a duplicate id in %s', async section => {
  const parsing = parseEdited(
    root => (root[section][1].id = root[section][0].id),
  );
  await expect(parsing).rejects.toMatchObject({
    problem: { cause: 'duplicateId', location: { section, index: 1 } },
  });
});

it.each<[string, (root: ExportDocument) => unknown]>([
  ['airing time', root => (root.airingWindows[1].startTime = '09:00')],
  [
    'care task',
    ({ routineTasks }) =>
      routineTasks.push({ ...routineTasks[0], id: UNKNOWN_ID }),
  ],
  [
    'airing task',
    ({ routineTasks }) =>
      routineTasks.push({ ...routineTasks[2], id: UNKNOWN_ID }),
  ],
])('refuses a repeated %s', async (_, edit) => {
  await expect(parseEdited(edit)).rejects.toMatchObject({
    problem: { cause: 'duplicateRecord' },
  });
});

it('refuses a file without one of the collections', async () => {
  await expect(
    parseEdited(root => Reflect.deleteProperty(root, 'careEvents')),
  ).rejects.toMatchObject({
    problem: { cause: 'missingValue', location: { field: 'careEvents' } },
  });
});

it('counts text limits in code points', async () => {
  const nickname = '🌱'.repeat(40);
  const { plants } = await parseEdited(
    root => (root.plants[0].nickname = nickname),
  );
  expect(plants[0]?.nickname).toBe(nickname);
});

it('accepts a date after the device’s clock', async () => {
  const { plants } = await parseEdited(
    root => (root.plants[0].acquiredOn = '2099-01-01'),
  );
  expect(plants[0]?.acquiredOn).toBe('2099-01-01');
});

it.each([
  '2027-04-02T08:00:00+08:00',
  '2027-04-02T08:00:00+0800',
  '2027-04-02 00:00:00Z',
])('reads the instant %s', async at => {
  const { careEvents } = await parseEdited(
    root => (root.careEvents[1].at = at),
  );
  expect(careEvents[1]?.at).toBe(Date.UTC(2027, 3, 2));
});

it('reads an absent optional field as null', async () => {
  const { diaryEntries } = await parseEdited(
    root => delete root.diaryEntries[0].heightCm,
  );
  expect(diaryEntries[0]?.heightCm).toBeNull();
});

describe('lastRepotOn', () => {
  it('becomes a repot event when the file has none for it', async () => {
    const { plants, careEvents } = await parseEdited(
      root => (root.plants[1].lastRepotOn = '2027-02-14'),
    );
    expect(careEvents.at(-1)).toMatchObject({
      plantId: plants[1]?.id,
      type: 'repot',
      at: toTimestamp('2027-02-14', '12:00'),
    });
  });

  it.each(['2027-03-06T00:00:00+14:00', '2027-03-06T23:59:59-12:00'])(
    'adds no event when the exporting phone logged it at %s',
    async at => {
      const { careEvents } = await parseEdited(
        root => (root.careEvents[0].at = at),
      );
      expect(careEvents.filter(event => event.type === 'repot')).toHaveLength(
        1,
      );
    },
  );
});
