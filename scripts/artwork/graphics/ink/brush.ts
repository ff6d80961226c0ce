import { getElement } from '../arrays';
import {
  clamp,
  lerp,
  mapRatios,
  mixColors,
  type Rgb,
  sampleSpline,
  smoothstep,
} from '../math';
import type { InkBehavior, InkCanvas } from './InkCanvas';
import {
  getDistance,
  getPolygonDistance,
  movePoint,
  type Point,
  projectOntoSegment,
  resamplePath,
} from './geometry';
import { PIGMENTS } from './palette';

export interface Stroke extends InkBehavior {
  /** Control points of the centre line. */
  path: readonly Point[];
  /** Widths at even intervals along the path, i.e. the brush pressure. */
  widths: readonly number[];
  /** Pigment concentrations at even intervals along the path. */
  tones?: readonly number[];
  color?: Rgb;
  endColor?: Rgb;
  /** 0 is fully loaded; at 1 the bristles leave mostly paper by the end. */
  dryness?: number;
  /** Tone gradient across the stroke, from -1 to 1. */
  sideLoad?: number;
}

interface StrokeSample {
  edgeDistance: number;
  centerDistance: number;
  /** 0 at the start of the path, 1 at its end. */
  along: number;
  /** -1 at one edge of the stroke, 1 at the other. */
  across: number;
}

/** Maps the index of each pixel near `stroke` to its stroke coordinates. */
function rasterizeStroke(
  canvas: InkCanvas,
  stroke: Stroke,
  points: Point[],
): Map<number, StrokeSample> {
  const samples = new Map<number, StrokeSample>();
  const radii = mapRatios(points.length, ratio =>
    Math.max(0.1, sampleSpline(stroke.widths, ratio) / 2),
  );
  points.slice(1).forEach((end, segment) => {
    const start = getElement(points, segment);
    const margin =
      Math.max(getElement(radii, segment), getElement(radii, segment + 1)) +
      (stroke.bleed ?? 0) * 1.2 +
      2;
    canvas.visitPixels([start, end], margin, (index, x, y) => {
      const ratio = projectOntoSegment(x, y, start, end);
      const offsetX = x - lerp(start[0], end[0], ratio);
      const offsetY = y - lerp(start[1], end[1], ratio);
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      const radius = lerp(
        getElement(radii, segment),
        getElement(radii, segment + 1),
        ratio,
      );
      let sample = samples.get(index);
      if (!sample) {
        sample = {
          edgeDistance: Infinity,
          centerDistance: Infinity,
          along: 0,
          across: 0,
        };
        samples.set(index, sample);
      }
      sample.edgeDistance = Math.min(sample.edgeDistance, distance - radius);
      if (distance < sample.centerDistance) {
        const crossProduct =
          (end[0] - start[0]) * offsetY - (end[1] - start[1]) * offsetX;
        sample.centerDistance = distance;
        sample.along = (segment + ratio) / (points.length - 1);
        sample.across = clamp(
          crossProduct / (getDistance(start, end) * radius),
          -1.2,
          1.2,
        );
      }
    });
  });
  return samples;
}

export function paintStroke(canvas: InkCanvas, stroke: Stroke): void {
  const {
    path,
    tones = [1],
    color = PIGMENTS.ink,
    endColor = color,
    dryness = 0,
    sideLoad = 0,
  } = stroke;
  const length = path
    .slice(1)
    .reduce(
      (sum, point, index) => sum + getDistance(getElement(path, index), point),
      0,
    );
  const points = resamplePath(path, Math.max(10, Math.round(length / 5)));
  const maximumWidth = Math.max(...stroke.widths);
  const seed = canvas.random(0, 500);
  rasterizeStroke(canvas, stroke, points).forEach(
    ({ edgeDistance, along, across }, index) => {
      const travel = along * length;
      const bristle = across * maximumWidth + seed;
      const streak =
        0.55 * canvas.noise(travel / 70, bristle / 4.2) +
        0.5 * canvas.noise(travel / 110 + 9, bristle / 15);
      const depletion = dryness * lerp(0.45, 1.05, along);
      const contact = smoothstep(
        -0.14,
        0.14,
        streak +
          getElement(canvas.grain, index) * 0.36 +
          1.05 -
          depletion * 1.45,
      );
      const tone =
        sampleSpline(tones, along) *
        (1 + sideLoad * across) *
        (1 + streak * (0.13 + dryness * 0.3));
      const tremor =
        canvas.noise(travel / 13, seed + across) *
        Math.min(0.9, maximumWidth * 0.09);
      canvas.depositInk(
        index,
        edgeDistance + tremor,
        tone * lerp(0.05, 1, contact),
        mixColors(color, endColor, along),
        stroke,
      );
    },
  );
}

/** A fine line drawn with the brush tip. */
export function paintLine(
  canvas: InkCanvas,
  path: readonly Point[],
  width: number,
  tone = 1,
  color = PIGMENTS.ink,
): void {
  const widths = [
    0.8,
    canvas.random(1, 1.3),
    canvas.random(0.6, 1),
    0.9,
    0.3,
  ].map(factor => factor * width);
  paintStroke(canvas, {
    path,
    widths,
    tones: [tone, tone * 0.8],
    color,
    dryness: 0.35,
  });
}

/** A teardrop left by one press of the brush. */
export function paintDot(
  canvas: InkCanvas,
  center: Point,
  size: number,
  tone = 1,
  color = PIGMENTS.ink,
  angle = canvas.random(20, 100),
): void {
  paintStroke(canvas, {
    path: [
      movePoint(center, angle, -size * 0.6),
      movePoint(center, angle, size * 0.3),
    ],
    widths: [size * 0.25, size * 0.8, size],
    tones: [tone],
    color,
    bleed: size * 0.25,
  });
}

export interface Wash extends InkBehavior {
  outline: readonly Point[];
  color: Rgb;
  /** `depth` is the distance from the outline, positive inside. */
  getTone(x: number, y: number, depth: number): number;
}

export function paintWash(canvas: InkCanvas, wash: Wash): void {
  const margin = (wash.bleed ?? 0) * 1.2 + 2;
  canvas.visitPixels(wash.outline, margin, (index, x, y) => {
    const distance = getPolygonDistance(x, y, wash.outline);
    if (distance < margin) {
      canvas.depositInk(
        index,
        distance,
        wash.getTone(x, y, -distance),
        wash.color,
        wash,
      );
    }
  });
}

/** A diffuse elliptical tint with no edge, as left by ink on damp paper. */
export function paintMist(
  canvas: InkCanvas,
  center: Point,
  [radiusX, radiusY]: Point,
  tone: number,
  color: Rgb,
): void {
  canvas.visitPixels(
    [center],
    Math.max(radiusX, radiusY) * 1.4,
    (index, x, y) => {
      const distance = getDistance(
        [0, 0],
        [(x - center[0]) / radiusX, (y - center[1]) / radiusY],
      );
      const falloff = smoothstep(
        1,
        0.1,
        distance + 0.2 * canvas.noise(x / 130, y / 60),
      );
      canvas.depositInk(index, -10, tone * falloff, color, { bleed: 6 });
    },
  );
}
