import {
  clamp,
  lerp,
  mapRatios,
  mixColors,
  parseColor,
  type Rgb,
  sampleSpline,
  scaleColor,
  smoothstep,
} from '../math';
import { createRandom } from '../random';
import { createMatte, sampleNoise, STEM } from './materials';
import {
  createSurface,
  type Material,
  type Model,
  transformModels,
  transformPoint,
} from './mesh';
import { createEllipsoid, createTube } from './shapes';
import { getTangent, parseVectors, sampleCurve, type Vector } from './vector';

const LEAF_PROFILE = [0.02, 0.7, 0.98, 0.98, 0.76, 0.38, 0];
const MATURE_GREEN = parseColor('#2f8447');
const YOUNG_GREEN = parseColor('#83c257');
const VEIN_COLOR = parseColor('#c9e79a');

/** 0 on a side vein, 1 halfway between two. `across` is -1 to 1, `along` 0 to 1. */
function getVeinDistance(across: number, along: number): number {
  const phase =
    along * 6.5 - Math.abs(across) ** 0.85 * 1.5 + (across > 0 ? 0.3 : 0);
  return Math.abs(phase - Math.round(phase)) * 2;
}

/** `youth` runs from 0 (dark and mature) to 1 (pale and new). */
export function getLeafColor(
  across: number,
  along: number,
  youth: number,
): Rgb {
  const texturePoint: Vector = [across * 0.35, along, youth * 9];
  const veinDistance = getVeinDistance(across, along);
  const blade = mixColors(
    MATURE_GREEN,
    YOUNG_GREEN,
    clamp(
      youth + 0.1 * sampleNoise(texturePoint, 3) + 0.2 * (0.5 - veinDistance),
    ),
  );
  const midrib = smoothstep(0.075 - along * 0.03, 0.015, Math.abs(across));
  const sideVein =
    0.55 * smoothstep(0.13, 0.01, veinDistance) * (1 - 0.6 * Math.abs(across));
  const fineVein =
    0.13 * smoothstep(0.12, 0, Math.abs(sampleNoise(texturePoint, 15)));
  const margin = 0.4 * smoothstep(0.9, 1, Math.abs(across));
  return mixColors(
    blade,
    VEIN_COLOR,
    Math.max(midrib, sideVein, fineVein, margin),
  );
}

/** A leaf of length 1 that points up and faces the viewer. */
export function createLeaf(youth: number, width = 0.6, sideBend = 0): Model {
  const material: Material = {
    gloss: 0.22,
    translucency: 0.55,
    getColor: (u, v) => getLeafColor(u * 2 - 1, v, youth),
  };
  return createSurface(17, 41, material, (u, along) => {
    const across = u * 2 - 1;
    const x = (across * sampleSpline(LEAF_PROFILE, along) * width) / 2;
    const fold = Math.abs(x) * (0.55 - 0.3 * Math.abs(across));
    const ripple =
      0.05 * x * across * Math.sin(along * 13 + youth * 20 + across);
    const puckering =
      0.02 *
      Math.abs(x) *
      Math.sin((getVeinDistance(across, along) * Math.PI) / 2);
    return [
      x + sideBend * along * along,
      along,
      fold + ripple + puckering + along * (0.22 - 0.42 * along),
    ];
  });
}

/** A stem along `points` with alternate leaves that shrink towards the tip. */
export function createSprig(
  points: string,
  leafCount: number,
  leafLength: number,
  firstLeafRatio = 0.35,
): Model {
  const random = createRandom(points);
  const path = parseVectors(points);
  const leaves = mapRatios(leafCount, (ratio, index) => {
    const along = lerp(firstLeafRatio, 1, ratio);
    const [tangentX, tangentY] = getTangent(path, along);
    const side = index % 2 === 0 ? 1 : -1;
    const spread = ratio === 1 ? 8 : lerp(68, 48, ratio) + random(-8, 8);
    const leaf = transformModels(
      { position: [0, 0.12, 0], yaw: random(-18, 18) },
      createLeaf(
        ratio * 0.55 + random(0.1, 0.4),
        random(0.54, 0.64),
        side * 0.13,
      ),
    );
    const pose = {
      position: sampleCurve(path, along),
      scale: leafLength * lerp(1, 0.7, ratio) * random(0.9, 1.08),
      pitch: lerp(24, -8, ratio) + random(-6, 6),
      roll: (Math.atan2(tangentX, tangentY) * 180) / Math.PI + side * spread,
    };
    return transformModels(pose, leaf, createTube('0,0 0,0.15', [0.02], STEM));
  });
  return [
    createTube(path, [leafLength * 0.045, leafLength * 0.022], STEM),
    ...leaves,
  ].flat();
}

/** A short stem with two seed leaves and an emerging third. */
export function createSeedling(): Model {
  const position: Vector = [0.02, 0.5, 0];
  return [
    createTube('0,-0.05 -0.035,0.25 0.02,0.52', [0.034, 0.024], STEM),
    transformModels(
      { position, scale: 0.7, roll: 52, pitch: 6 },
      createLeaf(0.6, 0.68, 0.16),
    ),
    transformModels(
      { position, scale: 0.6, roll: -56, pitch: 10 },
      createLeaf(0.8, 0.68, -0.16),
    ),
    transformModels(
      { position, scale: 0.36, roll: -6, pitch: -12 },
      createLeaf(1, 0.5),
    ),
  ].flat();
}

/** A full crown of sprigs, about 1.5 high and 1.9 wide. */
export function createBush(): Model {
  return [
    createSprig('0,0,-0.1 -0.04,0.55,-0.2 0.05,1.08,-0.28', 6, 0.5),
    createSprig('-0.08,0,0 -0.25,0.42,-0.04 -0.6,0.76,-0.06', 5, 0.48, 0.42),
    createSprig('0.08,0,0 0.27,0.42,0 0.62,0.7,0.02', 5, 0.48, 0.42),
    createSprig('-0.04,0,0.12 -0.16,0.24,0.24 -0.44,0.3,0.36', 3, 0.42, 0.5),
    createSprig('0.04,0,0.12 0.14,0.24,0.26 0.38,0.3,0.42', 3, 0.4, 0.5),
  ].flat();
}

/** A flower of radius 1 that faces the viewer. */
export function createFlower(baseHex: string, tipHex: string): Model {
  const baseColor = parseColor(baseHex);
  const tipColor = parseColor(tipHex);
  const material: Material = {
    translucency: 0.6,
    emission: 0.12,
    getColor: (u, v) =>
      scaleColor(
        mixColors(baseColor, tipColor, smoothstep(0.1, 0.8, v)),
        1 + 0.025 * Math.sin(u * 34),
      ),
  };
  const petal = createSurface(11, 19, material, (u, v) => {
    const x = (u - 0.5) * sampleSpline([0.1, 0.36, 0.62, 0.78, 0.74, 0.3], v);
    return [
      x,
      v - 1.1 * x * x * v,
      0.5 * v - 0.3 * v * v + 0.5 * x * x + 0.16 * x,
    ];
  });
  const petals = [0, 60, 120, 180, 240, 300].map(roll =>
    transformModels({ roll }, petal),
  );
  const pollen = createMatte('#f7c23c');
  const anthers = mapRatios(24, (ratio, index) =>
    createEllipsoid(
      transformPoint([0, 0.22 * Math.sqrt(ratio), 0.26 - 0.1 * ratio], {
        roll: index * 137.5,
      }),
      0.055,
      pollen,
    ),
  );
  return [...petals, ...anthers].flat();
}
