import type { LeafPicture } from '../../content/leaves';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

/** The zoom that an opened tip shows its feature at, unless the leaf is already closer. */
export const TIP_ZOOM = 3;

const ZOOM_STEPS = [MIN_ZOOM, 2, 4, MAX_ZOOM];

/** Half of the readout's last digit: a zoom this close to a step counts as that step. */
export const ZOOM_TOLERANCE = 0.05;

/** The least part of the leaf's height that a short viewport shows at 1×. */
const MIN_VISIBLE_FRACTION = 0.75;

/** The least distance from a hotspot's centre to the viewport's top or bottom edge at 1×. */
const HOTSPOT_MARGIN = 20;

interface Size {
  width: number;
  height: number;
}

export interface MagnifierLayout {
  /** The size of the leaf at 1×. */
  leafSize: Size;
  viewportHeight: number;
}

/** Fills the width of `bounds`, unless that would hide more of the leaf than `MIN_VISIBLE_FRACTION` allows, or a hotspot. */
export function calculateLayout(
  { widthPx, heightPx, hotspots }: Omit<LeafPicture, 'image'>,
  bounds: Size,
): MagnifierLayout {
  const maxOffsetFromCentre = Math.max(
    ...hotspots.map(({ y }) => Math.abs(y - 0.5)),
  );
  const maxLeafHeight = Math.min(
    bounds.height / MIN_VISIBLE_FRACTION,
    (bounds.height / 2 - HOTSPOT_MARGIN) / maxOffsetFromCentre,
  );
  const scale = Math.min(bounds.width / widthPx, maxLeafHeight / heightPx);
  const leafSize = { width: widthPx * scale, height: heightPx * scale };
  return { leafSize, viewportHeight: Math.min(leafSize.height, bounds.height) };
}

export function getNextZoomStep(zoom: number): number {
  return ZOOM_STEPS.find(step => step > zoom + ZOOM_TOLERANCE) ?? MAX_ZOOM;
}

export function getPreviousZoomStep(zoom: number): number {
  const lowerSteps = ZOOM_STEPS.filter(step => step < zoom - ZOOM_TOLERANCE);
  return Math.max(MIN_ZOOM, ...lowerSteps);
}
