import { clamp, lerp, mapRatios, type Rgb, toRadians } from '../math';
import { paintDot, paintLine, paintStroke, paintWash } from './brush';
import {
  createTransform,
  getDistance,
  movePoint,
  parsePoints,
  type Point,
  type Transform,
} from './geometry';
import type { InkCanvas } from './InkCanvas';
import { PIGMENTS } from './palette';

export interface BlossomStyle {
  radius: number;
  color: Rgb;
  tone: number;
  /** Peach petals are pointed; plum petals are round. */
  isPointed?: boolean;
}

function getPolarPoint(
  transform: Transform,
  angle: number,
  distance: number,
): Point {
  return transform(...movePoint([0, 0], angle, distance));
}

function paintBlossom(
  canvas: InkCanvas,
  center: Point,
  style: BlossomStyle,
): void {
  const { random } = canvas;
  const radius = style.radius * random(0.8, 1.15);
  const foreshortening = random(0.62, 1);
  const transform = createTransform(
    center,
    random(0, 360),
    radius,
    radius * foreshortening,
  );
  const blossomTone = style.tone * random(0.55, 1.2);
  const profile = style.isPointed
    ? [0.14, 0.5, 0.66, 0.5, 0.08]
    : [0.15, 0.55, 0.74];
  for (let index = 0; index < 5; index++) {
    const angle = index * 72 + random(-7, 7);
    const tone = blossomTone * random(0.75, 1.2);
    paintStroke(canvas, {
      path: [
        getPolarPoint(transform, angle, 0.16),
        getPolarPoint(transform, angle, style.isPointed ? 1.1 : 0.66),
      ],
      widths: profile.map(
        factor => factor * radius * lerp(foreshortening, 1, 0.6),
      ),
      tones: style.isPointed
        ? [tone * 0.25, tone * 0.55, tone * 1.4]
        : [tone * 0.4, tone],
      color: style.color,
      sideLoad: 0.3,
      bleed: 2.2,
      occlusion: 0.85,
    });
  }
  paintDot(canvas, center, radius * 0.26, 0.9, PIGMENTS.gamboge);
  for (let angle = 0; angle < 360; angle += random(28, 48)) {
    const tip = getPolarPoint(transform, angle, random(0.4, 0.62));
    paintLine(
      canvas,
      [getPolarPoint(transform, angle, 0.12), tip],
      0.6,
      0.6,
      PIGMENTS.sepia,
    );
    paintDot(canvas, tip, 1.7, 0.9, PIGMENTS.sepia);
  }
}

export function paintBlossoms(
  canvas: InkCanvas,
  centers: string,
  style: BlossomStyle,
): void {
  parsePoints(centers).forEach(center => paintBlossom(canvas, center, style));
}

export function paintBuds(
  canvas: InkCanvas,
  centers: string,
  style: BlossomStyle,
): void {
  for (const center of parsePoints(centers)) {
    const size = style.radius * canvas.random(0.38, 0.58);
    const angle = canvas.random(60, 130);
    paintDot(canvas, center, size, style.tone * 1.2, style.color, angle);
    for (const offset of [-35, 30]) {
      paintDot(
        canvas,
        movePoint(center, angle + offset, size * 0.7),
        size * 0.36,
        1,
        PIGMENTS.sepia,
      );
    }
  }
}

export interface DoubleFlowerStyle {
  radius: number;
  color: Rgb;
  tone: number;
  ringCount: number;
  /** Amplitude of the petal edge's waves, relative to the petal length. */
  ruffle: number;
  rotation?: number;
}

/** A fan-shaped petal, saturated at its base and pale at its edge. */
function paintFanPetal(
  canvas: InkCanvas,
  base: Point,
  angle: number,
  length: number,
  spread: number,
  style: DoubleFlowerStyle,
): void {
  const seed = canvas.random(0, 500);
  const edge = mapRatios(36, ratio => {
    const side = ratio * 2 - 1;
    const wave =
      canvas.noise(side * 2.2, seed) + 0.55 * canvas.noise(side * 7, seed);
    return movePoint(
      base,
      angle + side * spread,
      length * (1 - 0.42 * Math.abs(side) ** 3 + style.ruffle * wave),
    );
  });
  const tone = style.tone * canvas.random(0.8, 1.2);
  paintWash(canvas, {
    outline: [base, ...edge],
    color: style.color,
    bleed: 2.5,
    occlusion: 0.88,
    getTone(x, y) {
      const along = clamp(getDistance(base, [x, y]) / length);
      const direction = Math.atan2(y - base[1], x - base[0]);
      const streak = canvas.noise(
        Math.sin(direction - toRadians(angle)) * 9 + seed,
        along * 0.7,
      );
      return (
        tone * (0.13 + 1.25 * (1 - along ** 1.5) ** 1.2) * (1 + streak * 0.2)
      );
    },
  });
}

/** A peony or rose in three-quarter view, painted from the outer ring inwards. */
export function paintDoubleFlower(
  canvas: InkCanvas,
  center: Point,
  style: DoubleFlowerStyle,
): void {
  const { radius, ringCount, rotation = 0 } = style;
  const transform = createTransform(center, rotation, radius);
  for (let ring = 0; ring < ringCount; ring++) {
    const depth = ring / (ringCount - 1);
    const petalCount = Math.round(lerp(ringCount + 3, ringCount, depth));
    const phase = canvas.random(0, 360);
    const ringStyle = { ...style, tone: style.tone * lerp(0.8, 1.35, depth) };
    for (let index = 0; index < petalCount; index++) {
      // A stride of two petals interleaves the overlaps within the ring.
      const slot =
        index * 2 < petalCount
          ? index * 2
          : (index - Math.ceil(petalCount / 2)) * 2 + 1;
      const angle = phase + (slot * 360) / petalCount + canvas.random(-12, 12);
      const [x, y] = movePoint([0, 0], angle, lerp(0.36, 0.02, depth));
      const length =
        radius *
        lerp(0.66, 0.24, depth) *
        canvas.random(0.85, 1.12) *
        (1 - 0.2 * Math.abs(Math.sin(toRadians(angle))));
      paintFanPetal(
        canvas,
        transform(x, y * 0.8 - depth * 0.26),
        angle + rotation,
        length,
        58,
        ringStyle,
      );
    }
  }
}
