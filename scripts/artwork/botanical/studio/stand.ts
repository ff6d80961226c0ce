import { createPath, createTube } from '../geometry/tube';
import { mixColor, parseColor, setColor } from '../math/color';
import { noise3D } from '../math/noise';
import { TAU } from '../math/scalar';
import { getDirection, vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';

const LIGHT_WOOD_COLOR = parseColor('#c99d68');
const DARK_WOOD_COLOR = parseColor('#9a6b3e');
const TOP_THICKNESS = 0.055;
const LEG_COUNT = 3;

const woodSurface: Surface = ({ position: { x, y, z } }, material) => {
  const isTop = y > -TOP_THICKNESS;
  const grain = isTop
    ? noise3D(x * 4, y * 110, z * 70)
    : noise3D(x * 90, y * 5, z * 90);
  setColor(material, LIGHT_WOOD_COLOR);
  mixColor(material, DARK_WOOD_COLOR, 0.4 + 0.4 * grain);
};

/** A three-legged stool whose top is at y = 0, for plants that hang below their pot. */
export function createStand(radius: number, height: number): Mesh[] {
  const top = createTube(createPath([vec3(0, -TOP_THICKNESS), vec3(0, 0)]), {
    radius: fraction =>
      fraction === 0 || fraction === 1
        ? 0
        : radius - 0.04 * (fraction - 0.5) ** 2,
    surface: woodSurface,
    sideCount: 64,
    segmentCount: 24,
  });
  const legs = Array.from({ length: LEG_COUNT }, (_, index) => {
    const outward = getDirection(0.85 + (index * TAU) / LEG_COUNT);
    const hip = outward
      .clone()
      .multiplyScalar(radius * 0.65)
      .setY(-TOP_THICKNESS / 2);
    const foot = outward.multiplyScalar(radius).setY(-height - 0.01);
    return createTube(createPath([hip, foot]), {
      radius: [0.032, 0.02],
      surface: woodSurface,
      sideCount: 16,
      segmentCount: 4,
    });
  });
  return [top, ...legs];
}
