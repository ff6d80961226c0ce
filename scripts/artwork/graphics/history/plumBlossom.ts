import { mapRatios } from '../math';
import type { InkCanvas } from '../ink/InkCanvas';
import { paintMist, paintWash } from '../ink/brush';
import { paintBlossoms, paintBuds } from '../ink/flowers';
import { paintBranch } from '../ink/foliage';
import { movePoint, type Point } from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const BLOSSOM = { radius: 20, color: PIGMENTS.crimson, tone: 0.85 };

export function paintPlumBlossom(canvas: InkCanvas): void {
  const moonCenter: Point = [590, 196];
  paintMist(canvas, [590, 210], [380, 240], 0.16, PIGMENTS.indigo);
  paintWash(canvas, {
    outline: mapRatios(64, ratio => movePoint(moonCenter, ratio * 360, 118)),
    color: PIGMENTS.gamboge,
    occlusion: 0.95,
    getTone: () => 0.05,
  });
  paintBranch(canvas, '120,470 170,330 150,220 200,90', 14, 2, 0.28);
  paintBranch(canvas, '170,330 240,240 262,150', 6, 2, 0.28);
  paintBlossoms(canvas, '150,232 178,160 232,246 136,280 256,186', {
    ...BLOSSOM,
    radius: 16,
    tone: 0.3,
  });
  paintBranch(canvas, '20,570 130,456 250,440 320,346 420,330', 60, 22, 1.05);
  paintBranch(
    canvas,
    '420,330 490,256 580,262 670,196 790,176 880,130',
    19,
    2,
    1.1,
  );
  paintBranch(canvas, '320,346 350,250 410,170 436,50', 13, 2, 1.1);
  paintBranch(canvas, '420,330 520,372 620,356 740,392', 10, 2, 1.1);
  paintBranch(canvas, '490,256 530,170 596,84', 6, 1.5, 1.1);
  paintBranch(canvas, '350,250 312,190 306,120', 5, 1.5, 1.1);
  paintBranch(canvas, '580,262 650,286 716,272', 5, 1.5, 1.1);
  paintBranch(canvas, '520,372 560,420 622,444', 4, 1.5, 1.1);
  paintBlossoms(
    canvas,
    '372,236 388,186 420,160 414,112 322,196 500,224 532,190 520,152 560,128 556,276 596,240 632,232 664,182 700,202 656,292 500,350 540,384 578,350 620,368 676,364 470,284 762,172 572,424 346,286',
    BLOSSOM,
  );
  paintBuds(
    canvas,
    '438,72 428,56 300,140 314,124 582,94 600,80 696,268 718,266 712,376 738,384 606,432 808,158 844,154 872,126 734,178',
    BLOSSOM,
  );
  paintSeal(canvas, [712, 470]);
}
