import type { Vector3 } from 'three';

import { createBlade, type LeafType } from '../geometry/blade';
import { createEllipsoid } from '../geometry/ellipsoid';
import { mixColor, parseColor, setColor } from '../math/color';
import { noise2D } from '../math/noise';
import type { Random } from '../math/random';
import { gaussian, getPhaseDistance, smoothstep } from '../math/scalar';
import { getBasis, offsetPoint } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { createPlainSurface } from '../surfaces/plain';
import { createPetalType } from './petal';

const PETAL_COLOR = parseColor('#fbeef4');
const BLUSH_COLOR = parseColor('#e687bd');
const VEIN_COLOR = parseColor('#c94a98');
const LIP_COLOR = parseColor('#a3134f');
const THROAT_COLOR = parseColor('#f2bf38');
const COLUMN_SURFACE = createPlainSurface('#fdf3f4');

const petalSurface: Surface = ({ x, y, u, seed }, material) => {
  const fanAngle = Math.atan2(x, y + 0.08);
  const vein = gaussian(
    getPhaseDistance(fanAngle * 7 + 0.15 * noise2D(x * 6 + seed, y * 6)),
    0.17,
  );
  const blush = smoothstep(1.05, 0.1, y) * (1 - 0.6 * u * u);
  setColor(material, PETAL_COLOR);
  mixColor(material, BLUSH_COLOR, 0.85 * blush);
  mixColor(material, VEIN_COLOR, 0.55 * vein * Math.sqrt(Math.max(0, blush)));
  material.roughness = 0.65;
  material.translucency = 0.4;
};

const lipSurface: Surface = ({ y }, material) => {
  setColor(material, THROAT_COLOR);
  mixColor(material, LIP_COLOR, smoothstep(0.2, 0.5, y));
};

const SEPAL = createPetalType(0.3, 0.1, petalSurface);
const WING = createPetalType(0.53, 0.3, petalSurface);
const LIP_LOBE = createPetalType(0.32, 0.2, lipSurface);

/** Type, angle clockwise from up in radians, relative length, forward offset and arch. */
const PARTS: (readonly [LeafType, number, number, number, number])[] = [
  [SEPAL, 0, 1, -0.07, -0.1],
  [SEPAL, 2.45, 0.98, -0.07, 0.1],
  [SEPAL, -2.45, 0.98, -0.07, 0.1],
  [WING, 1.36, 1.06, 0.02, -0.15],
  [WING, -1.36, 1.06, 0.02, -0.15],
  [LIP_LOBE, Math.PI, 0.6, 0.12, -1.2],
  [LIP_LOBE, 2.2, 0.42, 0.12, -1.9],
  [LIP_LOBE, -2.2, 0.42, 0.12, -1.9],
];

export function createOrchidFlower(
  center: Vector3,
  facing: Vector3,
  radius: number,
  random: Random,
): Mesh[] {
  const [right, up] = getBasis(facing);
  const roll = random.jitter(0.25);
  const parts = PARTS.flatMap(
    ([type, angle, length, offset, arch]) =>
      createBlade(type, {
        origin: offsetPoint(center, facing, offset * radius),
        direction: up
          .clone()
          .multiplyScalar(Math.cos(angle + roll))
          .addScaledVector(right, Math.sin(angle + roll)),
        facing,
        length: length * radius,
        arch,
        cup: type === WING ? 0.1 : 0.2,
        seed: random.nextSeed(),
      }).meshes,
  );
  const column = createEllipsoid({
    center: offsetPoint(center, facing, radius * 0.17).addScaledVector(
      up,
      radius * 0.06,
    ),
    radii: [radius * 0.08, radius * 0.15, radius * 0.08],
    axis: facing,
    surface: COLUMN_SURFACE,
  });
  return [...parts, column];
}
