import { Vector3 } from 'three';

import type { Mesh } from './types';

const MAX_SLOPE = 2.5;

/**
 * Derives bump normals from the samples to the left and above, so that a surface
 * function runs once per sample. Samples must arrive in row-major order.
 */
export class BumpMapper {
  /** The most recent sample of each column. */
  private readonly columns: {
    mesh?: Mesh;
    row: number;
    height: number;
    position: Vector3;
  }[];
  private readonly stepX = new Vector3();
  private readonly stepY = new Vector3();
  private readonly crossX = new Vector3();
  private readonly crossY = new Vector3();

  constructor(width: number) {
    this.columns = Array.from({ length: width }, () => ({
      mesh: undefined,
      row: -1,
      height: 0,
      position: new Vector3(),
    }));
  }

  /** Tilts `normal` in place. `height` is in scene units. */
  perturbNormal(
    x: number,
    y: number,
    mesh: Mesh,
    position: Vector3,
    height: number,
    normal: Vector3,
  ): void {
    const above = this.columns[x]!;
    const left = this.columns[Math.max(0, x - 1)]!;
    if (
      left.mesh === mesh &&
      left.row === y &&
      above.mesh === mesh &&
      above.row === y - 1
    ) {
      this.stepX.subVectors(position, left.position);
      this.stepY.subVectors(position, above.position);
      this.crossX.crossVectors(this.stepY, normal);
      this.crossY.crossVectors(normal, this.stepX);
      const determinant = this.stepX.dot(this.crossX);
      if (determinant !== 0) {
        const gradient = this.crossX
          .multiplyScalar((height - left.height) / determinant)
          .addScaledVector(this.crossY, (height - above.height) / determinant);
        normal.sub(gradient.clampLength(0, MAX_SLOPE)).normalize();
      }
    }
    above.mesh = mesh;
    above.row = y;
    above.height = height;
    above.position.copy(position);
  }
}
