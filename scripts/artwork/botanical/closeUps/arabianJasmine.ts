import { createJasmineBud } from '../flowers/jasmineFlower';
import { type Blade, createBlade } from '../geometry/blade';
import { createTuft } from '../geometry/hair';
import { createPath, createTube } from '../geometry/tube';
import { JASMINE_LEAF, JASMINE_VEIN_COUNT } from '../leaves/arabianJasmine';
import { Random } from '../math/random';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createPlainSurface, createStalkSurface } from '../surfaces/plain';
import { getVeinPhase } from '../surfaces/tissue';
import { type CloseUp, TOWARDS_CAMERA, wetBlade } from './closeUp';

const STEM_SURFACE = createStalkSurface('#5f7d38', '#86ad4c');
const AXIL_TUFT = {
  hairCount: 70,
  length: 0.04,
  radius: 0.0008,
  spread: 0.014,
  surface: createPlainSurface('#fbf6d8', 0.8, 0.8),
};
const AXIL_U = 0.07;
const LOWER_LEAF_SEED = 2;
const NODE = vec3(0.22, -0.62);

/** Returns `v` just beyond the side vein `veinIndex` of the lower leaf, on the half that holds `u`. */
function findAxil(u: number, veinIndex: number): number {
  let v = 0;
  while (
    getVeinPhase({ u, v, seed: LOWER_LEAF_SEED }, JASMINE_VEIN_COUNT) <
    veinIndex + 0.14
  ) {
    v += 0.001;
  }
  return v;
}

function createAxilTufts(blade: Blade): Mesh[] {
  const random = new Random(4);
  return [2, 3, 4, 5].flatMap(veinIndex =>
    [AXIL_U, -AXIL_U].flatMap(u =>
      createTuft(
        blade.getPosition(u, findAxil(u, veinIndex)),
        TOWARDS_CAMERA,
        AXIL_TUFT,
        random,
      ),
    ),
  );
}

/** A pair of opposite leaves, the lower of which is turned to show its underside. */
export function createJasmineCloseUp(): CloseUp {
  const upperOrigin = offsetPoint(NODE, getHeading(-20), 0.16);
  const lowerOrigin = offsetPoint(NODE, getHeading(-128), 0.14);
  const upper = createBlade(JASMINE_LEAF, {
    origin: upperOrigin,
    direction: getHeading(-14),
    facing: TOWARDS_CAMERA,
    length: 2.35,
    arch: 0.2,
    sway: 0.12,
    seed: 9,
    detail: 10,
  });
  const lower = createBlade(JASMINE_LEAF, {
    origin: lowerOrigin,
    direction: getHeading(-130),
    facing: vec3(0, 0, -1),
    length: 1.55,
    fold: 0.1,
    cup: -0.2,
    seed: LOWER_LEAF_SEED,
    detail: 8,
  });
  const tubeOptions = { surface: STEM_SURFACE, sideCount: 20 };
  const stem = createTube(
    createPath([vec3(0.62, -2.2, -0.1), vec3(0.45, -1.3, -0.05), NODE]),
    { ...tubeOptions, radius: [0.045, 0.036] },
  );
  const stalks = [upper, lower].map(blade =>
    createTube(createPath([NODE, blade.getPosition(0, 0.08)]), {
      ...tubeOptions,
      radius: [0.034, 0.014],
    }),
  );
  const budCenter = vec3(0.74, -0.42, 0.25);
  return {
    meshes: [
      ...wetBlade(upper, [[0.4, 0.62, 0.04]]),
      ...lower.meshes,
      ...createAxilTufts(lower),
      stem,
      ...stalks,
      ...createJasmineBud(NODE, budCenter, 0.125),
      ...createJasmineBud(NODE, vec3(0.68, -0.8, 0.2), 0.075),
    ],
    features: [
      upper.getPosition(-0.45, 0.42),
      upper.getPosition(0.55, 0.66),
      lower.getPosition(AXIL_U, findAxil(AXIL_U, 4)),
      budCenter,
    ],
  };
}
