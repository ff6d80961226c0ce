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
import { createTransform, parsePoints, type Point } from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const VASE_X = 450;
const VASE_TOP = 268;
const VASE_BOTTOM = 490;
/** Half-widths of a meiping vase at even intervals from lip to foot. */
const VASE_PROFILE = [22, 16, 50, 70, 74, 70, 62, 53, 45, 40, 42];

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
      0.04 + 0.24 * Math.exp(-depth / 16) * smoothstep(-110, 60, x - VASE_X),
  });
  for (const side of [-1, 1]) {
    paintStroke(canvas, {
      path: getVaseContour(side),
      widths: [3, 2, 5, 3, 2, 4],
      tones: [0.95, 0.7],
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
  const decoration = {
    length: 22,
    width: 7,
    tone: 0.75,
    color: PIGMENTS.cobalt,
  };
  const vine = mapRatios(14, ratio =>
    getVasePoint(ratio * 1.8 - 0.9, 0.52 + 0.15 * Math.sin(ratio * 9)),
  );
  paintLine(canvas, vine, 2, 0.9, PIGMENTS.cobalt);
  vine.slice(1, -1).forEach((point, index) => {
    const inwardAngle = point[0] < VASE_X ? 55 : 125;
    paintBlades(
      canvas,
      point,
      [index % 2 === 0 ? inwardAngle : -inwardAngle],
      decoration,
    );
  });
  for (const across of [-0.72, -0.36, 0, 0.36, 0.72]) {
    paintDot(canvas, getVasePoint(across, 0.93), 8, 0.7, PIGMENTS.cobalt, 90);
  }
}

/** A magnolia flower: an upright cup of tepals, darkest at the base. */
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
      angle + offset,
      length * canvas.random(0.88, 1.05),
    );
    const bulge = offset / 260;
    const path = [transform(0.05, 0), transform(0.5, bulge), transform(1, 0)];
    paintStroke(canvas, {
      path,
      widths: [0.08, 0.3, 0.38, 0.28, 0.03].map(factor => factor * length),
      tones: [1.15, 0.5, 0.16],
      color: PIGMENTS.rouge,
      sideLoad: 0.5,
      bleed: 2,
      occlusion: 0.9,
    });
  }
  paintBlades(canvas, base, [angle - 75, angle + 70], {
    length: 13,
    width: 6,
    tone: 0.8,
    color: PIGMENTS.sepia,
  });
}

export function paintVaseBranch(canvas: InkCanvas): void {
  paintMist(canvas, [480, 250], [330, 210], 0.09, PIGMENTS.ochre);
  paintMist(canvas, [510, 490], [190, 20], 0.25, PIGMENTS.ink);
  paintStroke(canvas, {
    path: parsePoints('220,474 500,470 800,474'),
    widths: [2, 5, 4, 1],
    tones: [0.4],
    color: PIGMENTS.sepia,
    dryness: 0.85,
  });
  paintBranch(
    canvas,
    '452,274 468,208 540,176 610,190 700,150 790,156',
    10,
    2.5,
  );
  paintBranch(canvas, '446,274 424,212 350,186 290,196 226,160', 7, 2.5);
  paintBranch(canvas, '468,208 462,160 484,112', 6, 3);
  paintBranch(canvas, '540,176 574,142 586,116', 5, 3);
  paintBranch(canvas, '610,190 650,244 690,262', 4, 2.5);
  paintBranch(canvas, '350,186 346,150', 4, 3);
  paintVase(canvas);
  const openOffsets = [-16, 18, -52, 50, -24, 26, 2];
  paintMagnolia(canvas, [484, 112], -92, 72, openOffsets);
  paintMagnolia(canvas, [346, 152], -108, 70, openOffsets);
  paintMagnolia(canvas, [690, 154], -72, 66, openOffsets);
  paintMagnolia(canvas, [586, 118], -74, 52, [-14, 14, 0]);
  paintMagnolia(canvas, [688, 262], -20, 50, [-18, 18, 0]);
  paintMagnolia(canvas, [228, 162], -130, 42, [-8, 6]);
  paintMagnolia(canvas, [788, 156], -30, 34, [0]);
  paintSeal(canvas, [700, 410]);
}
