import { listLocations, mapLocationNames } from '../locations';
import { compareNames } from '../nameOrder';

it('orders numbers by value', () => {
  expect(['Fern 10', 'fern 3', 'Fern 2'].sort(compareNames)).toEqual([
    'Fern 2',
    'fern 3',
    'Fern 10',
  ]);
});

it('orders Chinese by pinyin', () => {
  expect(['绿萝', '吊兰', '竹芋', '白掌'].sort(compareNames)).toEqual([
    '白掌',
    '吊兰',
    '绿萝',
    '竹芋',
  ]);
});

it('lists a location once, whatever its case and spacing', () => {
  const plants = ['living  room', 'Living room', '', 'Balcony'].map(
    location => ({ location }),
  );
  expect(listLocations(mapLocationNames(plants))).toEqual([
    'Balcony',
    'Living room',
  ]);
});
