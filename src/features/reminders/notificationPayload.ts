// A notification carries the last group of each UUID (48 random bits), which keeps 600 plants under 8 kB.
const SHORT_ID_LENGTH = 12;

interface Identified {
  id: string;
}

function getShortId({ id }: Identified): string {
  return id.slice(-SHORT_ID_LENGTH);
}

export function encodeAnnouncedPlants(plants: readonly Identified[]): string {
  return plants.map(getShortId).join(',');
}

export function filterAnnouncedPlants<Plant extends Identified>(
  plants: readonly Plant[],
  payload: string,
): Plant[] {
  const shortIds = new Set(payload.split(','));
  return plants.filter(plant => shortIds.has(getShortId(plant)));
}
