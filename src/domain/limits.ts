export interface NumberRange {
  min: number;
  max: number;
}

/** Maximum lengths in code points. */
export const TEXT_LIMITS = {
  nickname: 40,
  speciesName: 60,
  location: 40,
  plantNotes: 2000,
  careNote: 500,
  diaryText: 1000,
  taskTitle: 60,
} as const;

/** Inclusive bounds. */
export const NUMBER_LIMITS = {
  potDiameterCm: { min: 5, max: 80 },
  intervalDays: { min: 1, max: 365 },
  heightCm: { min: 0.1, max: 3000 },
  airingMinutes: { min: 5, max: 120 },
  windowDistanceM: { min: 0, max: 20 },
} as const satisfies Record<string, NumberRange>;
