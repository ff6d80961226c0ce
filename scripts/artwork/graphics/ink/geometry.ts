import { getElement } from '../arrays';
import { clamp, mapRatios, sampleSpline, toRadians } from '../math';

/** Output pixels from the top left corner. */
export type Point = readonly [x: number, y: number];

/** Maps local coordinates to a canvas point. */
export type Transform = (x: number, y: number) => Point;

/** Angles are degrees clockwise from the positive x axis, so -90 points up. */
export function movePoint(
  origin: Point,
  angle: number,
  distance: number,
): Point {
  return [
    origin[0] + Math.cos(toRadians(angle)) * distance,
    origin[1] + Math.sin(toRadians(angle)) * distance,
  ];
}

export function getDistance(start: Point, end: Point): number {
  return Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2);
}

/** Scales, rotates by `angle` and then translates to `origin`. */
export function createTransform(
  origin: Point,
  angle: number,
  scaleX: number,
  scaleY = scaleX,
): Transform {
  return (x, y) =>
    movePoint(movePoint(origin, angle, x * scaleX), angle + 90, y * scaleY);
}

export function samplePath(path: readonly Point[], ratio: number): Point {
  return [
    sampleSpline(
      path.map(point => point[0]),
      ratio,
    ),
    sampleSpline(
      path.map(point => point[1]),
      ratio,
    ),
  ];
}

export function resamplePath(path: readonly Point[], count: number): Point[] {
  return mapRatios(count, ratio => samplePath(path, ratio));
}

/** Parses `'x,y x,y …'`, the syntax of an SVG `points` attribute. */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map(pair => {
    const coordinates = pair.split(',').map(Number);
    return [getElement(coordinates, 0), getElement(coordinates, 1)];
  });
}

/** Returns the ratio (0 to 1) of the segment's point nearest to (x, y). */
export function projectOntoSegment(
  x: number,
  y: number,
  start: Point,
  end: Point,
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return clamp(
    ((x - start[0]) * deltaX + (y - start[1]) * deltaY) /
      (deltaX * deltaX + deltaY * deltaY || 1),
  );
}

/** Signed distance from (x, y) to `polygon`; negative inside. */
export function getPolygonDistance(
  x: number,
  y: number,
  polygon: readonly Point[],
): number {
  let minimumSquared = Infinity;
  let isInside = false;
  let start = getElement(polygon, polygon.length - 1);
  for (const end of polygon) {
    const deltaX = end[0] - start[0];
    const deltaY = end[1] - start[1];
    const ratio = projectOntoSegment(x, y, start, end);
    const offsetX = x - start[0] - deltaX * ratio;
    const offsetY = y - start[1] - deltaY * ratio;
    minimumSquared = Math.min(
      minimumSquared,
      offsetX * offsetX + offsetY * offsetY,
    );
    const crossesRow = start[1] > y !== end[1] > y;
    if (crossesRow && x < start[0] + (deltaX * (y - start[1])) / deltaY) {
      isInside = !isInside;
    }
    start = end;
  }
  return Math.sqrt(minimumSquared) * (isInside ? -1 : 1);
}
