import type { Language } from '../../src/domain/language';
import type { PlantSpeciesId } from '../../src/domain/species';

export const SAMPLE_GARDEN_NAMES = ['demo', 'typical', 'large'] as const;
export type SampleGardenName = (typeof SAMPLE_GARDEN_NAMES)[number];

export interface GardenOptions {
  /** Epoch milliseconds. Every date is relative to it. */
  now: number;
  seed: number;
  language: Language;
}

// The rows use the column names of the schema.
export type PlantRow = {
  id: string;
  nickname: string;
  species_id: PlantSpeciesId;
  species_name: string;
  location: string;
  pot_diameter_cm: number;
  acquired_on: string;
  notes: string;
  archived_at: number | null;
  archive_reason: 'died' | 'givenAway' | null;
  created_at: number;
  updated_at: number;
};

export type CareEventRow = {
  id: string;
  plant_id: string;
  type: 'water' | 'fertilise' | 'repot' | 'treat';
  at: number;
  note: string;
};

export type DiaryEntryRow = {
  id: string;
  plant_id: string;
  entry_on: string;
  text: string;
  height_cm: number | null;
  photo_uri: string | null;
  created_at: number;
};

export type AiringWindowRow = {
  id: string;
  start_time: string;
  minutes: number;
  remind: 0 | 1;
};

/** A diary photo, drawn from the species portrait. */
export interface SamplePhoto {
  fileName: string;
  speciesId: PlantSpeciesId;
  /** 1 shows the whole portrait; a larger value makes the plant look bigger. */
  zoom: number;
}

export interface SampleGarden {
  plants: PlantRow[];
  careEvents: CareEventRow[];
  diaryEntries: DiaryEntryRow[];
  airingWindows: AiringWindowRow[];
  photos: SamplePhoto[];
}
