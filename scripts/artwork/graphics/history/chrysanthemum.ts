import { smoothstep, toRadians } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import {
  paintDot,
  paintLine,
  paintMist,
  paintStroke,
  paintWash,
} from '../ink/brush';
import { paintLeafCluster } from '../ink/foliage';
import {
  createTransform,
  movePoint,
  parsePoints,
  type Point,
  resamplePath,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const LEAF = { length: 54, width: 32, tone: 0.62 };

function paintMountain(
  canvas: InkCanvas,
  ridgePoints: string,
  baseY: number,
  tone: number,
): void {
  const ridge = resamplePath(parsePoints(ridgePoints), 70).map(
    ([x, y]): Point => [
      x,
      y + 6 * canvas.noise(x / 34, baseY) + 2 * canvas.noise(x / 11, baseY),
    ],
  );
  const peakY = Math.min(...ridge.map(point => point[1]));
  paintWash(canvas, {
    outline: ridge,
    color: PIGMENTS.indigo,
    bleed: 5,
    occlusion: 0.85,
    getTone(x, y, depth) {
      const gully = canvas.noise(
        (x + 16 * canvas.noise(x / 70, y / 50)) / 26,
        y / 95,
      );
      return (
        tone *
        smoothstep(baseY, peakY, y) *
        (0.55 + 0.5 * Math.exp(-depth / 22) + gully * 0.17)
      );
    },
  });
}

function paintFence(canvas: InkCanvas): void {
  const style = {
    color: PIGMENTS.sepia,
    dryness: 0.8,
    sideLoad: 0.5,
    bleed: 1,
  };
  for (const top of parsePoints(
    '50,330 112,296 176,312 238,286 306,322 384,340 462,368 536,396',
  )) {
    const lean = canvas.random(-22, 22);
    paintStroke(canvas, {
      ...style,
      path: [top, [top[0] + lean, 545]],
      widths: [10, 8, 10, 8, 9],
      tones: [0.42, 0.3, 0.22],
    });
  }
  for (const rail of ['-10,372 280,384 580,440', '-10,462 300,462 570,492']) {
    paintStroke(canvas, {
      ...style,
      path: parsePoints(rail),
      widths: [8, 6, 8, 5],
      tones: [0.42, 0.32],
    });
  }
}

/** Outlined ray florets in three rings, tinted with gamboge. */
function paintFlowerHead(
  canvas: InkCanvas,
  center: Point,
  radius: number,
  rotation: number,
): void {
  const transform = createTransform(center, rotation, radius, radius * 0.82);
  [1, 0.74, 0.48, 0.26].forEach((reach, ring) => {
    for (
      let angle = canvas.random(0, 20);
      angle < 365;
      angle += 12 + ring * 6
    ) {
      const length = reach * canvas.random(0.76, 1.2);
      const curl = canvas.random(-8, 8) - 24 * Math.cos(toRadians(angle));
      const getPoint = (along: number, across: number) => {
        const [x, y] = movePoint(
          movePoint([0, 0], angle + curl * along, length * along),
          angle + 90,
          across * 0.08,
        );
        return transform(x, y - ring * 0.05);
      };
      const outline = resamplePath(
        [
          getPoint(0.2, -0.3),
          getPoint(0.62, -0.9),
          getPoint(0.9, -0.85),
          getPoint(1, 0),
          getPoint(0.9, 0.85),
          getPoint(0.62, 0.9),
          getPoint(0.2, 0.3),
        ],
        18,
      );
      const tone = canvas.random(0.2, 0.55) + ring * 0.18;
      paintWash(canvas, {
        outline,
        color: PIGMENTS.gamboge,
        bleed: 3,
        occlusion: 0.95,
        getTone: () => tone,
      });
      paintLine(
        canvas,
        outline,
        0.6 + radius / 110,
        canvas.random(0.3, 0.55),
        PIGMENTS.sepia,
      );
    }
  });
}

export function paintChrysanthemum(canvas: InkCanvas): void {
  paintMountain(
    canvas,
    '300,300 430,170 510,140 590,170 760,150 860,110 960,170 1080,300',
    270,
    0.26,
  );
  paintMountain(
    canvas,
    '440,340 560,220 630,130 690,78 750,150 820,190 900,250 1020,340',
    320,
    0.6,
  );
  paintMountain(
    canvas,
    '620,410 720,330 810,296 880,316 950,280 1040,410',
    390,
    0.4,
  );
  for (const treetop of parsePoints(
    '768,308 780,302 796,296 806,293 822,296 900,306 914,298 930,288',
  )) {
    paintDot(canvas, treetop, canvas.random(4, 7), 0.6, PIGMENTS.indigo, 90);
  }
  paintMist(canvas, [300, 520], [380, 70], 0.16, PIGMENTS.ochre);
  paintFence(canvas);
  for (const stem of [
    '340,545 350,380 336,220',
    '360,545 420,420 472,310',
    '330,545 290,440 250,350',
    '350,380 400,270 430,180',
  ]) {
    paintLine(canvas, parsePoints(stem), 4.5, 0.9, PIGMENTS.inkGreen);
  }
  parsePoints(
    '344,296 420,410 300,450 352,376 390,480 470,380 330,500',
  ).forEach((base, index) => {
    const angle = index % 2 === 0 ? 155 : 20;
    paintLeafCluster(canvas, base, [angle - 48, angle + 48, angle], {
      ...LEAF,
      tone: canvas.random(0.22, 0.6),
    });
  });
  paintFlowerHead(canvas, [434, 172], 28, 20);
  paintFlowerHead(canvas, [254, 346], 52, -28);
  paintFlowerHead(canvas, [332, 208], 82, -12);
  paintFlowerHead(canvas, [470, 300], 72, 20);
  paintSeal(canvas, [708, 466]);
}
