import { mapRatios, type Rgb, sampleSpline, toRadians } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import {
  paintDot,
  paintLine,
  paintMist,
  paintStroke,
  paintWash,
} from '../ink/brush';
import { paintBlades } from '../ink/foliage';
import {
  createTransform,
  getDistance,
  movePoint,
  parsePoints,
  type Point,
  samplePath,
  type Transform,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

/** Broad wet strokes that radiate from the centre of a foreshortened leaf. */
function paintLotusLeaf(
  canvas: InkCanvas,
  transform: Transform,
  tone: number,
  color: Rgb,
): void {
  const seed = canvas.random(0, 100);
  const getPoint = (angle: number, distance: number) => {
    const [x, y] = movePoint([0, 0], angle, 1);
    const radius =
      distance * (1 + 0.16 * canvas.noise(x * 1.4 + seed, y * 1.4));
    return transform(x * radius, y * radius + 0.35 * (x * radius) ** 2);
  };
  paintWash(canvas, {
    outline: mapRatios(60, ratio => getPoint(ratio * 360, 0.95)),
    color: PIGMENTS.indigo,
    bleed: 9,
    occlusion: 0.8,
    getTone: () => tone * 0.3,
  });
  const width = getDistance(transform(0, 0), transform(0, 1)) * 0.62;
  for (let angle = 0; angle < 350; angle += canvas.random(17, 27)) {
    const strokeTone = tone * canvas.random(0.4, 1.1);
    paintStroke(canvas, {
      path: [
        getPoint(angle, 0.12),
        getPoint(angle + 3, 0.5),
        getPoint(angle, canvas.random(0.82, 0.95)),
      ],
      widths: [width * 0.12, width * 0.65, width, width * 0.6],
      tones: [strokeTone * 0.2, strokeTone * 0.7, strokeTone],
      color,
      sideLoad: 0.45,
      dryness: canvas.random(0, 0.6),
      bleed: 9,
      occlusion: 0.25,
    });
  }
  for (let angle = 0; angle < 350; angle += canvas.random(24, 34)) {
    paintLine(
      canvas,
      [getPoint(angle, 0.05), getPoint(angle + 5, 0.45), getPoint(angle, 0.9)],
      1.9,
      tone + 0.15,
    );
    paintLine(
      canvas,
      [getPoint(angle + 4, 0.6), getPoint(angle + 11, 0.88)],
      1.3,
      tone,
    );
  }
}

function paintPetal(
  canvas: InkCanvas,
  base: Point,
  angle: number,
  length: number,
  width: number,
): void {
  const transform = createTransform(base, angle, length, width / 2);
  const bend = Math.cos(toRadians(angle)) * -0.7;
  const getContour = (across: number) =>
    mapRatios(14, along =>
      transform(
        along,
        across * sampleSpline([0.12, 0.74, 1, 0.94, 0.58, 0], along) +
          bend * along * (along - 1) * 2,
      ),
    );
  paintWash(canvas, {
    outline: [...getContour(-1), ...getContour(1).reverse()],
    color: PIGMENTS.rouge,
    bleed: 2,
    occlusion: 0.97,
    getTone: (x, y, depth) =>
      0.03 +
      0.6 * (getDistance(base, [x, y]) / length) ** 3.5 +
      0.12 * Math.exp(-depth / 6),
  });
  for (const across of [-1, -0.6, -0.2, 0.2, 0.6, 1]) {
    const isEdge = Math.abs(across) === 1;
    paintLine(
      canvas,
      getContour(across).reverse(),
      isEdge ? 1.8 : 0.9,
      isEdge ? 0.55 : 0.18,
      PIGMENTS.rouge,
    );
  }
}

function paintStalk(canvas: InkCanvas, points: string, tone: number): void {
  const path = parsePoints(points);
  paintStroke(canvas, {
    path,
    widths: [7, 6, 8, 7],
    tones: [tone, tone * 0.8, tone * 0.5],
    dryness: 0.7,
    sideLoad: 0.5,
    bleed: 1.5,
  });
  for (let ratio = 0.05; ratio < 0.9; ratio += canvas.random(0.04, 0.09)) {
    paintDot(
      canvas,
      movePoint(samplePath(path, ratio), canvas.random(0, 360), 5),
      2.4,
    );
  }
}

export function paintLotus(canvas: InkCanvas): void {
  paintMist(canvas, [500, 490], [460, 60], 0.14, PIGMENTS.indigo);
  paintStalk(canvas, '730,340 716,440 722,520', 0.3);
  paintLotusLeaf(
    canvas,
    createTransform([740, 316], 12, 140, 56),
    0.32,
    PIGMENTS.sapGreen,
  );
  paintStalk(canvas, '506,226 520,370 496,530', 0.55);
  paintStalk(canvas, '676,176 620,350 590,520', 0.45);
  paintStalk(canvas, '310,340 350,450 366,540', 0.65);
  paintLotusLeaf(
    canvas,
    createTransform([290, 328], -14, 196, 92),
    0.58,
    PIGMENTS.inkGreen,
  );
  const flowerBase: Point = [505, 226];
  for (const [angle, length] of [
    [-112, 142],
    [-74, 146],
    [-144, 134],
    [-40, 136],
    [-94, 134],
    [-176, 124],
    [-4, 126],
  ] as const) {
    paintPetal(
      canvas,
      flowerBase,
      angle + canvas.random(-12, 4),
      length * canvas.random(0.84, 1.08),
      64,
    );
  }
  paintStroke(canvas, {
    path: parsePoints('504,190 502,160'),
    widths: [22, 42],
    color: PIGMENTS.gamboge,
    tones: [0.75],
    occlusion: 0.9,
    bleed: 2,
  });
  parsePoints('492,152 504,147 514,154 502,159').forEach(seed =>
    paintDot(canvas, seed, 4, 1, PIGMENTS.sapGreen),
  );
  for (const [angle, length] of [
    [28, 98],
    [-138, 100],
    [-46, 102],
    [-98, 78],
  ] as const) {
    paintPetal(canvas, flowerBase, angle, length, 54);
  }
  paintPetal(canvas, [675, 180], -76, 80, 36);
  paintPetal(canvas, [675, 180], -64, 72, 26);
  paintBlades(canvas, [160, 545], [-100, -82, -112], {
    length: 120,
    width: 5,
    tone: 0.4,
  });
  for (const ripple of [
    '420,508 500,514 570,507',
    '560,486 650,491 760,484',
    '690,520 770,523 860,516',
  ]) {
    paintLine(canvas, parsePoints(ripple), 2, 0.3, PIGMENTS.indigo);
  }
  paintSeal(canvas, [256, 84]);
}
