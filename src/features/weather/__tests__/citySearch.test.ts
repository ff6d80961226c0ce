import { CITIES } from '../../../content/cities';
import { searchCities } from '../citySearch';

function searchNames(query: string): string[] {
  return searchCities(query, 'en').map(city => city.name.en);
}

it('lists every city for a blank query', () => {
  expect(searchNames('  ')).toHaveLength(CITIES.length);
});

it.each([
  ['BEIJ', 'Beijing'],
  ['北京', 'Beijing'],
  ['北京市', 'Beijing'],
  ['bei jing', 'Beijing'],
  ['newyork', 'New York'],
  ['sao paulo', 'São Paulo'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it('finds the cities of a province', () => {
  expect(searchNames('广东省')).toContain('Shenzhen');
});

it('ranks the start of a name above other matches', () => {
  expect(searchNames('ha')[0]).toMatch(/^Ha/);
});

it('orders Chinese names by pinyin', () => {
  const names = searchCities('', 'zh').map(city => city.name.zh);
  expect(names.indexOf('成都')).toBeLessThan(names.indexOf('上海'));
});
