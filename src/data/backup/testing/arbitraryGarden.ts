import fc from 'fast-check';
import type { AiringWindow } from '../../../domain/airing';
import { addDays } from '../../../domain/calendarDate';
import { WINDOW_DIRECTIONS } from '../../../domain/light';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { ARCHIVE_REASONS, CARE_TYPES, type Plant } from '../../../domain/plant';
import type { RoutineTask } from '../../../domain/routine';
import { HEMISPHERES } from '../../../domain/season';
import { PLANT_SPECIES_IDS } from '../../../domain/species';
import { TEMPERATURE_UNITS } from '../../../domain/temperature';
import { cleanText } from '../../../domain/text';
import { TIME_BANDS } from '../../../domain/wizardAnswers';
import { LOCATION_MODES, type Settings, THEMES } from '../../settings';
import type { GardenRecords } from '../format';

const character = fc.oneof(
  fc.constantFrom(...'绿萝🌱"\\\n\r\t\u2028\ufeff\ufffd'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

/** A short text, or one of exactly `maxLength` code points, cleaned as a form stores it. */
function createText(maxLength: number): fc.Arbitrary<string> {
  return fc
    .oneof(
      fc.string({ unit: character, maxLength: 12 }),
      character.map(each => each.repeat(maxLength)),
    )
    .map(cleanText);
}

// Generated ids must not collide, so they are neither biased towards small values nor shrunk.
const id = fc.noShrink(fc.noBias(fc.uuid()));
const date = fc.nat(20_000).map(dayCount => addDays('1990-01-01', dayCount));
const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const clockTime = fc
  .nat(24 * 60 - 1)
  .map(minutes => new Date(minutes * 60_000).toISOString().slice(11, 16));
const photoUri = fc.option(
  id.map(name => `${name}.jpg`),
  { freq: 2 },
);
const intervalDays = fc.option(fc.integer(NUMBER_LIMITS.intervalDays));

const plant: fc.Arbitrary<Plant> = fc
  .record({
    id,
    nickname: createText(TEXT_LIMITS.nickname).filter(text => text !== ''),
    speciesId: fc.constantFrom(...PLANT_SPECIES_IDS),
    speciesName: createText(TEXT_LIMITS.speciesName),
    location: createText(TEXT_LIMITS.location),
    potDiameterCm: fc.integer(NUMBER_LIMITS.potDiameterCm),
    acquiredOn: date,
    photoUri,
    notes: createText(TEXT_LIMITS.plantNotes),
    waterIntervalDays: intervalDays,
    fertiliseIntervalDays: intervalDays,
    postponedOn: fc.option(date, { freq: 2 }),
    dismissedIntervalDays: intervalDays,
    archiveReason: fc.constantFrom(null, ...ARCHIVE_REASONS),
    createdAt: instant,
    updatedAt: instant,
  })
  .map(fields => ({
    ...fields,
    postponedUntil: fields.postponedOn && addDays(fields.postponedOn, 2),
    archivedAt: fields.archiveReason && fields.updatedAt,
  }));

const airingWindow: fc.Arbitrary<AiringWindow> = fc.record({
  id,
  startTime: clockTime,
  minutes: fc.integer(NUMBER_LIMITS.airingMinutes),
  remind: fc.boolean(),
});

function createTask(
  plantId: fc.Arbitrary<string>,
  airingWindowId: fc.Arbitrary<string>,
): fc.Arbitrary<RoutineTask> {
  const generatedTask = {
    id,
    date,
    title: fc.constant(''),
    plantId: fc.constant(null),
    airingWindowId: fc.constant(null),
    order: fc.nat(50),
    done: fc.boolean(),
  };
  return fc.oneof(
    fc.record({
      ...generatedTask,
      source: fc.constantFrom('water', 'fertilise'),
      plantId,
      done: fc.constant(false),
    }),
    fc.record({
      ...generatedTask,
      source: fc.constant('airing'),
      airingWindowId,
    }),
    fc.record({
      ...generatedTask,
      source: fc.constant('custom'),
      title: createText(TEXT_LIMITS.taskTitle),
    }),
  );
}

export const arbitraryGarden: fc.Arbitrary<GardenRecords> = fc
  .tuple(
    fc.array(plant, { minLength: 1, maxLength: 4 }),
    fc.uniqueArray(airingWindow, {
      minLength: 1,
      maxLength: 3,
      selector: each => each.startTime,
    }),
  )
  .chain(([plants, airingWindows]) => {
    const plantId = fc.constantFrom(...plants.map(each => each.id));
    const windowId = fc.constantFrom(...airingWindows.map(each => each.id));
    return fc.record({
      plants: fc.constant(plants),
      careEvents: fc.array(
        fc.record({
          id,
          plantId,
          type: fc.constantFrom(...CARE_TYPES),
          at: instant,
          note: createText(TEXT_LIMITS.careNote),
        }),
      ),
      diaryEntries: fc.array(
        fc.record({
          id,
          plantId,
          on: date,
          text: createText(TEXT_LIMITS.diaryText),
          heightCm: fc.option(
            fc.integer({ min: 10, max: 300_000 }).map(value => value / 100),
          ),
          photoUri,
          createdAt: instant,
        }),
      ),
      airingWindows: fc.constant(airingWindows),
      routineTasks: fc.uniqueArray(createTask(plantId, windowId), {
        selector: task => `${task.date} ${task.source}`,
      }),
    });
  });

export const arbitrarySettings: fc.Arbitrary<Omit<Settings, 'language'>> =
  fc.record({
    notify: fc.boolean(),
    reminderTime: clockTime,
    locationMode: fc.constantFrom(...LOCATION_MODES),
    city: fc.constantFrom(null, 'sydney'),
    unit: fc.constantFrom(...TEMPERATURE_UNITS),
    theme: fc.constantFrom(...THEMES),
    hemisphere: fc.constantFrom(...HEMISPHERES),
    isHemisphereOfferDismissed: fc.boolean(),
    sensitivityFilter: fc.boolean(),
    gardenSort: fc.constantFrom('due', 'name'),
    gardenLayout: fc.constantFrom('scroll', 'grid'),
    wizardAnswer: fc.option(
      fc.record({
        light: fc.constantFrom(...WINDOW_DIRECTIONS),
        time: fc.constantFrom(...TIME_BANDS),
        petsOrKids: fc.boolean(),
        savedAt: instant,
      }),
    ),
  });
