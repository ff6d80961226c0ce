import { addDays } from '../calendarDate';
import { suggestIntervalDays } from '../intervalSuggestion';

function suggestForGaps(firstDate, gaps, overrides = {}) {
  const wateringDates = [firstDate];
  for (const gapDays of gaps) {
    wateringDates.push(addDays(wateringDates.at(-1), gapDays));
  }
  return suggestIntervalDays({
    wateringDates,
    intervalDays: 8,
    dismissedIntervalDays: null,
    hemisphere: 'north',
    ...overrides,
  });
}

it('needs four waterings', () => {
  expect(suggestForGaps('2027-03-01', [14, 14])).toBeNull();
});

it('offers a median gap that differs by a quarter', () => {
  expect(suggestForGaps('2027-03-01', [10, 10, 10])).toBe(10);
});

it('offers nothing for a smaller difference', () => {
  expect(suggestForGaps('2027-03-01', [9, 9, 9])).toBeNull();
});

it('ignores one long absence', () => {
  expect(suggestForGaps('2027-03-01', [8, 30, 8])).toBeNull();
});

it('corrects winter gaps for the season', () => {
  expect(suggestForGaps('2027-12-01', [18, 18, 18])).toBe(12);
});

it('offers nothing to a user who follows a rounded summer interval', () => {
  expect(
    suggestForGaps('2027-06-01', [2, 2, 2], { intervalDays: 2 }),
  ).toBeNull();
});

it('does not offer a value near the dismissed one', () => {
  expect(
    suggestForGaps('2027-03-01', [15, 15, 15], { dismissedIntervalDays: 14 }),
  ).toBeNull();
});

it('offers again when the habit has moved away from the dismissed value', () => {
  expect(
    suggestForGaps('2027-03-01', [4, 4, 4], { dismissedIntervalDays: 14 }),
  ).toBe(4);
});
