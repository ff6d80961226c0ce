import {
  SPECIES_IDS,
  type PlantSpeciesId,
  type SpeciesId,
} from '../../domain/species';
import { ARABIAN_JASMINE } from './arabianJasmine';
import { BOSTON_FERN } from './bostonFern';
import { CALATHEA_ORBIFOLIA } from './calatheaOrbifolia';
import { ECHEVERIA } from './echeveria';
import { GOLDEN_POTHOS } from './goldenPothos';
import { MONSTERA } from './monstera';
import { MOTH_ORCHID } from './mothOrchid';
import { OTHER_PLANT } from './otherPlant';
import { PARLOUR_PALM } from './parlourPalm';
import { SNAKE_PLANT } from './snakePlant';
import { SPIDER_PLANT } from './spiderPlant';
import type { Species, SpeciesProfile } from './types';

export type { LeafTip, Species, SpeciesProfile } from './types';
export { OTHER_PLANT };

export const SPECIES_BY_ID: Record<SpeciesId, Species> = {
  monstera: MONSTERA,
  'snake-plant': SNAKE_PLANT,
  'golden-pothos': GOLDEN_POTHOS,
  'spider-plant': SPIDER_PLANT,
  'moth-orchid': MOTH_ORCHID,
  'parlour-palm': PARLOUR_PALM,
  echeveria: ECHEVERIA,
  'boston-fern': BOSTON_FERN,
  'calathea-orbifolia': CALATHEA_ORBIFOLIA,
  'arabian-jasmine': ARABIAN_JASMINE,
};

export const ALL_SPECIES: readonly Species[] = SPECIES_IDS.map(
  id => SPECIES_BY_ID[id],
);

/** Returns null when `id` is `other`, which has no species parameters. */
export function findSpecies(id: PlantSpeciesId): Species | null {
  return id === 'other' ? null : SPECIES_BY_ID[id];
}

export function getSpeciesProfile(id: PlantSpeciesId): SpeciesProfile {
  return findSpecies(id) ?? OTHER_PLANT;
}
