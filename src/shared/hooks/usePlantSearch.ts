import { useMemo } from 'react';
import { findSpecies } from '../../content/species';
import type { Plant } from '../../domain/plant';
import { foldText } from '../../domain/text';

const searchTextByPlant = new WeakMap<Plant, string>();

function getSearchText(plant: Plant): string {
  let text = searchTextByPlant.get(plant);
  if (text === undefined) {
    const species = findSpecies(plant.speciesId);
    const speciesNames = species
      ? [species.name.en, species.name.zh, species.latinName]
      : [plant.speciesName];
    text = foldText(
      [plant.nickname, plant.location, ...speciesNames].join(' '),
    );
    searchTextByPlant.set(plant, text);
  }
  return text;
}

/** Keeps the plants whose nickname, species (in any language) and location contain every word of `query`. */
export function usePlantSearch<Item extends Plant>(
  plants: readonly Item[],
  query: string,
): readonly Item[] {
  return useMemo(() => {
    const words = foldText(query).split(' ').filter(Boolean);
    return words.length === 0
      ? plants
      : plants.filter(plant =>
          words.every(word => getSearchText(plant).includes(word)),
        );
  }, [plants, query]);
}
