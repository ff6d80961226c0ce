import { Box3, Sphere, Vector3 } from 'three';

import type { Rgb } from '../math/color';
import { GOLDEN_ANGLE } from '../math/scalar';
import { getBasis, getDirection } from '../math/vector';
import { ShadowMap } from './shadowMap';
import type { Mesh, Scene } from './types';

/** Each of the 2 x 2 samples of a pixel uses its own subset of the lights. */
export const LIGHT_SET_COUNT = 4;

export interface LightQuality {
  keyCount: number;
  keyResolution: number;
  ambientCount: number;
  ambientResolution: number;
}

export interface LightSet {
  keyMaps: ShadowMap[];
  ambientLights: { map: ShadowMap; color: Rgb }[];
}

function getBounds(meshes: Mesh[]): Sphere {
  const box = new Box3();
  meshes.forEach(mesh => box.union(new Box3().setFromArray(mesh.positions)));
  const center = box.getCenter(new Vector3());
  const vertex = new Vector3();
  let radius = 0;
  for (const { positions } of meshes) {
    for (let index = 0; index < positions.length; index += 3) {
      radius = Math.max(
        radius,
        vertex.fromArray(positions, index).distanceTo(center),
      );
    }
  }
  return new Sphere(center, radius);
}

/** Spreads key lights over a disc and ambient lights over the sphere, on Fibonacci spirals. */
export function createLightSets(
  { meshes, lighting }: Scene,
  quality: LightQuality,
): LightSet[] {
  const bounds = getBounds(meshes);
  const sets = Array.from({ length: LIGHT_SET_COUNT }, (): LightSet => ({
    keyMaps: [],
    ambientLights: [],
  }));
  const [right, up] = getBasis(lighting.keyDirection);
  for (let index = 0; index < quality.keyCount; index++) {
    const radius =
      lighting.keyRadius * Math.sqrt((index + 0.5) / quality.keyCount);
    const direction = lighting.keyDirection
      .clone()
      .addScaledVector(right, radius * Math.cos(index * GOLDEN_ANGLE))
      .addScaledVector(up, radius * Math.sin(index * GOLDEN_ANGLE))
      .normalize();
    sets[index % LIGHT_SET_COUNT]!.keyMaps.push(
      new ShadowMap(direction, meshes, bounds, quality.keyResolution),
    );
  }
  for (let index = 0; index < quality.ambientCount; index++) {
    const elevation = Math.asin(1 - (2 * index + 1) / quality.ambientCount);
    const direction = getDirection(index * GOLDEN_ANGLE, elevation);
    sets[index % LIGHT_SET_COUNT]!.ambientLights.push({
      map: new ShadowMap(direction, meshes, bounds, quality.ambientResolution),
      color: lighting.getAmbientColor(direction),
    });
  }
  return sets;
}
