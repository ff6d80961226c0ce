import type { Vector3 } from 'three';

import type { Random } from '../math/random';
import { offsetPoint } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { createFilament } from './tube';

export interface TuftOptions {
  hairCount: number;
  length: number;
  radius: number;
  /** How far the roots scatter around the centre. */
  spread: number;
  surface: Surface;
}

/** Curly hairs that grow from around `center`, roughly along `normal`. */
export function createTuft(
  center: Vector3,
  normal: Vector3,
  options: TuftOptions,
  random: Random,
): Mesh[] {
  return Array.from({ length: options.hairCount }, () => {
    const length = options.length * random.between(0.5, 1);
    const root = offsetPoint(
      center,
      random.jitterVector(options.spread).projectOnPlane(normal),
    );
    const direction = random
      .jitterVector(1)
      .addScaledVector(normal, 0.9)
      .normalize();
    const middle = offsetPoint(root, direction, length / 2);
    const tip = offsetPoint(
      middle,
      direction.add(random.jitterVector(0.7)).normalize(),
      length / 2,
    );
    return createFilament([root, middle, tip], options.radius, options.surface);
  });
}
