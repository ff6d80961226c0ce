import type { LeafType } from '../geometry/blade';
import type { Surface } from '../renderer/types';

/** An oval petal. A positive `topHeaviness` moves its widest part towards the tip. */
export function createPetalType(
  halfWidth: number,
  topHeaviness: number,
  surface: Surface,
): LeafType {
  return {
    outline(v) {
      const y = (1 - Math.cos(v * Math.PI)) / 2;
      return [
        halfWidth * Math.sin(v * Math.PI) * (1 + topHeaviness * (2 * y - 1)),
        y,
        y,
      ];
    },
    surface,
    cup: 0.3,
    ripple: 0.015,
    rippleCount: 2,
    warp: 0.02,
    columnCount: 8,
    rowCount: 18,
  };
}
