import { createFrond } from '../geometry/frond';
import { createPath, createTube } from '../geometry/tube';
import { createPalmSurface, PALM_FROND } from '../leaves/parlourPalm';
import { Random } from '../math/random';
import { getHeading, vec3 } from '../math/vector';
import { createStalkSurface } from '../surfaces/plain';
import { type CloseUp, TOWARDS_CAMERA } from './closeUp';

export function createPalmCloseUp(): CloseUp {
  const frond = createFrond(
    {
      ...PALM_FROND,
      leafletRange: [0.22, 1],
      getLeafletLength: fraction =>
        PALM_FROND.getLeafletLength(fraction) * 1.45,
      leaflet: { ...PALM_FROND.leaflet, surface: createPalmSurface(0.09) },
    },
    {
      origin: vec3(-0.22, -2.1),
      direction: getHeading(0),
      facing: TOWARDS_CAMERA,
      length: 3.12,
      arch: 0.1,
      sway: 0.2,
      detail: 6,
    },
    new Random(3),
  );
  const spearPath = createPath([
    vec3(-0.22, -2.1, 0.1),
    vec3(0.3, -1.55, 0.15),
    vec3(1.15, -1.05, 0.2),
  ]);
  const spear = createTube(spearPath, {
    radius: fraction =>
      (0.025 + 0.03 * Math.sin(fraction * Math.PI)) * (1 - fraction ** 3),
    surface: createStalkSurface('#5f9438', '#b1cf6c'),
    sideCount: 20,
    segmentCount: 64,
  });
  const getLeafletPosition = (index: number, v: number) =>
    frond.leaflets[index]!.getPosition(0.2, v);
  return {
    meshes: [...frond.meshes, spear],
    features: [
      getLeafletPosition(13, 0.92),
      getLeafletPosition(6, 0.45),
      getLeafletPosition(16, 0.45),
      spearPath.getPointAt(0.6),
    ],
  };
}
