import { getElement } from '../arrays';
import { lerp, mapRatios } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import { paintLine, paintMist, paintStroke } from '../ink/brush';
import { paintDoubleFlower } from '../ink/flowers';
import { paintBlades, paintLeafCluster } from '../ink/foliage';
import {
  createTransform,
  movePoint,
  parsePoints,
  samplePath,
} from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const BAMBOO_LEAF = { length: 104, width: 17, tone: 1.05 };
const ROSE_LEAF = {
  length: 46,
  width: 27,
  tone: 0.75,
  color: PIGMENTS.sapGreen,
  endColor: PIGMENTS.inkGreen,
};
const ROSE = {
  radius: 72,
  color: PIGMENTS.crimson,
  tone: 0.8,
  ringCount: 4,
  ruffle: 0.03,
};

/** One stroke per internode, with a gap and a dark ring at each node. */
function paintCulm(
  canvas: InkCanvas,
  points: string,
  width: number,
  tone: number,
): void {
  const nodes = parsePoints(points);
  nodes.slice(1).forEach((end, index) => {
    const internode = [getElement(nodes, index), end];
    const [bottomX, bottomY] = samplePath(internode, 0.025);
    const [topX, topY] = samplePath(internode, 0.975);
    // Parallel narrow strokes give the square ends of a flattened brush.
    for (const across of [-0.33, 0, 0.33]) {
      const flare = across * width * 1.15;
      paintStroke(canvas, {
        path: [
          [bottomX + flare, bottomY - 3],
          [(bottomX + topX) / 2 + across * width * 0.9, (bottomY + topY) / 2],
          [topX + flare, topY + 3],
        ],
        widths: [0.52, 0.44, 0.44, 0.52].map(factor => factor * width),
        tones: [1.2, 0.8, 0.8, 1.25].map(
          factor => factor * tone * (0.55 + Math.abs(across + 0.08) * 1.3),
        ),
        color: PIGMENTS.inkGreen,
        dryness: 0.66,
        bleed: 1.5,
        occlusion: 0.7,
      });
    }
    const transform = createTransform(end, 5, width * 0.74);
    paintStroke(canvas, {
      path: [transform(-1, -0.2), transform(0, 0.1), transform(1, -0.2)],
      widths: [5, 2.5, 4.5],
      tones: [tone * 1.9],
    });
  });
}

export function paintBambooAndRose(canvas: InkCanvas): void {
  paintMist(canvas, [480, 400], [400, 150], 0.08, PIGMENTS.sapGreen);
  const distantLeaf = {
    ...BAMBOO_LEAF,
    length: 88,
    tone: 0.2,
    color: PIGMENTS.indigo,
  };
  paintCulm(canvas, '236,560 222,440 204,310 180,170 150,20 136,-60', 16, 0.2);
  parsePoints('190,110 130,220 440,50 640,90 250,250').forEach(base =>
    paintBlades(canvas, base, [25, 62, 100, 140], distantLeaf),
  );
  paintCulm(canvas, '296,570 302,462 312,330 328,184 350,36 366,-70', 25, 0.6);
  paintCulm(canvas, '346,560 366,450 392,340 426,226 470,120', 9, 0.75);
  for (const twig of [
    '328,184 420,120 540,86 640,90',
    '426,226 490,180 570,166',
    '312,330 270,280 236,272',
    '328,184 290,120 256,100',
  ]) {
    paintLine(canvas, parsePoints(twig), 3, 0.95);
  }
  paintBlades(canvas, [540, 86], [-18, 16, 52], BAMBOO_LEAF);
  paintBlades(canvas, [452, 112], [-48, 38, 78, 116], BAMBOO_LEAF);
  paintBlades(canvas, [566, 166], [-6, 26], BAMBOO_LEAF);
  paintBlades(canvas, [260, 102], [85, 125, 168], BAMBOO_LEAF);
  paintBlades(canvas, [240, 272], [92, 132], { ...BAMBOO_LEAF, tone: 0.7 });
  for (const points of [
    '540,550 526,450 506,370',
    '560,550 610,440 646,320',
    '610,440 710,390 764,316',
  ]) {
    const stem = parsePoints(points);
    paintLine(canvas, stem, 4.5, 0.75, PIGMENTS.inkGreen);
    mapRatios(5, (ratio, index) => {
      const base = samplePath(stem, lerp(0.1, 0.8, ratio));
      paintStroke(canvas, {
        path: [base, movePoint(base, index % 2 === 0 ? 20 : 170, 9)],
        widths: [4, 0.3],
        color: PIGMENTS.crimson,
      });
    });
  }
  paintLeafCluster(canvas, [490, 440], [105, 215, 160], ROSE_LEAF);
  paintLine(canvas, parsePoints('530,462 510,446 490,440'), 2);
  paintLeafCluster(canvas, [624, 392], [-150, 30, -25], ROSE_LEAF);
  paintLeafCluster(canvas, [600, 466], [-15, 45], ROSE_LEAF);
  paintLeafCluster(canvas, [716, 384], [0, 60], ROSE_LEAF);
  paintLeafCluster(canvas, [550, 330], [-80, -25, 35], ROSE_LEAF);
  paintDoubleFlower(canvas, [650, 300], {
    ...ROSE,
    radius: 60,
    color: PIGMENTS.rouge,
    tone: 0.6,
    rotation: 20,
  });
  paintDoubleFlower(canvas, [500, 346], { ...ROSE, rotation: -14 });
  paintStroke(canvas, {
    path: parsePoints('764,316 780,282'),
    widths: [10, 20, 15, 2],
    tones: [0.5, 1],
    color: PIGMENTS.crimson,
    bleed: 2,
  });
  paintBlades(canvas, [762, 322], [-105, -25], {
    ...ROSE_LEAF,
    length: 26,
    width: 6,
  });
  paintSeal(canvas, [716, 484]);
}
