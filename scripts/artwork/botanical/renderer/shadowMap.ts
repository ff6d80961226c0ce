import { type Sphere, Vector3 } from 'three';

import { getBasis } from '../math/vector';
import { createDepthBuffer, rasterizeMesh } from './rasterizer';
import type { Mesh } from './types';

/** Distance in texels by which a lookup leaves the surface, against self-shadowing. */
const NORMAL_BIAS = 1.6;
const DEPTH_BIAS = 0.8;

/** An orthographic depth map of the scene as seen from one directional light. */
export class ShadowMap {
  private readonly right: Vector3;
  private readonly up: Vector3;
  private readonly origin: Vector3;
  private readonly texelSize: number;
  private readonly depths: Float32Array;

  constructor(
    readonly direction: Vector3,
    meshes: Mesh[],
    bounds: Sphere,
    private readonly resolution: number,
  ) {
    [this.right, this.up] = getBasis(direction);
    this.texelSize = (bounds.radius * 2) / resolution;
    this.origin = bounds.center
      .clone()
      .addScaledVector(this.right, -bounds.radius)
      .addScaledVector(this.up, -bounds.radius);
    const size = { width: resolution, height: resolution };
    this.depths = createDepthBuffer(size);
    this.drawMeshes(meshes);
  }

  private drawMeshes(meshes: Mesh[]): void {
    const { resolution, depths, texelSize } = this;
    const target = { width: resolution, height: resolution, depths };
    const maxLength = meshes.reduce(
      (max, mesh) => Math.max(max, mesh.positions.length),
      0,
    );
    const projected = new Float32Array(maxLength);
    const offset = new Vector3();
    for (const mesh of meshes) {
      for (let index = 0; index < mesh.positions.length; index += 3) {
        offset.fromArray(mesh.positions, index).sub(this.origin);
        projected[index] = offset.dot(this.right) / texelSize;
        projected[index + 1] = offset.dot(this.up) / texelSize;
        projected[index + 2] = -offset.dot(this.direction);
      }
      rasterizeMesh(mesh, projected, target);
    }
  }

  /** `jitterX` and `jitterY` move the lookup in texels, which hides the texel grid. */
  isLit(
    position: Vector3,
    normal: Vector3,
    jitterX: number,
    jitterY: number,
  ): boolean {
    const { direction, right, up, origin, texelSize, resolution } = this;
    const bias =
      (normal.dot(direction) < 0 ? -NORMAL_BIAS : NORMAL_BIAS) * texelSize;
    const x = position.x + normal.x * bias - origin.x;
    const y = position.y + normal.y * bias - origin.y;
    const z = position.z + normal.z * bias - origin.z;
    const column = Math.floor(
      (x * right.x + y * right.y + z * right.z) / texelSize + jitterX + 0.5,
    );
    const row = Math.floor(
      (x * up.x + y * up.y + z * up.z) / texelSize + jitterY + 0.5,
    );
    if (column < 0 || row < 0 || column >= resolution || row >= resolution) {
      return true;
    }
    const depth = -(x * direction.x + y * direction.y + z * direction.z);
    return (
      depth - DEPTH_BIAS * texelSize < this.depths[row * resolution + column]!
    );
  }
}
