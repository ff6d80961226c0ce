import type { Vector3 } from 'three';

import { projectPositions } from './camera';
import { createDepthBuffer, rasterizeMesh } from './rasterizer';
import {
  type Camera,
  COORDINATE_STRIDE,
  type Mesh,
  type Size,
  type SurfacePoint,
} from './types';

interface ProjectedMesh {
  mesh: Mesh;
  projected: Float32Array;
  firstTriangleId: number;
}

/** Records the nearest triangle of every sample, so that each sample is shaded once. */
export class VisibilityBuffer {
  private readonly triangleIds: Int32Array;
  private readonly meshByTriangleId: ProjectedMesh[] = [];
  private readonly footprintPerDistance: number;

  constructor(
    meshes: Mesh[],
    camera: Camera,
    private readonly size: Size,
  ) {
    this.triangleIds = new Int32Array(size.width * size.height).fill(-1);
    this.footprintPerDistance =
      camera.viewHeight / camera.distance / size.height;
    const target = {
      ...size,
      depths: createDepthBuffer(size),
      triangleIds: this.triangleIds,
    };
    for (const mesh of meshes) {
      const projected = projectPositions(mesh.positions, camera, size);
      const entry = {
        mesh,
        projected,
        firstTriangleId: this.meshByTriangleId.length,
      };
      rasterizeMesh(mesh, projected, target, entry.firstTriangleId);
      for (let index = 0; index < mesh.indices.length; index += 3) {
        this.meshByTriangleId.push(entry);
      }
    }
  }

  /** Fills `point` and the camera-facing `normal`, and returns the mesh at the sample, if any. */
  readSample(
    x: number,
    y: number,
    point: SurfacePoint,
    normal: Vector3,
  ): Mesh | undefined {
    const triangleId = this.triangleIds[y * this.size.width + x]!;
    if (triangleId < 0) {
      return undefined;
    }
    const { mesh, projected, firstTriangleId } =
      this.meshByTriangleId[triangleId]!;
    const firstIndex = (triangleId - firstTriangleId) * 3;
    const a = mesh.indices[firstIndex]!;
    const b = mesh.indices[firstIndex + 1]!;
    const c = mesh.indices[firstIndex + 2]!;
    const ax = projected[a * 3]! - x;
    const ay = projected[a * 3 + 1]! - y;
    const bx = projected[b * 3]! - x;
    const by = projected[b * 3 + 1]! - y;
    const cx = projected[c * 3]! - x;
    const cy = projected[c * 3 + 1]! - y;
    const areaA = bx * cy - cx * by;
    const areaB = cx * ay - ax * cy;
    const areaC = ax * by - bx * ay;

    // Weighting by inverse distance makes the interpolation perspective-correct.
    const total =
      areaA * projected[a * 3 + 2]! +
      areaB * projected[b * 3 + 2]! +
      areaC * projected[c * 3 + 2]!;
    const weightA = (areaA * projected[a * 3 + 2]!) / total;
    const weightB = (areaB * projected[b * 3 + 2]!) / total;
    const weightC = 1 - weightA - weightB;
    const corners = { a, b, c, weightA, weightB, weightC };

    const { positions, normals, coordinates } = mesh;
    point.position.set(
      interpolate(positions, 3, 0, corners),
      interpolate(positions, 3, 1, corners),
      interpolate(positions, 3, 2, corners),
    );
    point.u = interpolate(coordinates, COORDINATE_STRIDE, 0, corners);
    point.v = interpolate(coordinates, COORDINATE_STRIDE, 1, corners);
    point.x = interpolate(coordinates, COORDINATE_STRIDE, 2, corners);
    point.y = interpolate(coordinates, COORDINATE_STRIDE, 3, corners);
    point.spacing = interpolate(coordinates, COORDINATE_STRIDE, 4, corners);
    point.footprint =
      -this.footprintPerDistance / projected[a * 3 + 2]! / mesh.scale;
    point.isBackFace = areaA + areaB + areaC > 0;
    point.seed = mesh.seed;
    normal
      .set(
        interpolate(normals, 3, 0, corners),
        interpolate(normals, 3, 1, corners),
        interpolate(normals, 3, 2, corners),
      )
      .multiplyScalar(point.isBackFace ? -1 : 1)
      .normalize();
    return mesh;
  }
}

interface WeightedCorners {
  a: number;
  b: number;
  c: number;
  weightA: number;
  weightB: number;
  weightC: number;
}

function interpolate(
  values: Float32Array,
  stride: number,
  offset: number,
  corners: WeightedCorners,
): number {
  return (
    values[corners.a * stride + offset]! * corners.weightA +
    values[corners.b * stride + offset]! * corners.weightB +
    values[corners.c * stride + offset]! * corners.weightC
  );
}
