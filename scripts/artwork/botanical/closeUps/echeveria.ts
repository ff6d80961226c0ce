import { createRosette } from '../geometry/rosette';
import { Random } from '../math/random';
import { vec3 } from '../math/vector';
import { addWaterDrops } from '../surfaces/overlay';
import type { CloseUp } from './closeUp';

const OFFSETS = [
  {
    center: vec3(-0.92, 1.5, -0.3),
    axis: vec3(-0.2, 0.25, 1),
    radius: 0.48,
    leafCount: 24,
    detail: 2,
  },
  {
    center: vec3(0.98, -1.52, 0.1),
    axis: vec3(0.2, -0.2, 1),
    radius: 0.44,
    leafCount: 22,
    detail: 2,
  },
];

export function createEcheveriaCloseUp(): CloseUp {
  const random = new Random(2);
  const leaves = createRosette(
    {
      center: vec3(0, 0, -0.3),
      axis: vec3(0, 0.12, 1),
      radius: 1.47,
      leafCount: 34,
      detail: 4,
    },
    random,
  );
  const offsets = OFFSETS.flatMap(options => createRosette(options, random));
  const trappedWater = leaves[18]!.getPosition(0, 0.48);
  const drops = [
    { center: trappedWater, radius: 0.07 },
    { center: leaves[23]!.getPosition(0.2, 0.5), radius: 0.04 },
  ];
  return {
    meshes: addWaterDrops(
      [...leaves, ...offsets].flatMap(leaf => leaf.meshes),
      drops,
    ),
    features: [
      leaves[24]!.getPosition(0, 0.55),
      leaves[25]!.getPosition(0, 0.55),
      leaves[22]!.getPosition(0, 0.9),
      trappedWater,
    ],
  };
}
