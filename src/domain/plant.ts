import type { CalendarDate } from './calendarDate';
import type { CareState } from './schedule';
import type { PlantSpeciesId } from './species';

export const ARCHIVE_REASONS = ['died', 'givenAway'] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

export const DEFAULT_POT_DIAMETER_CM = 15;

/** Instants (`…At`) are epoch milliseconds. */
export interface Plant {
  id: string;
  nickname: string;
  speciesId: PlantSpeciesId;
  /** The user's name for an `other` species; may be empty. */
  speciesName: string;
  location: string;
  potDiameterCm: number;
  acquiredOn: CalendarDate;
  /** A file name in the photo directory. */
  photoUri: string | null;
  notes: string;
  /** Null selects the species' interval. */
  waterIntervalDays: number | null;
  /** Null selects the species' interval. */
  fertiliseIntervalDays: number | null;
  postponedOn: CalendarDate | null;
  postponedUntil: CalendarDate | null;
  /** The suggested interval that the user last dismissed. */
  dismissedIntervalDays: number | null;
  archivedAt: number | null;
  archiveReason: ArchiveReason | null;
  createdAt: number;
  updatedAt: number;
}

/** A plant with the values derived from its species and its events up to the current day. */
export interface GardenPlant extends Plant {
  care: CareState;
  lastRepotOn: CalendarDate | null;
}

export const CARE_TYPES = [
  'water',
  'fertilise',
  'repot',
  'treat',
  'other',
] as const;
export type CareType = (typeof CARE_TYPES)[number];

export interface CareEvent {
  id: string;
  plantId: string;
  type: CareType;
  at: number;
  note: string;
}

export interface DiaryEntry {
  id: string;
  plantId: string;
  on: CalendarDate;
  text: string;
  heightCm: number | null;
  /** A file name in the photo directory. */
  photoUri: string | null;
  /** Orders the entries of one day. */
  createdAt: number;
}
