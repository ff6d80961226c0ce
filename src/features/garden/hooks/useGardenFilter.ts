import { useMemo, useState } from 'react';
import { listLocations, mapLocationNames } from '../../../domain/locations';
import type { GardenPlant } from '../../../domain/plant';
import { usePlantSearch } from '../../../shared/hooks/usePlantSearch';

export interface GardenFilter {
  /** The plants that match. */
  plants: readonly GardenPlant[];
  locations: string[];
  /** Null selects every location. */
  selectedLocation: string | null;
  /** Null while the search field is closed. */
  query: string | null;
  selectLocation(name: string | null): void;
  setQuery(query: string | null): void;
}

export function useGardenFilter(
  allPlants: readonly GardenPlant[],
): GardenFilter {
  const [chosenLocation, selectLocation] = useState<string | null>(null);
  const [query, setQuery] = useState<string | null>(null);
  const locationNames = useMemo(() => mapLocationNames(allPlants), [allPlants]);
  const locations = useMemo(
    () => listLocations(locationNames),
    [locationNames],
  );
  // The chips disappear with the second location, and a chip with its last plant.
  const selectedLocation =
    locations.length > 1 && locations.includes(chosenLocation ?? '')
      ? chosenLocation
      : null;
  const locatedPlants = useMemo(
    () =>
      selectedLocation === null
        ? allPlants
        : allPlants.filter(
            plant => locationNames.get(plant.location) === selectedLocation,
          ),
    [allPlants, locationNames, selectedLocation],
  );
  const plants = usePlantSearch(locatedPlants, query ?? '');
  return {
    plants,
    locations,
    selectedLocation,
    query,
    selectLocation,
    setQuery,
  };
}
