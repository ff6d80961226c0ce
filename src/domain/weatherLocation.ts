import type { Coordinates } from './weather';

const EARTH_RADIUS_KM = 6371;
const MAX_SAME_AREA_DISTANCE_KM = 30;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
function calculateDistanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** True when the weather at `a` also describes `b`. */
export function isSameArea(a: Coordinates, b: Coordinates): boolean {
  return calculateDistanceKm(a, b) <= MAX_SAME_AREA_DISTANCE_KM;
}

/** Two decimals, about 1 km: the most precise position that is stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
