import { createBlade } from '../geometry/blade';
import { createLeafStalk, createLeafTint } from '../geometry/foliage';
import { createPath, createTube } from '../geometry/tube';
import { YOUNG_PLANT_LEAF } from '../leaves/youngPlant';
import { GOLDEN_ANGLE, lerp, smoothstep } from '../math/scalar';
import { getDirection, offsetPoint, vec3 } from '../math/vector';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const STEM_SURFACE = createStalkSurface('#6e5a38', '#79a444', 0.55);
const STALK_SURFACE = createStalkSurface('#6f9840', '#9dbf5e');

const STEMS = [
  {
    leafCount: 14,
    path: createPath([
      vec3(0, 0.4),
      vec3(0.03, 0.75),
      vec3(-0.02, 1.1),
      vec3(0.02, 1.42),
    ]),
  },
  {
    leafCount: 7,
    path: createPath([
      vec3(-0.05, 0.4, 0.04),
      vec3(-0.14, 0.66, 0.1),
      vec3(-0.33, 0.95, 0.16),
    ]),
  },
  {
    leafCount: 7,
    path: createPath([
      vec3(0.05, 0.4),
      vec3(0.17, 0.7, 0.03),
      vec3(0.36, 1.04, 0.06),
    ]),
  },
];

export const YOUNG_PLANT_PORTRAIT: Portrait = {
  wallColor: '#d3dcc9',
  pot: {
    shape: 'cylinder',
    radius: 0.28,
    height: 0.46,
    surface: createGlazeSurface('#d9a441', 0.15),
  },
  crownRadius: 0.1,
  seed: 10,
  createPlant: ({ random, occupancy }) =>
    STEMS.flatMap(({ leafCount, path }) => {
      const leaves = Array.from({ length: leafCount }, (_, index) => {
        const height = index / (leafCount - 1);
        const node = path.getPointAt(lerp(0.4, 1, height ** 0.85));
        const youth = smoothstep(0.6, 1, height);
        return occupancy.place(progress => {
          const direction = getDirection(
            index * GOLDEN_ANGLE + 1 + random.jitter(0.2 + 1.5 * progress),
            lerp(0.25, 1.05, height ** 2),
          );
          direction.z *= 0.6;
          const pose = {
            origin: offsetPoint(node, direction.normalize(), 0.08),
            direction,
            facing: vec3(0, 0.8, 0.85).projectOnPlane(direction),
            length: lerp(0.45, 0.28, youth) * random.between(0.9, 1.1),
            arch: random.between(0.5, 0.9),
            sway: direction.x * 0.4,
            seed: random.nextSeed(),
            tint: createLeafTint(random, 0.6 * youth),
          };
          const stalk = createLeafStalk(pose, {
            start: node,
            startDirection: direction,
            radius: 0.008,
            surface: STALK_SURFACE,
          });
          return [...createBlade(YOUNG_PLANT_LEAF, pose).meshes, stalk];
        });
      });
      return [
        createTube(path, { radius: [0.018, 0.007], surface: STEM_SURFACE }),
        ...leaves.flat(),
      ];
    }),
};
