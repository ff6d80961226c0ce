import { smoothstep } from '../math';
import { paintStroke, paintWash } from './brush';
import { createTransform, parsePoints, type Point } from './geometry';
import type { InkCanvas } from './InkCanvas';
import { PIGMENTS } from './palette';

const OUTLINE = parsePoints(
  '-0.9,-1 0.88,-1 1,-0.86 1,0.9 0.86,1 -0.9,1 -1,0.88 -1,-0.9',
);
const STEM = parsePoints('-0.12,0.8 0,0.2 0.06,-0.2');
const LEAVES = [
  '0.06,-0.15 0.16,-0.8',
  '-0.04,0.2 -0.66,-0.34',
  '0,0.42 0.7,-0.04',
].map(parsePoints);

/** Stamps a vermilion pictorial seal with a sprig carved out of it. */
export function paintSeal(canvas: InkCanvas, center: Point): void {
  const transform = createTransform(center, canvas.random(-2, 2), 17);
  const transformPath = (path: Point[]) =>
    path.map(point => transform(...point));
  paintWash(canvas, {
    outline: transformPath(OUTLINE),
    color: PIGMENTS.vermilion,
    getTone: (x, y) =>
      0.45 + 0.5 * smoothstep(-0.85, -0.4, canvas.noise(x / 2.6, y / 2.6)),
  });
  const carving = { tones: [0], occlusion: 0.95 };
  paintStroke(canvas, {
    ...carving,
    path: transformPath(STEM),
    widths: [2.2, 1.8],
  });
  for (const leaf of LEAVES) {
    paintStroke(canvas, {
      ...carving,
      path: transformPath(leaf),
      widths: [1, 5.5, 5.5, 0.8],
    });
  }
}
