import type { InkCanvas } from '../ink/InkCanvas';
import { paintDot, paintMist } from '../ink/brush';
import { paintBlossoms, paintBuds } from '../ink/flowers';
import { paintBlades, paintBranch } from '../ink/foliage';
import { parsePoints } from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const BLOSSOM = {
  radius: 29,
  color: PIGMENTS.rouge,
  tone: 0.52,
  isPointed: true,
};
const YOUNG_LEAF = {
  length: 52,
  width: 13,
  tone: 0.65,
  color: PIGMENTS.sapGreen,
  endColor: PIGMENTS.ochre,
};

export function paintPeachBlossom(canvas: InkCanvas): void {
  paintMist(canvas, [500, 260], [340, 190], 0.06, PIGMENTS.rouge);
  paintBranch(canvas, '860,110 770,230 700,330 610,420', 9, 2, 0.3);
  paintBranch(canvas, '760,110 640,70 520,62 430,40', 7, 2, 0.3);
  paintBlossoms(canvas, '772,240 735,292 690,350 620,62 560,72', {
    ...BLOSSOM,
    radius: 22,
    tone: 0.24,
  });
  paintBranch(canvas, '990,50 860,112 760,116 650,186 540,206', 34, 12);
  paintBranch(canvas, '540,206 440,266 330,284 220,346 130,362', 11, 2);
  paintBranch(canvas, '650,186 590,280 500,350 440,440', 9, 2);
  paintBranch(canvas, '540,206 440,160 340,150 250,112', 7, 1.6);
  paintBranch(canvas, '440,266 390,340 320,402', 5, 1.5);
  paintBlades(canvas, [250, 112], [170, 215, 255], YOUNG_LEAF);
  paintBlades(canvas, [440, 440], [70, 115, 160], YOUNG_LEAF);
  paintBlades(canvas, [140, 360], [150, 195], YOUNG_LEAF);
  paintBlades(canvas, [322, 400], [110, 165], YOUNG_LEAF);
  paintBlades(canvas, [590, 280], [10, 55], YOUNG_LEAF);
  paintBlades(canvas, [410, 155], [-110, -60], YOUNG_LEAF);
  paintBlades(canvas, [330, 284], [-150, -105], YOUNG_LEAF);
  paintBlossoms(
    canvas,
    '668,150 612,216 560,172 508,232 462,152 452,280 402,246 366,298 566,306 520,356 352,140 270,318 480,196 384,356 612,262',
    BLOSSOM,
  );
  paintBuds(
    canvas,
    '300,122 278,128 222,332 186,346 462,392 468,414 346,388 308,278 716,122',
    BLOSSOM,
  );
  for (const petal of parsePoints('250,440 196,470 560,470 118,438')) {
    paintDot(canvas, petal, 11, 0.3, PIGMENTS.rouge, canvas.random(0, 180));
  }
  paintSeal(canvas, [706, 462]);
}
