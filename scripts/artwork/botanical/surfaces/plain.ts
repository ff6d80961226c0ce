import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { noise2D, noise3D } from '../math/noise';
import type { Surface } from '../renderer/types';
import { applyCells } from './tissue';

export function createPlainSurface(
  hex: string,
  roughness = 0.5,
  translucency = 0,
): Surface {
  const color = parseColor(hex);
  return (_point, material) => {
    setColor(material, color);
    material.roughness = roughness;
    material.translucency = translucency;
  };
}

/** A finely striated stalk that changes from `baseHex` to `tipHex` along its length. */
export function createStalkSurface(
  baseHex: string,
  tipHex: string,
  roughness = 0.42,
): Surface {
  const baseColor = parseColor(baseHex);
  const tipColor = parseColor(tipHex);
  return (point, material) => {
    const striation = noise2D(point.x * 260 + point.seed, point.y * 9);
    setColor(material, baseColor);
    mixColor(material, tipColor, point.v);
    scaleColor(
      material,
      1 + 0.1 * striation + 0.1 * noise2D(point.seed, point.y * 14),
    );
    material.height = striation * 0.00018;
    material.roughness = roughness;
    applyCells(point, material, 300, 3);
  };
}

/** A rough solid such as soil, bark or stone. Each mesh's seed picks a shade between two colours. */
export function createGrainSurface(
  darkHex: string,
  lightHex: string,
  frequency: number,
  roughness = 0.85,
): Surface {
  const darkColor = parseColor(darkHex);
  const lightColor = parseColor(lightHex);
  return ({ position, seed }, material) => {
    const grain = noise3D(
      position.x * frequency,
      position.y * frequency,
      position.z * frequency,
    );
    setColor(material, darkColor);
    mixColor(material, lightColor, (seed % 10) / 12 + 0.12 + 0.3 * grain);
    material.roughness = roughness;
    material.specular = 0.5;
  };
}
