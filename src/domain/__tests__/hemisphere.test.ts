import { isLikelySouthern } from '../hemisphere';

it.each(['AU', 'NZ', 'ZA', 'BR', 'AR'])(
  'treats the region %s as southern',
  countryCode => {
    expect(isLikelySouthern(countryCode, [])).toBe(true);
  },
);

it.each(['CN', 'GB', 'US', 'SG', ''])(
  'treats the region "%s" as northern',
  countryCode => {
    expect(isLikelySouthern(countryCode, [null])).toBe(false);
  },
);

it('treats a negative latitude as southern in any region', () => {
  expect(isLikelySouthern('CN', [null, { lat: -33.87, lon: 151.21 }])).toBe(
    true,
  );
});

it('treats the equator as northern', () => {
  expect(isLikelySouthern('CN', [{ lat: 0, lon: -78.5 }])).toBe(false);
});
