import { useState } from 'react';
import type { GardenPlant } from '../../../domain/plant';
import { type PlantSpeciesId, SPECIES_IDS } from '../../../domain/species';
import { useActivePlants, usePlant } from '../../../shared/hooks/useAppState';

/** What a tool advises on: a plant of the garden, or only a species. */
export interface Subject {
  speciesId: PlantSpeciesId;
  plant: GardenPlant | null;
}

export interface SubjectSelection {
  plantId?: string;
  speciesId?: PlantSpeciesId;
}

/** Starts with the plant of `initialPlantId`, or else the garden's first plant, or else the first species. */
export function useSubject(
  initialPlantId: string | undefined,
): [Subject, (selection: SubjectSelection) => void] {
  const [firstPlant] = useActivePlants();
  const [selection, setSelection] = useState<SubjectSelection>({
    plantId: initialPlantId ?? firstPlant?.id,
  });
  const plant = usePlant(selection.plantId);
  const speciesId = plant?.speciesId ?? selection.speciesId ?? SPECIES_IDS[0];
  return [{ speciesId, plant }, setSelection];
}
