import { calculateHeat, findSuitableDistances, getHeatVerdict } from '../heat';
import { getBaseHeat } from '../light';

const SOUTH_HEAT = getBaseHeat('south', 'north');
const RANGE = { lightMin: 35, lightMax: 70 };

describe('calculateHeat', () => {
  it('reads 66 for a south window at 2 m', () => {
    expect(calculateHeat(SOUTH_HEAT, 2)).toBe(66);
  });

  it('rounds a south window at 2.2 m to 64', () => {
    expect(calculateHeat(SOUTH_HEAT, 2.2)).toBe(64);
  });

  it('clamps at 0 far from the window', () => {
    expect(calculateHeat(SOUTH_HEAT, 20)).toBe(0);
  });
});

describe('getHeatVerdict', () => {
  it.each([
    [34, 'tooDark'],
    [35, 'good'],
    [70, 'good'],
    [71, 'tooStrong'],
  ])('judges %i against 35-70 as %s', (heat, expectedVerdict) => {
    expect(getHeatVerdict(heat, RANGE)).toBe(expectedVerdict);
  });

  it('judges the rounded heat, so 70.44 is within a maximum of 70', () => {
    expect(getHeatVerdict(calculateHeat(SOUTH_HEAT, 1.63), RANGE)).toBe('good');
  });
});

describe('findSuitableDistances', () => {
  it('starts away from a window that is too strong', () => {
    expect(findSuitableDistances(SOUTH_HEAT, RANGE)).toEqual({
      min: 1.7,
      max: 4.6,
    });
  });

  it('is only the sill when the base heat equals the minimum', () => {
    expect(findSuitableDistances(35, RANGE)).toEqual({ min: 0, max: 0 });
  });

  it('is null when the base heat is below the minimum', () => {
    expect(findSuitableDistances(15, RANGE)).toBeNull();
  });
});
