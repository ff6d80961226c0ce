import { lerp, mapRatios, sampleSpline, smoothstep } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import {
  paintDot,
  paintLine,
  paintMist,
  paintStroke,
  paintWash,
} from '../ink/brush';
import { paintBlades, paintBranch } from '../ink/foliage';
import {
  createTransform,
  getDistance,
  parsePoints,
  type Point,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const VASE_X = 450;
const VASE_TOP = 268;
const VASE_BOTTOM = 490;
/** Half-widths of a meiping vase at even intervals from lip to foot. */
const VASE_PROFILE = [22, 16, 50, 70, 74, 70, 62, 53, 45, 40, 42];
const TEPAL_PROFILE = [0.02, 0.1, 0.17, 0.19, 0.15, 0];

function getVaseContour(side: number): Point[] {
  return mapRatios(40, ratio => [
    VASE_X + side * sampleSpline(VASE_PROFILE, ratio),
    lerp(VASE_TOP, VASE_BOTTOM, ratio),
  ]);
}

/** Maps `across` (-1 to 1) and `down` (0 to 1) onto the curved surface. */
function getVasePoint(across: number, down: number): Point {
  const halfWidth = sampleSpline(VASE_PROFILE, down);
  return [
    VASE_X + across * halfWidth,
    lerp(VASE_TOP, VASE_BOTTOM, down) +
      Math.sqrt(1 - across * across) * halfWidth * 0.1,
  ];
}

function paintVase(canvas: InkCanvas): void {
  paintWash(canvas, {
    outline: [
      ...getVaseContour(-1),
      [VASE_X, VASE_BOTTOM + 4],
      ...getVaseContour(1).reverse(),
    ],
    color: PIGMENTS.indigo,
    bleed: 3,
    occlusion: 1,
    getTone: (x, _y, depth) =>
      0.01 + 0.24 * Math.exp(-depth / 16) * smoothstep(-110, 60, x - VASE_X),
  });
  for (const side of [-1, 1]) {
    paintStroke(canvas, {
      path: getVaseContour(side),
      widths: [3, 2, 5, 3, 2, 4],
      tones: [0.75, 0.5],
      dryness: 0.6,
    });
  }
  for (const down of [0, 0.21, 0.25, 0.82, 0.86, 1]) {
    const isRim = down === 0 || down === 1;
    paintLine(
      canvas,
      mapRatios(9, ratio => getVasePoint(ratio * 2 - 1, down)),
      isRim ? 3.5 : 2.4,
      0.9,
      isRim ? PIGMENTS.ink : PIGMENTS.cobalt,
    );
  }
  for (const stem of [
    '432,446 440,400 424,362 402,344',
    '440,410 466,378 492,350',
    '438,396 450,360 452,338',
  ]) {
    paintLine(canvas, parsePoints(stem), 2, 0.8, PIGMENTS.cobalt);
  }
  const decoration = {
    length: 30,
    width: 7,
    tone: 0.7,
    color: PIGMENTS.cobalt,
  };
  paintBlades(canvas, [420, 358], [80, 125, 170], decoration);
  paintBlades(canvas, [480, 360], [-5, 45, 95], decoration);
  paintBlades(canvas, [450, 346], [-10, 190, 55], { ...decoration, tone: 0.4 });
  paintBlades(canvas, [442, 408], [15, 60, 150], { ...decoration, tone: 0.55 });
  for (const across of [-0.72, -0.36, 0, 0.36, 0.72]) {
    paintDot(canvas, getVasePoint(across, 0.93), 8, 0.7, PIGMENTS.cobalt, 90);
  }
}

/** A white magnolia: outlined tepals, flushed at the base, one per entry of `offsets`. */
function paintMagnolia(
  canvas: InkCanvas,
  base: Point,
  angle: number,
  length: number,
  offsets: number[],
): void {
  for (const offset of offsets) {
    const transform = createTransform(
      base,
      angle + offset + canvas.random(-6, 6),
      length * canvas.random(0.8, 1.08),
    );
    const getContour = (side: number) =>
      mapRatios(12, along =>
        transform(
          along,
          side * sampleSpline(TEPAL_PROFILE, along) +
            (offset / 300) * Math.sin(along * Math.PI),
        ),
      );
    paintWash(canvas, {
      outline: [...getContour(-1), ...getContour(1).reverse()],
      color: PIGMENTS.rouge,
      occlusion: 1,
      getTone: (x, y) =>
        0.7 * smoothstep(length * 0.8, 0, getDistance(base, [x, y])),
    });
    for (const side of [-1, 1]) {
      paintLine(canvas, getContour(side).reverse(), 1.7, 0.6, PIGMENTS.sepia);
    }
  }
  paintBlades(canvas, base, [angle - 75, angle + 70], {
    length: 13,
    width: 6,
    tone: 0.8,
    color: PIGMENTS.sepia,
  });
}

export function paintVaseBranch(canvas: InkCanvas): void {
  paintMist(canvas, [520, 170], [420, 190], 0.15, PIGMENTS.indigo);
  paintMist(canvas, [490, 492], [170, 16], 0.16, PIGMENTS.ink);
  paintBranch(canvas, '446,274 410,220 340,226 280,270 214,280', 7, 2, 0.55);
  paintBranch(canvas, '452,280 462,206 530,170 590,196 690,150', 17, 7, 1.1);
  paintBranch(canvas, '690,150 770,164 850,120', 7, 2.5);
  paintBranch(canvas, '462,206 410,160 384,118', 8, 3);
  paintBranch(canvas, '530,170 540,128 562,100', 6, 3);
  paintBranch(canvas, '590,196 620,260 664,296', 6, 2.5);
  paintVase(canvas);
  paintMagnolia(canvas, [384, 120], -112, 80, [-16, 18, -62, 44, -26, 12]);
  paintMagnolia(canvas, [664, 160], -80, 88, [-12, 22, -44, 74, 34, -10]);
  paintMagnolia(canvas, [662, 294], -12, 70, [0, -42, 50, -16, 20]);
  paintMagnolia(canvas, [562, 102], -76, 60, [-14, 14, 0]);
  paintMagnolia(canvas, [316, 240], -128, 62, [-24, 28, 0]);
  paintMagnolia(canvas, [216, 280], -160, 38, [0]);
  paintMagnolia(canvas, [848, 122], -50, 42, [-8, 6]);
  paintSeal(canvas, [700, 456]);
}
