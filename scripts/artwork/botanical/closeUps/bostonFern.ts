import type { Vector3 } from 'three';

import { createEllipsoid } from '../geometry/ellipsoid';
import { createFrond } from '../geometry/frond';
import { createTuft } from '../geometry/hair';
import type { SpineFrame } from '../geometry/spine';
import { createPath, createTube } from '../geometry/tube';
import { FERN_FROND, FERTILE_FERN_FROND } from '../leaves/bostonFern';
import { Random } from '../math/random';
import { lerp } from '../math/scalar';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createPlainSurface, createStalkSurface } from '../surfaces/plain';
import { type CloseUp, TOWARDS_CAMERA } from './closeUp';

const SCALE_TUFT = {
  hairCount: 3,
  length: 0.05,
  radius: 0.0022,
  spread: 0.01,
  surface: createPlainSurface('#c9a066'),
};
const COIL_SURFACE = createStalkSurface('#74a03c', '#b5d068');
const COIL_POINT_COUNT = 46;
const SCALE_TUFT_COUNT = 170;

/** A spiral of unopened leaflets that continues the frond from `tip`. */
function createCoil(
  tip: SpineFrame,
  random: Random,
): { meshes: Mesh[]; center: Vector3 } {
  const direction = tip.tangent.clone();
  const points = [tip.position];
  let position = tip.position;
  for (let index = 1; index < COIL_POINT_COUNT; index++) {
    const fraction = index / COIL_POINT_COUNT;
    direction.applyAxisAngle(TOWARDS_CAMERA, -lerp(0.08, 0.46, fraction));
    position = offsetPoint(position, direction, lerp(0.03, 0.01, fraction));
    points.push(position);
  }
  const path = createPath(points);
  const leaflets = path.getSpacedPoints(30).map((point, index) =>
    createEllipsoid({
      center: offsetPoint(
        point,
        path.getTangentAt(index / 30).cross(TOWARDS_CAMERA),
        0.016,
      ),
      axis: path.getTangentAt(index / 30).applyAxisAngle(TOWARDS_CAMERA, -1),
      radii: [0.012, lerp(0.04, 0.016, index / 30), 0.007],
      surface: COIL_SURFACE,
      segmentCount: 16,
    }),
  );
  const hairs = points.flatMap(point =>
    createTuft(
      point,
      TOWARDS_CAMERA,
      { ...SCALE_TUFT, length: 0.04, radius: 0.0014 },
      random,
    ),
  );
  const stalk = createTube(path, {
    radius: [0.009, 0.013],
    surface: COIL_SURFACE,
    segmentCount: 120,
  });
  return { meshes: [stalk, ...leaflets, ...hairs], center: position };
}

export function createFernCloseUp(): CloseUp {
  const random = new Random(5);
  const pose = { facing: TOWARDS_CAMERA, detail: 5 };
  const underside = createFrond(
    { ...FERTILE_FERN_FROND, stalkRadius: 0.006, leafletRange: [0.02, 1] },
    {
      ...pose,
      origin: vec3(0.55, -2.5, 0.2),
      direction: getHeading(-8),
      length: 3.95,
      sway: 0.32,
    },
    random,
  );
  const upperSide = createFrond(
    FERN_FROND,
    {
      ...pose,
      origin: vec3(-0.45, -2.6, -0.2),
      direction: getHeading(-2),
      length: 3.7,
      sway: -0.24,
    },
    random,
  );
  const coil = createCoil(underside.spine(1), random);
  const scales = Array.from({ length: SCALE_TUFT_COUNT }, () =>
    createTuft(
      offsetPoint(
        underside.spine(random.next()).position,
        TOWARDS_CAMERA,
        0.01,
      ),
      TOWARDS_CAMERA,
      SCALE_TUFT,
      random,
    ),
  );
  return {
    meshes: [
      ...underside.meshes,
      ...upperSide.meshes,
      ...coil.meshes,
      ...scales.flat(),
    ],
    features: [
      upperSide.leaflets[36]!.getPosition(0, 0.5),
      underside.leaflets[35]!.getPosition(0, 0.5),
      coil.center,
      underside.spine(0.32).position,
    ],
  };
}
