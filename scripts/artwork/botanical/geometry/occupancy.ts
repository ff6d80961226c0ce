import { Vector3 } from 'three';

import { COORDINATE_STRIDE, type Mesh } from '../renderer/types';

const GRID_SIZE = 1024;
const MAX_ATTEMPT_COUNT = 40;

/** A voxel grid that keeps leaves from passing through each other and through the pot. */
export class Occupancy {
  private readonly occupiedKeys = new Set<number>();

  /** `isExempt` marks a region, such as the crown, where parts may touch. */
  constructor(
    private readonly voxelSize: number,
    private readonly isExempt: (position: Vector3) => boolean = () => false,
  ) {}

  add(meshes: Mesh[]): void {
    for (const key of this.getVoxelKeys(meshes)) {
      this.occupiedKeys.add(key);
    }
  }

  /**
   * Calls `createCandidate` until its meshes touch nothing, then reserves and returns
   * them. Returns no meshes when every attempt collides. `progress` rises from 0 to 1
   * over the attempts, so that callers can widen their search.
   */
  place(createCandidate: (progress: number) => Mesh[]): Mesh[] {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const meshes = createCandidate(attempt / MAX_ATTEMPT_COUNT);
      if (!this.collides(meshes)) {
        this.add(meshes);
        return meshes;
      }
    }
    return [];
  }

  private collides(meshes: Mesh[]): boolean {
    for (const key of this.getVoxelKeys(meshes)) {
      if (this.occupiedKeys.has(key)) {
        return true;
      }
    }
    return false;
  }

  private getIndex(coordinate: number): number {
    return Math.floor(coordinate / this.voxelSize) + GRID_SIZE / 2;
  }

  private getKey({ x, y, z }: Vector3): number {
    return (
      (this.getIndex(x) * GRID_SIZE + this.getIndex(y)) * GRID_SIZE +
      this.getIndex(z)
    );
  }

  private *getVoxelKeys(meshes: Mesh[]): Generator<number> {
    const a = new Vector3();
    const b = new Vector3();
    const c = new Vector3();
    const point = new Vector3();
    for (const { positions, indices, coordinates, cutout, seed } of meshes) {
      for (let index = 0; index < indices.length; index += 3) {
        const offset = indices[index]! * COORDINATE_STRIDE;
        if (
          cutout &&
          cutout(coordinates[offset]!, coordinates[offset + 1]!, seed) < 0
        ) {
          continue;
        }
        a.fromArray(positions, indices[index]! * 3);
        b.fromArray(positions, indices[index + 1]! * 3).sub(a);
        c.fromArray(positions, indices[index + 2]! * 3).sub(a);
        const stepCount = Math.max(
          1,
          Math.ceil(Math.max(b.length(), c.length()) / this.voxelSize),
        );
        for (let stepB = 0; stepB < stepCount; stepB++) {
          for (let stepC = 0; stepB + stepC < stepCount; stepC++) {
            point
              .copy(a)
              .addScaledVector(b, stepB / stepCount)
              .addScaledVector(c, stepC / stepCount);
            if (!this.isExempt(point)) {
              yield this.getKey(point);
            }
          }
        }
      }
    }
  }
}
