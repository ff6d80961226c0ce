import { lerp, mapRatios, type Rgb } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import { paintDot, paintLine, paintMist, paintWash } from '../ink/brush';
import { paintBranch, paintLeafCluster } from '../ink/foliage';
import {
  createTransform,
  getDistance,
  movePoint,
  parsePoints,
  type Point,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const LEAF = { length: 112, width: 32, tone: 0.7 };
const GOLDEN_ANGLE = 137.5;
const TUBERCLE_COUNT = 90;

function paintFruit(
  canvas: InkCanvas,
  center: Point,
  radius: number,
  color: Rgb,
): void {
  const highlight = movePoint(center, -130, radius * 0.4);
  const transform = createTransform(center, canvas.random(-16, 16), radius);
  paintWash(canvas, {
    outline: mapRatios(48, ratio => {
      const [x, y] = movePoint([0, 0], ratio * 360, canvas.random(0.97, 1.03));
      return transform(x * (0.97 - y * 0.12), y * 1.06);
    }),
    color,
    bleed: 3,
    occlusion: 0.92,
    getTone: (x, y) => 0.22 + 0.55 * (getDistance(highlight, [x, y]) / radius),
  });
  for (let index = 1; index < TUBERCLE_COUNT; index++) {
    const distance = Math.sin(Math.sqrt(index / TUBERCLE_COUNT) * 1.3);
    const position = transform(
      ...movePoint([0, 0], index * GOLDEN_ANGLE, distance),
    );
    paintDot(
      canvas,
      position,
      canvas.random(2.2, 3.8),
      canvas.random(0.35, 0.8),
      PIGMENTS.crimson,
    );
  }
  paintDot(canvas, transform(0, -1.03), 6, 0.9, PIGMENTS.sepia);
}

function paintFruitCluster(
  canvas: InkCanvas,
  node: Point,
  centers: string,
  radius: number,
  color: Rgb,
): void {
  for (const [x, y] of parsePoints(centers)) {
    paintLine(
      canvas,
      [
        node,
        [lerp(node[0], x, 0.7), lerp(node[1], y - radius, 0.45)],
        [x, y - radius],
      ],
      3,
      0.9,
      PIGMENTS.sepia,
    );
  }
  for (const center of parsePoints(centers)) {
    paintFruit(canvas, center, radius * canvas.random(0.92, 1.08), color);
  }
}

export function paintLychee(canvas: InkCanvas): void {
  paintMist(canvas, [460, 220], [360, 190], 0.08, PIGMENTS.ochre);
  const distantLeaf = { ...LEAF, tone: 0.3, color: PIGMENTS.sapGreen };
  paintLeafCluster(canvas, [190, 100], [60, 105, 150], distantLeaf);
  paintLeafCluster(canvas, [480, 140], [-60, -15, 40, 110], distantLeaf);
  paintLeafCluster(canvas, [720, 170], [-35, 10, 55], distantLeaf);
  paintBranch(canvas, '-20,30 110,84 230,78 340,138 450,150', 30, 11);
  paintBranch(canvas, '450,150 540,130 620,172 730,168', 10, 3);
  paintBranch(canvas, '340,138 384,200 400,250', 8, 4);
  paintBranch(canvas, '540,130 576,200 590,240', 6, 3);
  paintLeafCluster(canvas, [330, 134], [-35, 110, 150], LEAF);
  paintLeafCluster(canvas, [630, 170], [-45, 20, 55], LEAF);
  paintLeafCluster(canvas, [440, 150], [-95, 55], { ...LEAF, tone: 0.52 });
  paintFruitCluster(
    canvas,
    [400, 250],
    '318,330 464,316',
    37,
    PIGMENTS.vermilion,
  );
  paintFruitCluster(
    canvas,
    [400, 250],
    '432,412 380,360',
    41,
    PIGMENTS.crimson,
  );
  paintFruitCluster(canvas, [590, 240], '646,322', 32, PIGMENTS.vermilion);
  paintFruitCluster(canvas, [590, 240], '582,352', 39, PIGMENTS.crimson);
  paintSeal(canvas, [708, 462]);
}
