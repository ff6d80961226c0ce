import { mixColor, parseColor } from '../math/color';
import { smoothstep } from '../math/scalar';
import { vec3 } from '../math/vector';
import type { Lighting } from '../renderer/types';

/** Warm window light from the upper left, cool sky light, and bounce from a wall and floor of `wallHex`. */
export function createRoomLighting(wallHex: string): Lighting {
  const bounceColor = parseColor(wallHex, 0.8);
  return {
    keyDirection: vec3(-0.54, 0.55, 0.66).normalize(),
    keyColor: parseColor('#fff3e0', 1.12),
    keyRadius: 0.055,
    getAmbientColor(direction) {
      const color = parseColor('#f1f6ff', 0.54 - 0.12 * direction.x);
      mixColor(
        color,
        bounceColor,
        smoothstep(0.1, -0.2, Math.min(direction.y, direction.z + 0.3)),
      );
      return color;
    },
  };
}

/** Lower, more even light that shows the relief of a leaf that faces the camera. */
export function createMacroLighting(): Lighting {
  return {
    keyDirection: vec3(-0.52, 0.56, 0.64).normalize(),
    keyColor: parseColor('#fff6e6', 1.25),
    keyRadius: 0.13,
    getAmbientColor: direction =>
      parseColor('#eef6ff', 0.42 + 0.16 * direction.y),
  };
}
