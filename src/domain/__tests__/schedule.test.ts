import {
  calculateWateringIntervalDays,
  countDaysUntilDue,
  findFirstDueDate,
  getDueDate,
  isCareDue,
  isWateringPostponed,
  projectCareDates,
} from '../schedule';
import { getSeason } from '../season';
import { getApplicableWeather } from '../weather';

const CARE = {
  waterIntervalDays: 7,
  fertiliseIntervalDays: 30,
  createdOn: '2027-04-01',
  lastWateredOn: null,
  lastFertilisedOn: null,
  postponedOn: null,
  postponedUntil: null,
};

function createContext(date, overrides = {}) {
  return { date, hemisphere: 'north', weather: null, ...overrides };
}

function createWeather(tempC, humidityPct) {
  return { tempC, humidityPct, uvIndex: 5, rainChancePct: 0 };
}

describe('getSeason', () => {
  it.each([
    ['2027-02-28', 'winter', 'summer'],
    ['2027-03-01', 'spring', 'autumn'],
    ['2027-05-31', 'spring', 'autumn'],
    ['2027-06-01', 'summer', 'winter'],
    ['2027-09-01', 'autumn', 'spring'],
    ['2027-11-30', 'autumn', 'spring'],
    ['2027-12-01', 'winter', 'summer'],
  ])('on %s is %s in the north and %s in the south', (date, north, south) => {
    expect([getSeason(date, 'north'), getSeason(date, 'south')]).toEqual([
      north,
      south,
    ]);
  });
});

describe('calculateWateringIntervalDays', () => {
  it.each([
    ['spring', 7],
    ['summer', 6],
    ['autumn', 7],
    ['winter', 11],
  ])('turns 7 days in %s into %i', (season, expectedDays) => {
    expect(calculateWateringIntervalDays(7, season, null)).toBe(expectedDays);
  });

  it.each([
    [30, 50, 10],
    [30.1, 50, 8],
    [20, 30, 10],
    [20, 29, 8],
    [20, 80, 10],
    [20, 81, 12],
    [35, 90, 8],
  ])(
    'at %d °C and %d %% turns 10 days into %i',
    (tempC, humidityPct, expectedDays) => {
      const weather = createWeather(tempC, humidityPct);
      expect(calculateWateringIntervalDays(10, 'spring', weather)).toBe(
        expectedDays,
      );
    },
  );

  it('rounds once, after both factors', () => {
    expect(
      calculateWateringIntervalDays(7, 'summer', createWeather(35, 50)),
    ).toBe(4);
  });

  it('is at least 1', () => {
    expect(
      calculateWateringIntervalDays(1, 'summer', createWeather(35, 50)),
    ).toBe(1);
  });
});

describe('getApplicableWeather', () => {
  const DAY_MS = 24 * 60 * 60 * 1000;
  const cache = { ...createWeather(35, 50), lat: 0, lon: 0, fetchedAt: 0 };

  it('applies weather that is 24 hours old', () => {
    expect(getApplicableWeather(cache, DAY_MS)).toBe(cache);
  });

  it('ignores older weather', () => {
    expect(getApplicableWeather(cache, DAY_MS + 1)).toBeNull();
  });
});

describe('watering', () => {
  it('is due on the day of creation when there is no event', () => {
    expect(countDaysUntilDue('water', CARE, createContext('2027-04-01'))).toBe(
      0,
    );
  });

  it('is overdue by the days since its due date', () => {
    const care = { ...CARE, lastWateredOn: '2027-04-03' };
    expect(countDaysUntilDue('water', care, createContext('2027-04-12'))).toBe(
      -2,
    );
  });

  it('uses the season of the evaluated day', () => {
    const care = { ...CARE, lastWateredOn: '2027-11-27' };
    expect(getDueDate('water', care, createContext('2027-11-30'))).toBe(
      '2027-12-04',
    );
    expect(getDueDate('water', care, createContext('2027-12-01'))).toBe(
      '2027-12-08',
    );
  });

  it('first falls due when a new season shortens the interval', () => {
    const care = { ...CARE, lastWateredOn: '2028-02-21' };
    expect(findFirstDueDate('water', care, createContext('2028-02-22'))).toBe(
      '2028-03-01',
    );
  });

  it('projects repeats with the season of each day', () => {
    const care = { ...CARE, lastWateredOn: '2027-11-13' };
    expect(
      projectCareDates(
        'water',
        care,
        createContext('2027-11-15'),
        '2027-12-20',
      ),
    ).toEqual(['2027-11-20', '2027-11-27', '2027-12-08', '2027-12-19']);
  });
});

describe('a postponement', () => {
  const care = {
    ...CARE,
    lastWateredOn: '2027-04-03',
    postponedOn: '2027-04-12',
    postponedUntil: '2027-04-25',
  };

  it('moves the due date', () => {
    expect(getDueDate('water', care, createContext('2027-04-12'))).toBe(
      '2027-04-25',
    );
  });

  it('ends with the next watering', () => {
    const wateredCare = { ...care, lastWateredOn: '2027-04-12' };
    expect(getDueDate('water', wateredCare, createContext('2027-04-12'))).toBe(
      '2027-04-19',
    );
  });

  it('is reported only until its date', () => {
    expect(isWateringPostponed(care, createContext('2027-04-24'))).toBe(true);
    expect(isWateringPostponed(care, createContext('2027-04-25'))).toBe(false);
  });
});

describe('fertilising', () => {
  const autumnCare = { ...CARE, lastFertilisedOn: '2027-10-20' };

  it('is first due one interval after creation', () => {
    expect(getDueDate('fertilise', CARE, createContext('2027-04-01'))).toBe(
      '2027-05-01',
    );
  });

  it('moves a winter date to the first day of spring', () => {
    const care = { ...CARE, lastFertilisedOn: '2027-11-15' };
    expect(getDueDate('fertilise', care, createContext('2027-11-20'))).toBe(
      '2028-03-01',
    );
  });

  it('is not due in winter, even when it was missed in autumn', () => {
    expect(
      isCareDue('fertilise', autumnCare, createContext('2027-12-05')),
    ).toBe(false);
  });

  it('does not count the winter as overdue', () => {
    expect(
      countDaysUntilDue('fertilise', autumnCare, createContext('2028-03-03')),
    ).toBe(-2);
  });

  it('resumes in September in the southern hemisphere', () => {
    const context = createContext('2027-06-10', { hemisphere: 'south' });
    expect(getDueDate('fertilise', CARE, context)).toBe('2027-09-01');
  });
});
