import { Vector3 } from 'three';

import { addColor, type Rgb, scaleColor } from '../math/color';
import type { LightSet } from './lightSamples';
import type { Lighting, Material } from './types';

export interface ShadingInput {
  position: Vector3;
  /** Mesh normal, facing the camera. */
  normal: Vector3;
  /** `normal` after bump mapping. */
  bumpNormal: Vector3;
  /** Unit vector towards the camera. */
  view: Vector3;
  material: Material;
  /** Shadow lookup offsets in texels. */
  jitterX: number;
  jitterY: number;
}

const BASE_REFLECTANCE = 0.04;
/** Share of blocked ambient light that returns from surroundings of the same colour. */
const BOUNCE_STRENGTH = 0.75;
const AMBIENT_FLOOR = 0.1;
/** An unshadowed soft box at the upper right that adds only sheen. */
const SHEEN_DIRECTION = new Vector3(0.55, 0.75, 0.15).normalize();
const SHEEN_INTENSITY = 0.35;

const halfVector = new Vector3();
const incident: Rgb = { r: 0, g: 0, b: 0 };
const transmitted: Rgb = { r: 0, g: 0, b: 0 };

/** GGX highlight of a directional light of unit intensity. */
function getHighlight(
  { bumpNormal, view }: ShadingInput,
  direction: Vector3,
  roughness: number,
): number {
  const lightCosine = bumpNormal.dot(direction);
  if (lightCosine <= 0) {
    return 0;
  }
  halfVector.addVectors(view, direction).normalize();
  const alphaSquared = roughness * roughness * roughness * roughness;
  const halfCosine = bumpNormal.dot(halfVector);
  const denominator = halfCosine * halfCosine * (alphaSquared - 1) + 1;
  const viewCosine = view.dot(halfVector);
  const distribution = alphaSquared / (denominator * denominator);
  return (
    (BASE_REFLECTANCE * distribution * lightCosine) /
    (4 * Math.max(0.2, viewCosine * viewCosine))
  );
}

/** Fills `incident` and `transmitted` with ambient light and returns the unoccluded fraction. */
function gatherAmbientLight(input: ShadingInput, lights: LightSet): number {
  const { position, normal, bumpNormal, material, jitterX, jitterY } = input;
  scaleColor(incident, 0);
  scaleColor(transmitted, 0);
  let totalWeight = 1e-6;
  let litWeight = 0;
  for (const { map, color } of lights.ambientLights) {
    const cosine = bumpNormal.dot(map.direction);
    if (cosine > 0) {
      const visibility = map.isLit(position, normal, jitterX, jitterY)
        ? 1
        : AMBIENT_FLOOR;
      addColor(incident, color, cosine * visibility);
      totalWeight += cosine;
      litWeight += cosine * visibility;
    } else if (
      material.translucency > 0 &&
      map.isLit(position, normal, jitterX, jitterY)
    ) {
      addColor(transmitted, color, -cosine);
    }
  }
  scaleColor(incident, 1 / totalWeight);
  scaleColor(transmitted, 1 / totalWeight);
  const openness = litWeight / totalWeight;
  const bounce = BOUNCE_STRENGTH * (1 - openness);
  incident.r /= 1 - bounce * Math.min(1, material.r);
  incident.g /= 1 - bounce * Math.min(1, material.g);
  incident.b /= 1 - bounce * Math.min(1, material.b);
  return openness;
}

function getKeyVisibility(
  { position, normal, jitterX, jitterY }: ShadingInput,
  { keyMaps }: LightSet,
): number {
  let litCount = 0;
  for (const map of keyMaps) {
    litCount += map.isLit(position, normal, jitterX, jitterY) ? 1 : 0;
  }
  return litCount / keyMaps.length;
}

/** Writes the radiance of one sample to `output`. */
export function shadeSample(
  input: ShadingInput,
  lighting: Lighting,
  lights: LightSet,
  output: Rgb,
): void {
  const { bumpNormal, view, material } = input;
  const { keyDirection, keyColor } = lighting;
  const openness = gatherAmbientLight(input, lights);
  const keyVisibility = getKeyVisibility(input, lights);
  const keyCosine = bumpNormal.dot(keyDirection);
  addColor(
    keyCosine > 0 ? incident : transmitted,
    keyColor,
    Math.abs(keyCosine) * keyVisibility,
  );

  // Light that passes through tissue is filtered twice, so it is more saturated.
  const { r, g, b, translucency } = material;
  const brightest = Math.max(r, g, b, 1e-4);
  output.r = r * (incident.r + transmitted.r * translucency * 1.2);
  output.g = g * (incident.g + transmitted.g * translucency * 1.2);
  output.b = b * (incident.b + (transmitted.b * translucency * b) / brightest);

  const grazing = 1 - Math.max(0, bumpNormal.dot(view));
  const fresnel =
    0.012 +
    0.3 * (1 - material.roughness) * grazing * grazing * grazing * grazing;
  const sheen =
    SHEEN_INTENSITY *
    getHighlight(input, SHEEN_DIRECTION, Math.max(0.16, material.roughness));
  const reflection =
    (fresnel + sheen) * openness * openness * material.specular;
  output.r += reflection * 0.85;
  output.g += reflection * 0.95;
  output.b += reflection;
  const highlight = getHighlight(input, keyDirection, material.roughness);
  addColor(output, keyColor, highlight * keyVisibility * material.specular);
}
