import { COORDINATE_STRIDE, type Mesh, type Size } from './types';

export interface RasterTarget extends Size {
  /** Smaller values are nearer. */
  depths: Float32Array;
  /** Receives the id of the nearest triangle of each pixel. */
  triangleIds?: Int32Array;
}

export function createDepthBuffer({ width, height }: Size): Float32Array {
  return new Float32Array(width * height).fill(Infinity);
}

function isCutOut(
  mesh: Mesh,
  firstIndex: number,
  weightB: number,
  weightC: number,
): boolean {
  if (!mesh.cutout) {
    return false;
  }
  const { coordinates, indices } = mesh;
  const a = indices[firstIndex]! * COORDINATE_STRIDE;
  const b = indices[firstIndex + 1]! * COORDINATE_STRIDE;
  const c = indices[firstIndex + 2]! * COORDINATE_STRIDE;
  const weightA = 1 - weightB - weightC;
  const u =
    coordinates[a]! * weightA +
    coordinates[b]! * weightB +
    coordinates[c]! * weightC;
  const v =
    coordinates[a + 1]! * weightA +
    coordinates[b + 1]! * weightB +
    coordinates[c + 1]! * weightC;
  return mesh.cutout(u, v, mesh.seed) < 0;
}

/** Closes the gaps that rounding leaves between adjacent triangles. */
const EDGE_TOLERANCE = -1e-6;

/**
 * Draws `mesh` with a depth test. `projected` holds pixel x, pixel y and depth
 * per vertex, with pixel centres at integers. Triangles with a NaN vertex are skipped.
 */
export function rasterizeMesh(
  mesh: Mesh,
  projected: Float32Array,
  target: RasterTarget,
  firstTriangleId = 0,
): void {
  const { indices } = mesh;
  const { width, height, depths, triangleIds } = target;
  for (let index = 0; index < indices.length; index += 3) {
    const a = indices[index]! * 3;
    const b = indices[index + 1]! * 3;
    const c = indices[index + 2]! * 3;
    const ax = projected[a]!;
    const ay = projected[a + 1]!;
    const bx = projected[b]!;
    const by = projected[b + 1]!;
    const cx = projected[c]!;
    const cy = projected[c + 1]!;
    const top = Math.max(0, Math.ceil(Math.min(ay, by, cy)));
    const bottom = Math.min(height - 1, Math.floor(Math.max(ay, by, cy)));
    const left = Math.max(0, Math.ceil(Math.min(ax, bx, cx)));
    const right = Math.min(width - 1, Math.floor(Math.max(ax, bx, cx)));
    const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
    if (!(top <= bottom && left <= right && area !== 0)) {
      continue;
    }
    const stepB = (cy - ay) / area;
    const stepC = (ay - by) / area;
    const depthA = projected[a + 2]!;
    const deltaB = projected[b + 2]! - depthA;
    const deltaC = projected[c + 2]! - depthA;
    for (let y = top; y <= bottom; y++) {
      let weightB = (left - ax) * stepB - ((y - ay) * (cx - ax)) / area;
      let weightC = (left - ax) * stepC + ((y - ay) * (bx - ax)) / area;
      let hasEntered = false;
      for (let x = left; x <= right; x++, weightB += stepB, weightC += stepC) {
        if (
          weightB < EDGE_TOLERANCE ||
          weightC < EDGE_TOLERANCE ||
          1 - weightB - weightC < EDGE_TOLERANCE
        ) {
          if (hasEntered) {
            break;
          }
          continue;
        }
        hasEntered = true;
        const pixel = y * width + x;
        const depth = depthA + deltaB * weightB + deltaC * weightC;
        if (
          depth < depths[pixel]! &&
          !isCutOut(mesh, index, weightB, weightC)
        ) {
          depths[pixel] = depth;
          if (triangleIds) {
            triangleIds[pixel] = firstTriangleId + index / 3;
          }
        }
      }
    }
  }
}
