export const SPECIES_IDS = [
  'monstera',
  'snake-plant',
  'golden-pothos',
  'spider-plant',
  'moth-orchid',
  'parlour-palm',
  'echeveria',
  'boston-fern',
  'calathea-orbifolia',
  'arabian-jasmine',
] as const;
export type SpeciesId = (typeof SPECIES_IDS)[number];

/** `other` covers every species outside the catalogue. */
export const PLANT_SPECIES_IDS = ['other', ...SPECIES_IDS] as const;
export type PlantSpeciesId = (typeof PLANT_SPECIES_IDS)[number];

export interface CareIntervals {
  waterIntervalDays: number;
  fertiliseIntervalDays: number;
}

export interface SpeciesParameters extends CareIntervals {
  id: SpeciesId;
  /** 1 (easiest) to 5. */
  difficulty: number;
  sensitive: boolean;
  /** Inclusive bounds on the 0-100 heat scale. */
  lightMin: number;
  lightMax: number;
  waterTempMinC: number;
  waterTempMaxC: number;
  humidityPct: number;
  petSafe: boolean;
  minutesPerWeek: number;
}
