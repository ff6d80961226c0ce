import { getElement, mapTriple, type Triple } from '../arrays';
import type { Material, Mesh, Vertex } from './mesh';
import {
  addScaled,
  cross,
  dot,
  normalize,
  subtract,
  type Vector,
} from './vector';

export interface Triangle {
  vertices: Triple<Vertex>;
  normals: Triple<Vector>;
  material: Material;
}

/** An orthographic view. `forward` points from the scene towards the viewer. */
export interface View {
  width: number;
  height: number;
  forward: Vector;
  /** Returns the pixel column, the pixel row and a depth that grows towards the viewer. */
  project(point: Vector): Vector;
}

export interface DepthBuffer {
  depths: Float32Array;
  /** -1 where no triangle covers the pixel. */
  triangleIndices: Int32Array;
}

export function createView(
  forward: Vector,
  target: Vector,
  width: number,
  height: number,
  pixelsPerUnit: number,
): View {
  const right = normalize(cross([0, 1, 0], forward));
  const up = cross(forward, right);
  return {
    width,
    height,
    forward,
    project(point) {
      const offset = subtract(point, target);
      return [
        width / 2 + dot(offset, right) * pixelsPerUnit,
        height / 2 - dot(offset, up) * pixelsPerUnit,
        dot(offset, forward),
      ];
    },
  };
}

/** Splits the grid into triangles with area-weighted vertex normals. */
export function triangulateMesh({
  vertices,
  columnCount,
  material,
}: Mesh): Triangle[] {
  const faces: Triple<number>[] = [];
  for (let index = 0; index < vertices.length - columnCount; index++) {
    if ((index + 1) % columnCount !== 0) {
      const above = index + columnCount;
      faces.push([index, index + 1, above], [index + 1, above + 1, above]);
    }
  }
  const normalSums = vertices.map((): Vector => [0, 0, 0]);
  for (const face of faces) {
    const [first, second, third] = mapTriple(
      face,
      index => getElement(vertices, index).position,
    );
    const faceNormal = cross(subtract(second, first), subtract(third, first));
    for (const index of face) {
      normalSums[index] = addScaled(getElement(normalSums, index), faceNormal);
    }
  }
  const normals = normalSums.map(normalize);
  return faces.map(face => ({
    vertices: mapTriple(face, index => getElement(vertices, index)),
    normals: mapTriple(face, index => getElement(normals, index)),
    material,
  }));
}

export function getBarycentricWeights(
  corners: Triple<Vector>,
  x: number,
  y: number,
): Vector {
  const origin = corners[0];
  const firstX = corners[1][0] - origin[0];
  const firstY = corners[1][1] - origin[1];
  const secondX = corners[2][0] - origin[0];
  const secondY = corners[2][1] - origin[1];
  const area = firstX * secondY - firstY * secondX;
  const firstWeight =
    ((x - origin[0]) * secondY - (y - origin[1]) * secondX) / area;
  const secondWeight =
    ((y - origin[1]) * firstX - (x - origin[0]) * firstY) / area;
  return [1 - firstWeight - secondWeight, firstWeight, secondWeight];
}

const EDGE_TOLERANCE = -1e-6;

export function rasterizeTriangles(
  triangles: readonly Triangle[],
  view: View,
): DepthBuffer {
  const depths = new Float32Array(view.width * view.height).fill(-Infinity);
  const triangleIndices = new Int32Array(depths.length).fill(-1);
  triangles.forEach((triangle, triangleIndex) => {
    const corners = mapTriple(triangle.vertices, vertex =>
      view.project(vertex.position),
    );
    const [a, b, c] = corners;
    const cornerDepths: Vector = [a[2], b[2], c[2]];
    const left = Math.max(0, Math.ceil(Math.min(a[0], b[0], c[0])));
    const right = Math.min(view.width - 1, Math.max(a[0], b[0], c[0]));
    const top = Math.max(0, Math.ceil(Math.min(a[1], b[1], c[1])));
    const bottom = Math.min(view.height - 1, Math.max(a[1], b[1], c[1]));
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const weights = getBarycentricWeights(corners, x, y);
        const depth = dot(weights, cornerDepths);
        const index = y * view.width + x;
        if (
          Math.min(weights[0], weights[1], weights[2]) >= EDGE_TOLERANCE &&
          depth > getElement(depths, index)
        ) {
          depths[index] = depth;
          triangleIndices[index] = triangleIndex;
        }
      }
    }
  });
  return { depths, triangleIndices };
}
