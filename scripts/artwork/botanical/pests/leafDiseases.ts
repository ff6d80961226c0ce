import { createEllipsoid } from '../geometry/ellipsoid';
import { getFlatPoint } from '../geometry/blade';
import { createTuft } from '../geometry/hair';
import { JASMINE_LEAF } from '../leaves/arabianJasmine';
import { GREEN_POTHOS_LEAF } from '../leaves/goldenPothos';
import { ORCHID_LEAF } from '../leaves/mothOrchid';
import { mixColor, parseColor, scaleColor } from '../math/color';
import { fractalNoise, noise2D } from '../math/noise';
import { Random } from '../math/random';
import { gaussian, getLength, smoothstep } from '../math/scalar';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Scene, Surface, SurfacePoint } from '../renderer/types';
import { addOverlay } from '../surfaces/overlay';
import { createPlainSurface } from '../surfaces/plain';
import { createHostLeaf, createMacroScene } from './host';

const POWDER_COLOR = parseColor('#eef0e8');
const HALO_COLOR = parseColor('#d8c436');
const LESION_COLOR = parseColor('#7d5028');
const LESION_EDGE_COLOR = parseColor('#33190c');
const BLEACHED_COLOR = parseColor('#e6d6ac');
const MOULD_COLOR = parseColor('#8f8c88');
const MOULD_SURFACE = createPlainSurface('#b9b7b6', 0.95, 0.8);

/** Circles on the flattened leaf. */
type Patches = (readonly [x: number, y: number, radius: number])[];

// prettier-ignore
const MILDEW_PATCHES: Patches = [
  [0.12, 0.3, 0.11], [-0.14, 0.46, 0.13], [0.1, 0.62, 0.1], [-0.06, 0.79, 0.07], [-0.12, 0.19, 0.06], [0.24, 0.48, 0.05], [0, 0.1, 0.035], [-0.17, 0.68, 0.04],
];
// prettier-ignore
const SPOT_PATCHES: Patches = [
  [0.16, 0.3, 0.085], [-0.15, 0.46, 0.1], [0.08, 0.64, 0.055], [-0.19, 0.15, 0.045], [-0.05, 0.78, 0.028], [0.1, 0.09, 0.025], [0.24, 0.5, 0.022], [-0.03, 0.27, 0.018],
];
// prettier-ignore
const SCORCH_PATCHES: Patches = [[0.0, 0.56, 0.125], [0.03, 0.66, 0.1], [-0.04, 0.46, 0.075], [0.07, 0.33, 0.035]];
const MOULD_PATCHES: Patches = [[0.04, 0.74, 0.33]];
const MOULD_TUFT_ATTEMPT_COUNT = 1500;

/** Distance to the nearest patch in units of its radius, with an irregular edge. */
function getPatchDistance(
  { x, y }: Pick<SurfacePoint, 'x' | 'y'>,
  patches: Patches,
  irregularity: number,
): number {
  const distances = patches.map(
    ([centerX, centerY, radius]) =>
      getLength(x - centerX, y - centerY) / radius,
  );
  return (
    Math.min(...distances) *
    (1 + irregularity * fractalNoise(x * 12, y * 12, 4))
  );
}

const applyMildew: Surface = (point, material) => {
  const grain = noise2D(point.x * 170, point.y * 170);
  const coverage = smoothstep(
    1.3,
    0.35,
    getPatchDistance(point, MILDEW_PATCHES, 0.55) + 0.2 * grain,
  );
  mixColor(material, POWDER_COLOR, 0.02 + 0.68 * coverage * coverage);
  material.roughness += 0.5 * coverage;
};

