import { getElement, type TripleIndex } from '../arrays';
import { clamp, lerp, mapRatios, type Rgb } from '../math';
import { type Material, transformPoint } from './mesh';
import { createView, rasterizeTriangles, type Triangle } from './rasterizer';
import { addScaled, dot, normalize, type Vector } from './vector';

const KEY_SAMPLE_COUNT = 24;
const SKY_SAMPLE_COUNT = 48;
const KEY_SPREAD = 0.17;
const SHADOW_MAP_SIZE = 720;
const SHADOW_PIXELS_PER_UNIT = 150;
const SHADOW_BIAS = 0.014;
const GAMMA = 2.2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const KEY_COLOR: Rgb = [0.84, 0.77, 0.64];
const SKY_COLOR: Rgb = [0.44, 0.48, 0.52];
const BOUNCE_COLOR: Rgb = [0.13, 0.13, 0.11];

/** One visible surface point, with its normal facing the viewer. */
export interface Fragment {
  pixelIndex: number;
  position: Vector;
  normal: Vector;
  color: Rgb;
  opacity: number;
  material: Material;
}

/** The diffuse light that reaches each fragment, by fragment index. */
export interface Irradiance {
  key: Float32Array;
  sky: Float32Array;
}

function accumulateLight(
  fragments: Fragment[],
  occluders: Triangle[],
  directions: Vector[],
): Float32Array {
  const totals = new Float32Array(fragments.length);
  for (const direction of directions) {
    const view = createView(
      direction,
      [0, 0.9, 0],
      SHADOW_MAP_SIZE,
      SHADOW_MAP_SIZE,
      SHADOW_PIXELS_PER_UNIT,
    );
    const { depths } = rasterizeTriangles(occluders, view);
    fragments.forEach(({ position, normal, material }, index) => {
      const cosine = dot(normal, direction);
      const intensity =
        cosine > 0 ? cosine : -cosine * (material.translucency ?? 0);
      if (intensity === 0) {
        return;
      }
      const projected = view.project(
        addScaled(position, normal, Math.sign(cosine) * SHADOW_BIAS),
      );
      const occluderDepth =
        depths[
          Math.round(projected[1]) * SHADOW_MAP_SIZE + Math.round(projected[0])
        ] ?? -Infinity;
      const isShadowed = occluderDepth > projected[2] + SHADOW_BIAS;
      if (!isShadowed) {
        totals[index] =
          getElement(totals, index) + intensity / directions.length;
      }
    });
  }
  return totals;
}

/** Averages shadow maps over an area key light and the sky dome. */
export function computeIrradiance(
  fragments: Fragment[],
  occluders: Triangle[],
  keyDirection: Vector,
): Irradiance {
  const getSpiralPoint = (y: number, index: number): Vector => {
    const radius = Math.sqrt(1 - y * y);
    return [
      Math.cos(index * GOLDEN_ANGLE) * radius,
      y,
      Math.sin(index * GOLDEN_ANGLE) * radius,
    ];
  };
  const keyDirections = mapRatios(KEY_SAMPLE_COUNT, (ratio, index) =>
    normalize(
      addScaled(keyDirection, getSpiralPoint(ratio * 2 - 1, index), KEY_SPREAD),
    ),
  );
  // The dome leans towards the viewer so that upright faces receive fill light.
  const skyDirections = mapRatios(SKY_SAMPLE_COUNT, (ratio, index) =>
    transformPoint(getSpiralPoint(lerp(0.05, 0.98, ratio), index), {
      pitch: 38,
    }),
  );
  return {
    key: accumulateLight(fragments, occluders, keyDirections),
    sky: accumulateLight(fragments, occluders, skyDirections),
  };
}

export function getHighlight(
  { normal, material }: Fragment,
  halfVector: Vector,
): number {
  const gloss = material.gloss ?? 0;
  const alignment = Math.max(0, dot(normal, halfVector));
  return (
    gloss * (0.6 * alignment ** lerp(14, 80, gloss) + 0.06 * alignment ** 6)
  );
}

/** Returns the display colour of `fragment`, with a soft highlight roll-off. */
export function shadeFragment(
  fragment: Fragment,
  key: number,
  sky: number,
  highlight: number,
): Rgb {
  const emission = fragment.material.emission ?? 0;
  const shadeChannel = (channel: TripleIndex) => {
    const light =
      KEY_COLOR[channel] * key +
      SKY_COLOR[channel] * sky * 2 +
      BOUNCE_COLOR[channel];
    const linear =
      Math.max(0, fragment.color[channel]) ** GAMMA *
        lerp(light, 1.1, emission) +
      highlight * clamp(key * 2);
    const compressed =
      linear < 0.6 ? linear : 0.6 + 0.4 * Math.tanh((linear - 0.6) / 0.4);
    return compressed ** (1 / GAMMA);
  };
  return [shadeChannel(0), shadeChannel(1), shadeChannel(2)];
}
