/** Geometry of the mark, in a square of `MARK_SIZE` units. */
export const MARK_SIZE = 1024;

export const PAGE = { x: 196, y: 226, width: 632, height: 606, radius: 118 };
export const HEADER_HEIGHT = 138;

export interface Leaf {
  /** The base, on the stem. */
  x: number;
  y: number;
  /** Degrees clockwise from the positive x axis. */
  angle: number;
  length: number;
}

export const STEM_PATH =
  'M 414 834 C 424 720 480 610 596 508 L 606 519 C 502 618 456 724 452 834 Z';

export const LEAVES: readonly Leaf[] = [
  { x: 446, y: 742, angle: -142, length: 236 },
  { x: 508, y: 618, angle: -108, length: 226 },
  { x: 470, y: 688, angle: -13, length: 250 },
  { x: 586, y: 528, angle: -36, length: 388 },
];

/** Leaf paths run from the base at (0, 0) to the tip at (100, 0). */
export const LEAF_PATH = 'M 0 0 C 8 -30 52 -40 100 -4 C 72 28 20 32 0 0 Z';
export const LEAF_LOWER_HALF_PATH =
  'M 0 0 C 30 -5 66 -2 100 -4 C 72 28 20 32 0 0 Z';
export const LEAF_MIDRIB_PATH =
  'M 7 -1 C 28 -6 56 -4 88 -3.5 C 56 -2 28 -1.6 7 -1 Z';

/** Centred on the round part of the drop. */
export const DROP_PATH =
  'M 0 -66 C 14 -44 39 -24 39 2 A 39 39 0 0 1 -39 2 C -39 -24 -14 -44 0 -66 Z';

export function getLeafTransform({ x, y, angle, length }: Leaf): string {
  return `translate(${x} ${y}) rotate(${angle}) scale(${length / 100})`;
}

export function drawPage(attributes: string): string {
  return `<rect x="${PAGE.x}" y="${PAGE.y}" width="${PAGE.width}" height="${PAGE.height}" rx="${PAGE.radius}" ${attributes}/>`;
}

export function drawRings(attributes: string): string {
  return [364, 660]
    .map(
      x =>
        `<rect x="${x - 27}" y="168" width="54" height="136" rx="27" ${attributes}/>`,
    )
    .join('');
}

export function drawLeafOutlines(attributes: string): string {
  return LEAVES.map(
    leaf =>
      `<path d="${LEAF_PATH}" transform="${getLeafTransform(leaf)}" ${attributes}/>`,
  ).join('');
}