const applyLeafSpots: Surface = (point, material) => {
  const distance = getPatchDistance(point, SPOT_PATCHES, 0.22);
  const lesion = smoothstep(1.03, 0.97, distance);
  mixColor(material, HALO_COLOR, 0.85 * smoothstep(1.8, 1, distance));
  mixColor(material, LESION_COLOR, lesion);
  mixColor(
    material,
    LESION_EDGE_COLOR,
    lesion *
      (0.35 + 0.35 * Math.cos(distance * 19) + gaussian(distance - 0.95, 0.1)),
  );
  material.roughness += 0.4 * lesion;
};

const applyScorch: Surface = (point, material) => {
  const distance = getPatchDistance(point, SCORCH_PATCHES, 0.16);
  const burn = smoothstep(1.02, 0.97, distance);
  const creases = fractalNoise(point.x * 70, point.y * 14);
  mixColor(material, HALO_COLOR, 0.5 * smoothstep(1.5, 1, distance));
  mixColor(material, BLEACHED_COLOR, burn);
  mixColor(
    material,
    LESION_COLOR,
    burn * (smoothstep(0.68, 1, distance) + 0.12 * creases),
  );
  mixColor(material, LESION_EDGE_COLOR, 0.7 * gaussian(distance - 1, 0.035));
  material.height += burn * (0.0012 * creases - 0.002);
  material.roughness += 0.45 * burn;
};

const applyRot: Surface = (point, material) => {
  const distance = getPatchDistance(point, MOULD_PATCHES, 0.12);
  mixColor(material, HALO_COLOR, 0.6 * smoothstep(1.3, 1.05, distance));
  mixColor(material, LESION_COLOR, smoothstep(1.1, 1.02, distance));
  scaleColor(material, 1 - 0.55 * smoothstep(1.08, 0.95, distance));
  mixColor(material, MOULD_COLOR, smoothstep(0.85, 0.5, distance));
  material.roughness += 0.5 * smoothstep(1.1, 0.9, distance);
};

export function createMildewScene(): Scene {
  return createMacroScene(
    addOverlay(createHostLeaf(JASMINE_LEAF).meshes, applyMildew),
  );
}

export function createLeafSpotScene(): Scene {
  const leaf = createHostLeaf(GREEN_POTHOS_LEAF, {
    origin: vec3(-0.7, 0.28),
    direction: getHeading(112),
    length: 1.75,
  });
  return createMacroScene(addOverlay(leaf.meshes, applyLeafSpots));
}

export function createScorchScene(): Scene {
  const leaf = createHostLeaf(ORCHID_LEAF, {
    origin: vec3(1.35, -0.72),
    direction: getHeading(-62),
    length: 2.6,
    widthScale: 1.2,
  });
  return createMacroScene(addOverlay(leaf.meshes, applyScorch));
}

export function createGreyMouldScene(): Scene {
  const random = new Random(7);
  const leaf = createHostLeaf(JASMINE_LEAF, {
    origin: vec3(-0.95, 0.4),
    direction: getHeading(112),
    length: 1.9,
    ripple: 0.035,
  });
  const tuft = {
    hairCount: 5,
    length: 0.075,
    radius: 0.001,
    spread: 0.02,
    surface: MOULD_SURFACE,
  };
  const fuzz = Array.from({ length: MOULD_TUFT_ATTEMPT_COUNT }, () => {
    const [u, v] = [random.jitter(1), random.between(0.4, 0.98)];
    const [x, y] = getFlatPoint(JASMINE_LEAF, u, v);
    if (
      getPatchDistance({ x, y }, MOULD_PATCHES, 0.3) > random.between(0.55, 0.9)
    ) {
      return [];
    }
    const [position, normal] = [leaf.getPosition(u, v), leaf.getNormal(u, v)];
    const sporeHead = createEllipsoid({
      center: offsetPoint(position, normal, 0.05),
      radii: [0.005, 0.005, 0.005],
      segmentCount: 6,
      surface: MOULD_SURFACE,
    });
    return [sporeHead, ...createTuft(position, normal, tuft, random)];
  });
  return createMacroScene([
    ...addOverlay(leaf.meshes, applyRot),
    ...fuzz.flat(),
  ]);
}
