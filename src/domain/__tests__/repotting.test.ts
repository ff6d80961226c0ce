import {
  getRepotVerdict,
  isInPotOverTwelveMonths,
  isRepotVerdictPending,
  REPOT_SIGNS,
  suggestPotDiameter,
} from '../repotting';

it.each([
  [0, 'notYet'],
  [1, 'notYet'],
  [2, 'withinMonth'],
  [3, 'now'],
  [4, 'now'],
])('judges %i yes answers as %s', (yesCount, expectedVerdict) => {
  const answers = Object.fromEntries(
    REPOT_SIGNS.map((sign, index) => [sign, index < yesCount]),
  );
  expect(getRepotVerdict(answers)).toBe(expectedVerdict);
});

describe('isRepotVerdictPending', () => {
  it('is true while open questions could overturn notYet', () => {
    expect(isRepotVerdictPending({ growthStalled: true })).toBe(true);
  });

  it('is false after three no answers', () => {
    expect(
      isRepotVerdictPending({
        rootsThroughHoles: false,
        waterRunsThrough: false,
        growthStalled: false,
      }),
    ).toBe(false);
  });
});

describe('isInPotOverTwelveMonths', () => {
  const plant = { acquiredOn: '2020-01-01', lastRepotOn: '2026-04-12' };

  it('is false on the anniversary of the last repotting', () => {
    expect(isInPotOverTwelveMonths(plant, '2027-04-12')).toBe(false);
  });

  it('is true on the day after the anniversary', () => {
    expect(isInPotOverTwelveMonths(plant, '2027-04-13')).toBe(true);
  });

  it('counts from the acquisition without a repotting', () => {
    expect(
      isInPotOverTwelveMonths({ ...plant, lastRepotOn: null }, '2021-01-02'),
    ).toBe(true);
  });
});

it.each([
  [5, 7],
  [15, 18],
  [40, 45],
  [78, 80],
  [80, 80],
])('suggests for a %i cm pot a diameter of %i cm', (diameterCm, expectedCm) => {
  expect(suggestPotDiameter(diameterCm)).toBe(expectedCm);
});
