import type { InkCanvas } from '../ink/InkCanvas';
import { paintLine, paintMist, paintStroke } from '../ink/brush';
import { paintDoubleFlower } from '../ink/flowers';
import { paintBlades, paintBranch, paintLeafCluster } from '../ink/foliage';
import { movePoint, parsePoints, type Point } from '../ink/geometry';
import { PIGMENTS } from '../ink/palette';
import { paintSeal } from '../ink/seal';

const LEAF = { length: 92, width: 42, tone: 0.75 };
const FLOWER = {
  radius: 152,
  color: PIGMENTS.rouge,
  tone: 0.92,
  ringCount: 6,
  ruffle: 0.085,
};

function paintStamens(canvas: InkCanvas, center: Point, radius: number): void {
  for (let index = 0; index < 30; index++) {
    const position = movePoint(
      center,
      canvas.random(0, 360),
      radius * Math.sqrt(canvas.random()),
    );
    paintStroke(canvas, {
      path: [position, movePoint(position, canvas.random(-120, -60), 4)],
      widths: [2.5, 4],
      color: PIGMENTS.gamboge,
      tones: [0.8],
      occlusion: 1,
    });
  }
}

export function paintPeony(canvas: InkCanvas): void {
  paintMist(canvas, [500, 310], [380, 210], 0.09, PIGMENTS.ochre);
  paintBranch(canvas, '560,560 530,480 478,420 450,330', 15, 8);
  for (const stem of [
    '530,480 620,400 676,280',
    '478,420 310,350 220,170',
    '620,400 740,392 810,360',
  ]) {
    paintLine(canvas, parsePoints(stem), 6, 0.85, PIGMENTS.sapGreen);
  }
  const paleLeaf = {
    ...LEAF,
    tone: 0.45,
    color: PIGMENTS.sapGreen,
    endColor: PIGMENTS.indigo,
  };
  paintLeafCluster(canvas, [790, 368], [-55, 35, -10], paleLeaf);
  paintLeafCluster(canvas, [530, 160], [-95, -15, -55], paleLeaf);
  paintLeafCluster(canvas, [262, 290], [130, 215, 172], paleLeaf);
  paintLeafCluster(canvas, [480, 390], [50, 130, 90], paleLeaf);
  paintLeafCluster(canvas, [232, 204], [185, -35], {
    ...paleLeaf,
    length: 54,
    width: 20,
  });
  paintDoubleFlower(canvas, [668, 250], {
    ...FLOWER,
    radius: 92,
    tone: 0.42,
    ringCount: 5,
    rotation: 28,
  });
  paintLeafCluster(canvas, [366, 340], [85, 175, 130], LEAF);
  paintLeafCluster(canvas, [552, 336], [-8, 78, 34], LEAF);
  paintLeafCluster(canvas, [664, 398], [25, 75], {
    ...LEAF,
    length: 72,
    tone: 0.5,
  });
  paintDoubleFlower(canvas, [440, 240], { ...FLOWER, rotation: -10 });
  paintStamens(canvas, [433, 200], 17);
  paintStroke(canvas, {
    path: parsePoints('222,170 208,122'),
    widths: [16, 38, 32, 5],
    tones: [0.3, 0.6, 1.1],
    color: PIGMENTS.rouge,
    sideLoad: 0.4,
    bleed: 3,
    occlusion: 0.8,
  });
  paintBlades(canvas, [224, 180], [-145, -62, -105], {
    length: 34,
    width: 10,
    tone: 0.8,
    color: PIGMENTS.sapGreen,
  });
  paintSeal(canvas, [712, 78]);
}
