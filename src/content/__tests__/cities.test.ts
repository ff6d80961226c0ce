import { CITIES, findCity } from '../cities';

const MAINLAND_CITIES = CITIES.filter(city => city.countryCode === 'CN');

/** Countries whose listed cities are all south of the equator. */
const SOUTHERN_COUNTRY_CODES = [
  'AR',
  'AU',
  'BR',
  'CL',
  'ID',
  'KE',
  'NZ',
  'PE',
  'UY',
  'ZA',
];

describe('cities', () => {
  it('has at least 150 entries', () => {
    expect(CITIES.length).toBeGreaterThanOrEqual(150);
  });

  it('has valid coordinates', () => {
    const invalidCities = CITIES.filter(
      ({ lat, lon }) => Math.abs(lat) > 90 || Math.abs(lon) > 180,
    );

    expect(invalidCities).toEqual([]);
  });

  it('has unique coordinates', () => {
    const coordinates = CITIES.map(({ lat, lon }) => `${lat},${lon}`);

    expect(coordinates).toEqual([...new Set(coordinates)]);
  });

  it('has a negative latitude in exactly the southern countries', () => {
    const invalidCities = CITIES.filter(
      ({ lat, countryCode }) =>
        lat < 0 !== SOUTHERN_COUNTRY_CODES.includes(countryCode),
    );

    expect(invalidCities).toEqual([]);
  });

  it('covers the 31 provincial-level divisions of mainland China', () => {
    const regions = new Set(MAINLAND_CITIES.map(city => city.region.en));

    expect(regions.size).toBe(31);
  });

  it('keeps mainland cities within 18-54 N and 73-135 E', () => {
    const invalidCities = MAINLAND_CITIES.filter(
      ({ lat, lon }) => lat < 18 || lat > 54 || lon < 73 || lon > 135,
    );

    expect(invalidCities).toEqual([]);
  });
});

describe('findCity', () => {
  it('returns the city with the fields of its group', () => {
    expect(findCity('hangzhou')).toEqual({
      id: 'hangzhou',
      name: { en: 'Hangzhou', zh: '杭州' },
      region: { en: 'Zhejiang', zh: '浙江' },
      countryCode: 'CN',
      lat: 30.27,
      lon: 120.16,
    });
  });

  it('returns null for an unknown id', () => {
    expect(findCity('unknown-city')).toBeNull();
  });
});
