import { compareWaterWithAir } from '../waterTemperature';

const RANGE = { waterTempMinC: 20, waterTempMaxC: 25 };

it('warns in winter when the minimum is over 10 °C above the air', () => {
  expect(compareWaterWithAir(RANGE, 9.9, 'winter').hasWinterWarning).toBe(true);
});

it('does not warn at a difference of exactly 10 °C', () => {
  expect(compareWaterWithAir(RANGE, 10, 'winter').hasWinterWarning).toBe(false);
});

it('does not warn outside winter', () => {
  expect(compareWaterWithAir(RANGE, 0, 'spring').hasWinterWarning).toBe(false);
});

it.each([
  [12, 'colder', 8],
  [20, 'inRange', 0],
  [25, 'inRange', 0],
  [33, 'warmer', 8],
])('describes air of %i °C as %s by %i °C', (airTempC, air, differenceC) => {
  expect(compareWaterWithAir(RANGE, airTempC, 'spring')).toMatchObject({
    air,
    differenceC,
  });
});
