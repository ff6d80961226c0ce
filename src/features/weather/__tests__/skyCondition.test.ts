import { getSkyCondition } from '../skyCondition';

test.each([
  { tempC: 22, rainChancePct: 19, expected: 'clear' },
  { tempC: 22, rainChancePct: 20, expected: 'partlyCloudy' },
  { tempC: 22, rainChancePct: 49, expected: 'partlyCloudy' },
  { tempC: 22, rainChancePct: null, expected: 'partlyCloudy' },
  { tempC: 1, rainChancePct: 50, expected: 'rain' },
  { tempC: 0, rainChancePct: 50, expected: 'snow' },
])(
  'returns $expected for tempC $tempC and rainChancePct $rainChancePct',
  ({ expected, ...weather }) => {
    expect(getSkyCondition(weather)).toBe(expected);
  },
);
