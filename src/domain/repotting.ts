import { type CalendarDate, getYear } from './calendarDate';
import { NUMBER_LIMITS } from './limits';
import type { GardenPlant } from './plant';

export const REPOT_SIGNS = [
  'rootsThroughHoles',
  'waterRunsThrough',
  'overTwelveMonths',
  'growthStalled',
] as const;
export type RepotSign = (typeof REPOT_SIGNS)[number];

/** An unanswered question has no entry. */
export type RepotAnswers = Partial<Record<RepotSign, boolean>>;
export type RepotVerdict = 'now' | 'withinMonth' | 'notYet';

export function countYesAnswers(answers: RepotAnswers): number {
  return REPOT_SIGNS.filter(sign => answers[sign]).length;
}

export function getRepotVerdict(answers: RepotAnswers): RepotVerdict {
  const yesCount = countYesAnswers(answers);
  if (yesCount >= 3) {
    return 'now';
  }
  return yesCount === 2 ? 'withinMonth' : 'notYet';
}

export function countOpenQuestions(answers: RepotAnswers): number {
  return REPOT_SIGNS.filter(sign => answers[sign] === undefined).length;
}

/** True while the verdict is `notYet` only because of questions that are still open. */
export function isRepotVerdictPending(answers: RepotAnswers): boolean {
  const possibleAnswers = Object.fromEntries(
    REPOT_SIGNS.map(sign => [sign, answers[sign] ?? true]),
  );
  return (
    getRepotVerdict(answers) === 'notYet' &&
    getRepotVerdict(possibleAnswers) !== 'notYet'
  );
}

/** Counts from the last repotting, or from the acquisition when there is none. */
export function isInPotOverTwelveMonths(
  { lastRepotOn, acquiredOn }: Pick<GardenPlant, 'lastRepotOn' | 'acquiredOn'>,
  today: CalendarDate,
): boolean {
  const pottedOn = lastRepotOn ?? acquiredOn;
  const anniversary = `${getYear(pottedOn) + 1}${pottedOn.slice(4)}`;
  return today > anniversary;
}

const POT_STEP_RATIO = 0.2;
const POT_STEP_LIMITS_CM = { min: 2, max: 5 };

/** One size up: a fifth wider, by 2 to 5 cm, and at most the largest supported pot. */
export function suggestPotDiameter(diameterCm: number): number {
  const { min, max } = POT_STEP_LIMITS_CM;
  const stepCm = Math.min(
    max,
    Math.max(min, Math.round(diameterCm * POT_STEP_RATIO)),
  );
  return Math.min(NUMBER_LIMITS.potDiameterCm.max, diameterCm + stepCm);
}
