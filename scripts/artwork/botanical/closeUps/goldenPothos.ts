import { createBlade } from '../geometry/blade';
import { createCappedRadius, createPath, createTube } from '../geometry/tube';
import { POTHOS_LEAF } from '../leaves/goldenPothos';
import { scaleColor } from '../math/color';
import { gaussian } from '../math/scalar';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { addOverlay } from '../surfaces/overlay';
import { createStalkSurface } from '../surfaces/plain';
import { type CloseUp, TOWARDS_CAMERA, wetBlade } from './closeUp';

const STEM_SURFACE = createStalkSurface('#5c8c34', '#86ab48');
const NODE = vec3(0.2, -1.5, -0.1);

const applyGroove: Surface = (point, material) => {
  const groove = gaussian(point.u - 0.5, 0.045);
  scaleColor(material, 1 - 0.55 * groove);
  material.height -= 0.01 * groove;
};

const applyNodeRing: Surface = (point, material) => {
  scaleColor(
    material,
    1 - 0.5 * gaussian(point.position.x - NODE.x - 0.07, 0.008),
  );
};

function createVineSection(): Mesh[] {
  const vine = createTube(
    createPath([
      vec3(-1.7, -1.95, -0.2),
      vec3(-0.7, -1.62, -0.12),
      NODE,
      vec3(1, -1.56, -0.12),
      vec3(1.7, -1.4, -0.2),
    ]),
    {
      radius: fraction => 0.05 + 0.022 * gaussian(fraction - 0.563, 0.028),
      surface: STEM_SURFACE,
      sideCount: 24,
      segmentCount: 160,
    },
  );
  const rootNub = createTube(
    createPath([
      NODE,
      offsetPoint(NODE, vec3(0.02, -0.12, 0.06)),
      offsetPoint(NODE, vec3(0.08, -0.24, 0.08)),
    ]),
    {
      radius: createCappedRadius(0.042, 0.024, 0.15),
      surface: createStalkSurface('#5a3d22', '#a07c4a', 0.75),
      sideCount: 20,
      segmentCount: 48,
    },
  );
  return [...addOverlay([vine], applyNodeRing), rootNub];
}

export function createPothosCloseUp(): CloseUp {
  const origin = vec3(-0.04, -0.8);
  const blade = createBlade(POTHOS_LEAF, {
    origin,
    direction: getHeading(-4),
    facing: TOWARDS_CAMERA,
    length: 2.6,
    arch: 0.25,
    sway: 0.2,
    seed: 14,
    detail: 8,
  });
  const stalk = createTube(
    createPath([NODE, vec3(0.04, -1.2, -0.06), vec3(-0.04, -0.76, -0.035)]),
    { radius: [0.05, 0.03], surface: STEM_SURFACE, sideCount: 24 },
  );
  return {
    meshes: [
      ...wetBlade(blade, [
        [0.45, 0.42, 0.05],
        [0.56, 0.4, 0.02],
      ]),
      ...addOverlay([stalk], applyGroove),
      ...createVineSection(),
    ],
    features: [
      blade.getPosition(-0.66, 0.43),
      blade.getPosition(0.25, 0.54),
      blade.getPosition(0.97, 0.68),
      NODE,
    ],
  };
}
