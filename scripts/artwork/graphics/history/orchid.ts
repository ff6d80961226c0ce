import type { InkCanvas } from '../ink/InkCanvas';
import { paintDot, paintLine, paintMist, paintStroke } from '../ink/brush';
import {
  createTransform,
  movePoint,
  parsePoints,
  type Point,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

/** Pressure profiles: a leaf narrows wherever it twists edge-on. */
const TWISTED_WIDTHS = [4, 11, 14, 8, 3, 11, 12, 6, 0.4];
const PLAIN_WIDTHS = [4, 9, 13, 12, 7, 0.4];

function paintFlower(canvas: InkCanvas, center: Point, rotation: number): void {
  for (const [angle, length] of [
    [-88, 52],
    [12, 50],
    [168, 48],
    [-58, 30],
    [-120, 30],
  ] as const) {
    const transform = createTransform(center, angle + rotation, length);
    paintStroke(canvas, {
      path: [
        transform(1, 0),
        transform(0.55, canvas.random(-0.16, 0.16)),
        transform(0.08, 0),
      ],
      widths: [1, 11, 12, 6, 2],
      tones: [0.6, 0.28, 0.16],
      color: PIGMENTS.inkGreen,
      sideLoad: 0.4,
      bleed: 3,
      occlusion: 0.5,
    });
  }
  for (const angle of [-150, -30, 85]) {
    paintDot(canvas, movePoint(center, angle + rotation, 7), 5, 1.3);
  }
}

/** After the Yuan convention of painting the orchid without soil. */
export function paintOrchid(canvas: InkCanvas): void {
  paintMist(canvas, [480, 310], [330, 170], 0.07, PIGMENTS.ochre);
  for (const leaf of [
    '468,446 420,300 330,190 226,160',
    '486,446 560,340 660,310 770,372',
    '480,446 500,290 490,130',
    '466,448 390,400 300,412',
  ]) {
    paintStroke(canvas, {
      path: parsePoints(leaf),
      widths: PLAIN_WIDTHS,
      tones: [0.4, 0.3, 0.24],
      dryness: 0.6,
      sideLoad: 0.4,
      bleed: 3,
    });
  }
  for (const leaf of [
    '474,452 520,290 630,150 770,96 890,128',
    '472,452 400,320 290,262 170,282 84,356',
  ]) {
    paintStroke(canvas, {
      path: parsePoints(leaf),
      widths: TWISTED_WIDTHS,
      tones: [1.25, 1.05, 0.85],
      dryness: 0.64,
      sideLoad: 0.25,
      bleed: 2.5,
    });
  }
  for (const leaf of [
    '482,452 462,300 410,160 336,68',
    '478,454 560,322 680,246 800,250',
    '484,456 550,412 632,412',
    '468,454 428,392 372,366',
  ]) {
    paintStroke(canvas, {
      path: parsePoints(leaf),
      widths: PLAIN_WIDTHS,
      tones: [1.2, 0.95, 0.8],
      dryness: 0.6,
      sideLoad: 0.3,
      bleed: 2.5,
    });
  }
  for (const stalk of [
    '478,440 520,270 556,150',
    '470,440 410,310 352,240',
    '484,440 560,340 626,222',
  ]) {
    paintLine(canvas, parsePoints(stalk), 3.5, 0.35, PIGMENTS.inkGreen);
  }
  paintFlower(canvas, [558, 140], 10);
  paintFlower(canvas, [346, 232], -38);
  paintFlower(canvas, [630, 214], 32);
  paintSeal(canvas, [704, 456]);
}
