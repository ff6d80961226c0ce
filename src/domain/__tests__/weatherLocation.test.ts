import { isSameArea } from '../weatherLocation';

it('treats positions 22 km apart as one area', () => {
  expect(isSameArea({ lat: 31, lon: 121 }, { lat: 31.2, lon: 121 })).toBe(true);
});

it('treats positions 33 km apart as two areas', () => {
  expect(isSameArea({ lat: 31, lon: 121 }, { lat: 31.3, lon: 121 })).toBe(
    false,
  );
});

it('measures across the antimeridian', () => {
  expect(isSameArea({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBe(
    true,
  );
});
