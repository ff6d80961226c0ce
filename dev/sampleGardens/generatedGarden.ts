import { getSpeciesProfile } from '../../src/content/species';
import {
  addDays,
  countDaysBetween,
  toCalendarDate,
} from '../../src/domain/calendarDate';
import type { LocalizedText } from '../../src/domain/language';
import { PLANT_SPECIES_IDS } from '../../src/domain/species';
import { createMorningTimestamp, generateCareHistory } from './careHistory';
import { createRandom, type Random } from './random';
import type {
  CareEventRow,
  DiaryEntryRow,
  GardenOptions,
  PlantRow,
  SampleGarden,
} from './types';

const NICKNAMES: readonly LocalizedText[] = [
  { en: 'Moss', zh: '苔苔' },
  { en: 'Juniper', zh: '青青' },
  { en: 'Olive', zh: '橄榄' },
  { en: 'Pip', zh: '豆豆' },
  { en: 'Hazel', zh: '榛子' },
  { en: 'Willow', zh: '小柳' },
  { en: 'Clover', zh: '团团' },
  { en: 'Sage', zh: '阿绿' },
  { en: 'Bean', zh: '芽芽' },
  { en: 'Maple', zh: '枫枫' },
  { en: 'Ziggy', zh: '卷卷' },
  { en: 'Nori', zh: '海苔' },
];

const LOCATIONS: readonly LocalizedText[] = [
  { en: 'Living room', zh: '客厅' },
  { en: 'Study', zh: '书房' },
  { en: 'Bedroom', zh: '卧室' },
  { en: 'Kitchen', zh: '厨房' },
  { en: 'Bathroom', zh: '浴室' },
  { en: 'Balcony', zh: '阳台' },
];

const DIARY_TEXTS: readonly LocalizedText[] = [
  { en: 'A new leaf is unfurling.', zh: '一片新叶正在展开。' },
  { en: 'Turned the pot towards the window.', zh: '把花盆转向了窗户。' },
  { en: 'Wiped the dust off the leaves.', zh: '擦掉了叶片上的灰尘。' },
  { en: 'Trimmed two old leaves.', zh: '剪掉了两片老叶。' },
];

const OVERDUE_SHARE = 0.05;

export interface GardenSize {
  plantCount: number;
  eventCount: number;
}

/** Splits `total` into integers in proportion to `weights`, with an exact sum. */
function distributeCount(total: number, weights: number[]): number[] {
  let remainingCount = total;
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map(weight => {
    const count = Math.round((remainingCount * weight) / remainingWeight);
    remainingCount -= count;
    remainingWeight -= weight;
    return count;
  });
}

function generateDiary(
  random: Random,
  plant: PlantRow,
  { now, language }: GardenOptions,
): DiaryEntryRow[] {
  const entryCount = random.nextInteger(0, 10);
  const ageDays = countDaysBetween(plant.acquired_on, toCalendarDate(now));
  let heightCm = random.nextInteger(8, 40);

  return Array.from({ length: entryCount }, (_, index) => {
    const dayOffset = Math.floor((ageDays * (index + 0.5)) / entryCount);
    const date = addDays(plant.acquired_on, dayOffset);
    heightCm += random.nextInteger(0, 10) / 2;
    return {
      id: random.nextUuid(),
      plant_id: plant.id,
      entry_on: date,
      text: random.nextItem(DIARY_TEXTS)[language],
      height_cm: heightCm,
      photo_uri: null,
      created_at: createMorningTimestamp(random, date),
    };
  });
}

export function generateGarden(
  { plantCount, eventCount }: GardenSize,
  options: GardenOptions,
): SampleGarden {
  const { now, seed, language } = options;
  const random = createRandom(seed);
  const speciesIds = Array.from({ length: plantCount }, () =>
    random.nextItem(PLANT_SPECIES_IDS),
  );
  // A plant with a shorter interval gets more events, so that all histories span a similar time.
  const eventCounts = distributeCount(
    eventCount,
    speciesIds.map(id => 1 / getSpeciesProfile(id).waterIntervalDays),
  );

  const careEvents: CareEventRow[] = [];
  const plants = speciesIds.map((speciesId, index): PlantRow => {
    const plantId = random.nextUuid();
    const { waterIntervalDays } = getSpeciesProfile(speciesId);
    const history = generateCareHistory(random, {
      plantId,
      speciesId,
      today: toCalendarDate(now),
      daysUntilDue:
        random.nextFraction() < OVERDUE_SHARE
          ? -random.nextInteger(1, 3)
          : random.nextInteger(0, waterIntervalDays - 1),
      eventCount: eventCounts[index] ?? 0,
    });
    careEvents.push(...history);

    const createdAt = history.at(-1)?.at ?? now;
    return {
      id: plantId,
      nickname: `${random.nextItem(NICKNAMES)[language]} ${index + 1}`,
      species_id: speciesId,
      species_name: '',
      location: random.nextItem(LOCATIONS)[language],
      pot_diameter_cm: random.nextInteger(9, 32),
      acquired_on: toCalendarDate(createdAt),
      notes: '',
      archived_at: null,
      archive_reason: null,
      created_at: createdAt,
      updated_at: createdAt,
    };
  });

  return {
    plants,
    careEvents,
    diaryEntries: plants.flatMap(plant =>
      generateDiary(random, plant, options),
    ),
    airingWindows: [
      { id: random.nextUuid(), start_time: '09:00', minutes: 20, remind: 1 },
      { id: random.nextUuid(), start_time: '18:30', minutes: 15, remind: 0 },
    ],
    photos: [],
  };
}
