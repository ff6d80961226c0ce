import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import {
  gaussian,
  getLength,
  getPhaseDistance,
  smoothstep,
  TAU,
} from '../math/scalar';
import type { Mesh, Surface } from '../renderer/types';
import { createPlainSurface } from '../surfaces/plain';
import { createLegs, createLimbPair, createPart } from './anatomy';
import type { Placement } from './host';

function createSegmentedSurface(
  hex: string,
  segmentCount: number,
  roughness: number,
): Surface {
  const color = parseColor(hex);
  return ({ y }, material) => {
    const crease = gaussian(getPhaseDistance((y * segmentCount) / 2), 0.16);
    setColor(material, color);
    scaleColor(material, 1 - 0.22 * crease);
    material.height = -0.02 * crease;
    material.roughness = roughness;
  };
}

const SCALE_CENTER_COLOR = parseColor('#5a2a12');
const SCALE_RIM_COLOR = parseColor('#cf9448');
const scaleSurface: Surface = ({ x, y }, material) => {
  const distance = getLength(x, y);
  setColor(material, SCALE_CENTER_COLOR);
  mixColor(
    material,
    SCALE_RIM_COLOR,
    smoothstep(0.3, 1.1, distance) + 0.08 * Math.cos(distance * 4 * TAU),
  );
  material.roughness = 0.33;
};

const MITE = createPlainSurface('#d8431f', 0.35);
const APHID = createSegmentedSurface('#d3dd55', 7, 0.35);
const WAX = createSegmentedSurface('#f6efe8', 10, 0.9);
const WHITE_WING = createPlainSurface('#fbfbf4', 0.8);
const PALE_BODY = createPlainSurface('#e6d27c');
const DARK_BODY = createSegmentedSurface('#1c1714', 8, 0.4);
const SMOKY_WING = createPlainSurface('#77777c', 0.3);
const THRIPS = createSegmentedSurface('#3a2614', 12, 0.4);

export function createMite(placement: Placement): Mesh[] {
  return [
    createPart(placement, [0, 0, 0.5], [0.72, 1, 0.6], MITE, 0.1),
    ...createLegs(placement, 4, 1.6, MITE),
  ];
}

export function createScaleInsect(placement: Placement): Mesh[] {
  return [createPart(placement, [0, 0, 0.05], [0.76, 1, 0.55], scaleSurface)];
}

export function createMealybug(placement: Placement): Mesh[] {
  const fringe = Array.from({ length: 11 }, (_, index) => {
    const angle = ((index + 0.5) / 11) * Math.PI;
    const [right, forward] = [Math.sin(angle) * 0.6, Math.cos(angle)];
    const extent = index === 10 ? 1.9 : 1.4;
    return createLimbPair(
      placement,
      [
        [right * 0.8, forward * 0.8, 0.25],
        [right * extent, forward * (extent - 0.15), 0.2],
      ],
      0.045,
      WHITE_WING,
    );
  });
  return [
    createPart(placement, [0, 0, 0.25], [0.6, 1, 0.38], WAX),
    ...fringe.flat(),
  ];
}

export function createAphid(placement: Placement): Mesh[] {
  return [
    createPart(placement, [0, 0, 0.55], [0.58, 1, 0.5], APHID, 0.3),
    createPart(placement, [0, 1, 0.5], [0.25, 0.24, 0.22], APHID),
    ...[0.19, -0.19].map(right =>
      createPart(placement, [right, 1.06, 0.62], [0.07, 0.07, 0.07], DARK_BODY),
    ),
    ...createLegs(placement, 3, 1.25, PALE_BODY),
    ...createLimbPair(
      placement,
      [
        [0.1, 1.15, 0.6],
        [0.5, 1.5, 0.9],
        [1, 1.2, 1],
      ],
      0.03,
      THRIPS,
    ),
    ...createLimbPair(
      placement,
      [
        [0.3, -0.6, 0.85],
        [0.45, -1.1, 1.05],
      ],
      0.06,
      THRIPS,
    ),
  ];
}

export function createWhitefly(placement: Placement): Mesh[] {
  return [
    createPart(placement, [0, 0.45, 0.25], [0.2, 0.55, 0.2], PALE_BODY),
    ...[1, -1].map(sideSign =>
      createPart(
        placement,
        [sideSign * 0.27, -0.22, 0.42 + sideSign * 0.02],
        [0.33, 0.92, 0.07],
        WHITE_WING,
        0.35,
        sideSign * 0.24,
      ),
    ),
    ...createLimbPair(
      placement,
      [
        [0.05, 0.95, 0.3],
        [0.35, 1.25, 0.35],
      ],
      0.03,
      PALE_BODY,
    ),
    ...createLegs(placement, 3, 0.6, PALE_BODY),
  ];
}

export function createThrips(placement: Placement): Mesh[] {
  return [
    createPart(placement, [0, -0.1, 0.15], [0.17, 0.95, 0.13], THRIPS, -0.15),
    createPart(placement, [0, 0.85, 0.15], [0.12, 0.18, 0.1], THRIPS),
    createPart(placement, [0, -0.1, 0.28], [0.06, 0.65, 0.03], PALE_BODY),
    ...createLimbPair(
      placement,
      [
        [0.04, 1, 0.15],
        [0.18, 1.35, 0.2],
      ],
      0.025,
      THRIPS,
    ),
    ...createLegs(placement, 3, 0.36, THRIPS),
  ];
}

export function createGnat(placement: Placement): Mesh[] {
  return [
    createPart(placement, [0, -0.3, 0.4], [0.19, 0.7, 0.18], DARK_BODY, -0.2),
    createPart(placement, [0, 0.45, 0.45], [0.24, 0.3, 0.25], DARK_BODY),
    createPart(placement, [0, 0.84, 0.4], [0.15, 0.15, 0.15], DARK_BODY),
    ...[1, -1].map(sideSign =>
      createPart(
        placement,
        [sideSign * 0.5, -0.15, 0.65],
        [0.25, 0.72, 0.02],
        SMOKY_WING,
        0.3,
        sideSign * 0.65,
      ),
    ),
    ...createLimbPair(
      placement,
      [
        [0.05, 0.95, 0.45],
        [0.2, 1.35, 0.6],
        [0.5, 1.65, 0.6],
      ],
      0.03,
      DARK_BODY,
    ),
    ...createLegs(placement, 3, 1.3, DARK_BODY),
  ];
}
