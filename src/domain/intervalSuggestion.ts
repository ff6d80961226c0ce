import { type CalendarDate, countDaysBetween } from './calendarDate';
import { NUMBER_LIMITS } from './limits';
import { calculateWateringIntervalDays, SEASON_FACTORS } from './schedule';
import { getSeason, type Hemisphere } from './season';

const MIN_WATERING_COUNT = 4;

/** Only this many of the latest waterings count, so that the suggestion follows a changed habit. */
export const MAX_WATERING_COUNT = 9;

interface SuggestionInput {
  /** Distinct days, oldest first. */
  wateringDates: readonly CalendarDate[];
  intervalDays: number;
  dismissedIntervalDays: number | null;
  hemisphere: Hemisphere;
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)]!;
  const upper = sortedValues[Math.ceil(middleIndex)]!;
  return (lower + upper) / 2;
}

function differsByQuarter(days: number, referenceDays: number): boolean {
  return Math.abs(days - referenceDays) >= referenceDays / 4;
}

/** Returns the base interval that the user's waterings imply, or null when there is nothing to offer. */
export function suggestIntervalDays({
  wateringDates,
  intervalDays,
  dismissedIntervalDays,
  hemisphere,
}: SuggestionInput): number | null {
  if (wateringDates.length < MIN_WATERING_COUNT) {
    return null;
  }
  const correctedGaps = wateringDates.slice(1).map((date, index) => {
    const gapDays = countDaysBetween(wateringDates[index]!, date);
    const season = getSeason(date, hemisphere);
    // Dividing a rounded interval by its factor would misread a user who follows the schedule.
    const isOnSchedule =
      gapDays === calculateWateringIntervalDays(intervalDays, season, null);
    return isOnSchedule ? intervalDays : gapDays / SEASON_FACTORS[season];
  });
  const medianDays = calculateMedian(correctedGaps);
  const { min, max } = NUMBER_LIMITS.intervalDays;
  const suggestedDays = Math.min(max, Math.max(min, Math.round(medianDays)));
  const isDismissed =
    dismissedIntervalDays !== null &&
    !differsByQuarter(suggestedDays, dismissedIntervalDays);
  const isChange =
    differsByQuarter(medianDays, intervalDays) &&
    suggestedDays !== intervalDays;
  return isChange && !isDismissed ? suggestedDays : null;
}
