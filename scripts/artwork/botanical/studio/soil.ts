import { createEllipsoid } from '../geometry/ellipsoid';
import { createGridMesh } from '../geometry/grid';
import { fractalNoise } from '../math/noise';
import { Random } from '../math/random';
import { TAU } from '../math/scalar';
import { getDirection } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { createGrainSurface } from '../surfaces/plain';
import type { PotOptions } from './pot';

interface ParticleLayer {
  count: number;
  /** Largest radius as a fraction of the pot's radius. */
  size: number;
  elongation: number;
  surface: Surface;
}

const COMPOST = createGrainSurface('#21160f', '#55402d', 130);
const WET_COMPOST = createGrainSurface('#1c130c', '#453020', 130, 0.3);
const BARK = createGrainSurface('#4d2e1b', '#9a6a43', 70);
const PERLITE = createGrainSurface('#b9b0a0', '#efeade', 150);
const GRAVEL = createGrainSurface('#8a7660', '#eadfcb', 60);

const MIXES = {
  compost: [
    { count: 700, size: 0.04, elongation: 1.2, surface: COMPOST },
    { count: 50, size: 0.035, elongation: 2.2, surface: BARK },
    { count: 80, size: 0.024, elongation: 1.1, surface: PERLITE },
  ],
  wetCompost: [
    { count: 1600, size: 0.03, elongation: 1.2, surface: WET_COMPOST },
    { count: 40, size: 0.018, elongation: 1.1, surface: PERLITE },
  ],
  bark: [{ count: 240, size: 0.085, elongation: 1.8, surface: BARK }],
  gravel: [{ count: 1300, size: 0.042, elongation: 1.25, surface: GRAVEL }],
} satisfies Record<string, ParticleLayer[]>;

export type SoilMix = keyof typeof MIXES;

export function getSoilLevel(pot: PotOptions): number {
  return pot.height * 0.9;
}

/** Fills `pot` with an uneven bed and loose particles. */
export function createSoil(pot: PotOptions, mix: SoilMix): Mesh[] {
  const random = new Random(11);
  const getBedPosition = (turn: number, reach: number) => {
    const position = getDirection(turn * TAU).multiplyScalar(
      reach * pot.radius * 0.915,
    );
    return position.setY(
      getSoilLevel(pot) +
        0.008 * fractalNoise(position.x * 12, position.z * 12),
    );
  };
  const bed = createGridMesh({
    columnCount: 48,
    rowCount: 14,
    isClosed: true,
    surface: COMPOST,
    getVertex: (u, v) => ({
      position: getBedPosition(u, v),
      coordinates: [u, v, u, v, 1],
    }),
  });
  const particles = MIXES[mix].flatMap(({ count, size, elongation, surface }) =>
    Array.from({ length: count }, () => {
      const radius = pot.radius * size * random.between(0.4, 1);
      const center = getBedPosition(
        random.next(),
        Math.sqrt(random.next()) * (1 - size * elongation),
      );
      center.y += random.between(0, 0.035) * pot.radius;
      return createEllipsoid({
        center,
        radii: [radius, radius * elongation, radius * 0.7],
        axis: getDirection(random.next() * TAU, random.jitter(0.5)),
        lumpiness: 0.3,
        segmentCount: 7,
        seed: random.nextSeed(),
        surface,
      });
    }),
  );
  return [bed, ...particles];
}
