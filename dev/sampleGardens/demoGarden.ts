import { addDays, toCalendarDate } from '../../src/domain/calendarDate';
import { createMorningTimestamp, generateCareHistory } from './careHistory';
import { DEMO_PLANTS } from './demoPlants';
import { createRandom } from './random';
import type { GardenOptions, SampleGarden } from './types';

export function generateDemoGarden({
  now,
  seed,
  language,
}: GardenOptions): SampleGarden {
  const random = createRandom(seed);
  const today = toCalendarDate(now);
  const garden: SampleGarden = {
    plants: [],
    careEvents: [],
    diaryEntries: [],
    airingWindows: [
      { id: random.nextUuid(), start_time: '09:00', minutes: 20, remind: 1 },
    ],
    photos: [],
  };

  function createPastTimestamp(daysAgo: number): number {
    return createMorningTimestamp(random, addDays(today, -daysAgo));
  }

  for (const plant of DEMO_PLANTS) {
    const { speciesId, archivedDaysAgo, repottedDaysAgo } = plant;
    const plantId = random.nextUuid();
    const history = generateCareHistory(random, { ...plant, plantId, today });
    const createdAt = history.at(-1)?.at ?? now;

    garden.plants.push({
      id: plantId,
      nickname: plant.nickname[language],
      species_id: speciesId,
      species_name: plant.speciesName?.[language] ?? '',
      location: plant.location[language],
      pot_diameter_cm: plant.potDiameterCm,
      acquired_on: toCalendarDate(createdAt),
      notes: plant.notes?.[language] ?? '',
      archived_at: archivedDaysAgo
        ? createPastTimestamp(archivedDaysAgo)
        : null,
      archive_reason: archivedDaysAgo ? 'givenAway' : null,
      created_at: createdAt,
      updated_at: createdAt,
    });

    garden.careEvents.push(...history);
    if (repottedDaysAgo) {
      garden.careEvents.push({
        id: random.nextUuid(),
        plant_id: plantId,
        type: 'repot',
        at: createPastTimestamp(repottedDaysAgo),
        note: '',
      });
    }

    for (const { daysAgo, text, heightCm, photoZoom } of plant.diary ?? []) {
      const photo = photoZoom
        ? { fileName: `${random.nextUuid()}.jpg`, speciesId, zoom: photoZoom }
        : null;
      if (photo) {
        garden.photos.push(photo);
      }
      garden.diaryEntries.push({
        id: random.nextUuid(),
        plant_id: plantId,
        entry_on: addDays(today, -daysAgo),
        text: text[language],
        height_cm: heightCm,
        photo_uri: photo?.fileName ?? null,
        created_at: createPastTimestamp(daysAgo),
      });
    }
  }
  return garden;
}
