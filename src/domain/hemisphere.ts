import type { Coordinates } from './weather';

/** ISO 3166-1 codes of the countries and territories where most people live south of the equator. */
const SOUTHERN_COUNTRY_CODES = new Set(
  [
    'AO BI BW CD CG KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW',
    'AR BO BR CL EC FK PE PY UY',
    'AS AU CC CK CX FJ ID NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS',
  ].flatMap(codes => codes.split(' ')),
);

/** True when the device's region or any known position is south of the equator. */
export function isLikelySouthern(
  countryCode: string,
  positions: readonly (Coordinates | null)[],
): boolean {
  return (
    SOUTHERN_COUNTRY_CODES.has(countryCode) ||
    positions.some(position => position !== null && position.lat < 0)
  );
}
