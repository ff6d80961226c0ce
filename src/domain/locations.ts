import { compareNames } from './nameOrder';
import { foldText } from './text';

/** Maps each spelling in use to its location's name: "Study" and "study " are one location. */
export function mapLocationNames(
  plants: readonly { location: string }[],
): Map<string, string> {
  const spellings = new Set(plants.map(plant => plant.location));
  spellings.delete('');
  const namesByKey = new Map<string, string>();
  const namesBySpelling = new Map<string, string>();
  // Code-unit order puts a capitalised spelling first, and the first spelling names the location.
  for (const spelling of [...spellings].sort()) {
    const key = foldText(spelling);
    const name = namesByKey.get(key) ?? spelling;
    namesByKey.set(key, name);
    namesBySpelling.set(spelling, name);
  }
  return namesBySpelling;
}

export function listLocations(
  namesBySpelling: ReadonlyMap<string, string>,
): string[] {
  return [...new Set(namesBySpelling.values())].sort(compareNames);
}
