import type { Vector3 } from 'three';

import { ECHEVERIA_LEAF } from '../leaves/echeveria';
import type { Random } from '../math/random';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { getBasis, offsetPoint } from '../math/vector';
import { type Blade, createBlade } from './blade';

export interface RosetteOptions {
  center: Vector3;
  axis: Vector3;
  radius: number;
  leafCount: number;
  detail?: number;
}

/** Returns the leaves of an echeveria from the innermost to the outermost. */
export function createRosette(
  { center, axis, radius, leafCount, detail }: RosetteOptions,
  random: Random,
): Blade[] {
  const up = axis.clone().normalize();
  const [right, forward] = getBasis(up);
  return Array.from({ length: leafCount }, (_, index) => {
    const age = (index + 1) / leafCount;
    const angle = index * GOLDEN_ANGLE + random.jitter(0.03);
    const outward = right
      .clone()
      .multiplyScalar(Math.cos(angle))
      .addScaledVector(forward, Math.sin(angle));
    const elevation = lerp(1.3, -0.12, age ** 0.8);
    const warmth = 1 + 0.14 * age * age + random.jitter(0.04);
    return createBlade(ECHEVERIA_LEAF, {
      origin: offsetPoint(center, up, radius * 0.3 * (1 - age)).addScaledVector(
        outward,
        radius * 0.06 * age,
      ),
      direction: outward
        .clone()
        .multiplyScalar(Math.cos(elevation))
        .addScaledVector(up, Math.sin(elevation)),
      facing: up,
      length: radius * lerp(0.17, 1, age ** 0.72) * random.between(0.98, 1.02),
      widthScale: lerp(1.05, 0.88, age),
      arch: -0.45,
      seed: random.nextSeed(),
      tint: { r: warmth, g: 1, b: 1 },
      detail,
    });
  });
}
