import { getElement } from '../arrays';
import { lerp, mapRatios, type Rgb } from '../math';
import type { InkCanvas } from './InkCanvas';
import { paintDot, paintLine, paintStroke } from './brush';
import {
  createTransform,
  movePoint,
  parsePoints,
  type Point,
  samplePath,
} from './geometry';
import { PIGMENTS } from './palette';

/** Paints an angular branch through `points`, one stroke between each pair of nodes. */
export function paintBranch(
  canvas: InkCanvas,
  points: string,
  startWidth: number,
  endWidth: number,
  tone = 0.9,
): void {
  const { random } = canvas;
  const nodes = parsePoints(points);
  const getWidth = (index: number) =>
    lerp(startWidth, endWidth, index / (nodes.length - 1));
  nodes.slice(1).forEach((end, index) => {
    const start = getElement(nodes, index);
    const width = getWidth(index);
    const isThick = width > 11;
    const middle = movePoint(
      samplePath([start, end], 0.5),
      random(0, 360),
      3 + width * 0.12,
    );
    const path = [start, middle, end];
    paintStroke(canvas, {
      path,
      widths: [
        width * 1.08,
        width * 0.85,
        getWidth(index + 0.5) * 0.9,
        getWidth(index + 1) * 0.85,
        getWidth(index + 1),
      ],
      tones: isThick
        ? [tone * 0.8, tone * 0.6, tone * 0.75]
        : [tone * 1.1, tone * 0.85, tone],
      color: PIGMENTS.sepia,
      dryness: isThick ? 0.82 : 0.48,
      sideLoad: isThick ? 0.6 : 0.2,
      bleed: 1.5,
      occlusion: 0.55,
    });
    if (isThick) {
      const edgeAngle =
        (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI + 90;
      for (const side of [-1, 1]) {
        const edge = path.map((point, step) =>
          movePoint(
            point,
            edgeAngle,
            side * getWidth(index + step / 2) * random(0.38, 0.5),
          ),
        );
        paintStroke(canvas, {
          path: edge,
          widths: [3, random(1, 5), 1.5, random(2, 5), 1],
          tones: [tone],
          dryness: 0.65,
        });
      }
    }
    for (let count = 0; count < 1 + width / 7; count++) {
      const center = movePoint(
        samplePath(path, random()),
        random(0, 360),
        width * 0.55,
      );
      paintDot(canvas, center, random(2, 3.5) + width * 0.11, tone * 1.2);
    }
  });
}

export interface LeafStyle {
  length: number;
  width: number;
  tone: number;
  color?: Rgb;
  endColor?: Rgb;
}

/** A leaf of two overlapping wet strokes, with veins drawn in darker ink. */
export function paintLeaf(
  canvas: InkCanvas,
  base: Point,
  angle: number,
  style: LeafStyle,
): void {
  const { length, width, tone, color = PIGMENTS.inkGreen, endColor } = style;
  const transform = createTransform(base, angle, length, width);
  const bend = canvas.random(-0.5, 0.5) * (length / width) * 0.4;
  const getPoint = (along: number, across: number) =>
    transform(along, across + bend * along * along);
  for (const side of [-1, 1]) {
    const sideTone = tone * (side < 0 ? 1 : canvas.random(0.55, 0.8));
    paintStroke(canvas, {
      path: [
        getPoint(0.03, 0),
        getPoint(0.3, side * 0.2),
        getPoint(0.66, side * 0.15),
        getPoint(side < 0 ? 1 : 0.93, 0),
      ],
      widths: [0.08, 0.5, 0.62, 0.4, 0.02].map(factor => factor * width),
      tones: [sideTone * 0.7, sideTone, sideTone * 1.15],
      color,
      endColor,
      sideLoad: 0.25,
      dryness: canvas.random(0.1, 0.5),
      bleed: 5.5,
      occlusion: 0.45,
    });
  }
  const veinTone = 0.25 + tone * 0.8;
  paintLine(
    canvas,
    mapRatios(4, ratio => getPoint(ratio * 0.98 - 0.06, 0)),
    1.6,
    veinTone,
  );
  for (const along of [0.14, 0.34, 0.54]) {
    for (const side of [-1, 1]) {
      const start = along + canvas.random(-0.04, 0.04);
      const reach = side * (0.44 - along * 0.3);
      paintLine(
        canvas,
        [
          getPoint(start, 0),
          getPoint(start + 0.08, reach * 0.6),
          getPoint(start + 0.2, reach),
        ],
        1,
        veinTone * 0.8,
      );
    }
  }
}

/** One leaf per entry of `angles`, all radiating from `base`. */
export function paintLeafCluster(
  canvas: InkCanvas,
  base: Point,
  angles: readonly number[],
  style: LeafStyle,
): void {
  for (const angle of angles) {
    const scale = canvas.random(0.8, 1.15);
    paintLeaf(canvas, movePoint(base, angle, 4), angle, {
      ...style,
      length: style.length * scale,
      width: style.width * scale,
      tone: style.tone * canvas.random(0.8, 1.2),
    });
  }
}

/** Bamboo or grass blades of a single stroke each, radiating from `base`. */
export function paintBlades(
  canvas: InkCanvas,
  base: Point,
  angles: readonly number[],
  style: LeafStyle,
): void {
  const { width, tone, color, endColor } = style;
  for (const angle of angles) {
    const transform = createTransform(
      movePoint(base, angle, canvas.random(2, 10)),
      angle,
      style.length * canvas.random(0.75, 1.15),
    );
    paintStroke(canvas, {
      path: [
        transform(0, 0),
        transform(0.5, canvas.random(-0.06, 0.06)),
        transform(1, 0),
      ],
      widths: [0.15, 0.88, 1, 0.75, 0.36, 0.02].map(factor => factor * width),
      tones: [tone * 1.15, tone, tone * 0.8],
      color,
      endColor,
      dryness: canvas.random(0.2, 0.62),
      sideLoad: 0.2,
      bleed: 2,
    });
  }
}
