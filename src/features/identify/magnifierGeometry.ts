import type { LeafPicture } from '../../content/leaves';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

/** The zoom that an opened tip shows its feature at, unless the leaf is already closer. */
export const TIP_ZOOM = 3;

const ZOOM_STEPS = [MIN_ZOOM, 2, 4, MAX_ZOOM];

/** Half of the readout's last digit: a zoom this close to a step counts as that step. */
export const ZOOM_TOLERANCE = 0.05;

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with the leaf's aspect ratio that fits in `bounds`. */
export function fitLeaf(
  { widthPx, heightPx }: Pick<LeafPicture, 'widthPx' | 'heightPx'>,
  bounds: Size,
): Size {
  const scale = Math.min(bounds.width / widthPx, bounds.height / heightPx);
  return { width: widthPx * scale, height: heightPx * scale };
}

export function getNextZoomStep(zoom: number): number {
  return ZOOM_STEPS.find(step => step > zoom + ZOOM_TOLERANCE) ?? MAX_ZOOM;
}

export function getPreviousZoomStep(zoom: number): number {
  const lowerSteps = ZOOM_STEPS.filter(step => step < zoom - ZOOM_TOLERANCE);
  return Math.max(MIN_ZOOM, ...lowerSteps);
}
