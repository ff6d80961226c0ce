import { Vector3 } from 'three';

import { COORDINATE_STRIDE, type Mesh } from '../renderer/types';

export interface GridVertex {
  position: Vector3;
  /** u, v, x, y and spacing; see `SurfacePoint`. */
  coordinates: [number, number, number, number, number];
}

export interface GridOptions extends Pick<Mesh, 'surface' | 'tint' | 'cutout'> {
  columnCount: number;
  rowCount: number;
  /** Whether the last column coincides with the first, as on a tube. */
  isClosed?: boolean;
  seed?: number;
  scale?: number;
  /** Both arguments run from 0 to 1. */
  getVertex(columnFraction: number, rowFraction: number): GridVertex;
}

function computeNormals(rows: GridVertex[][], isClosed: boolean): Float32Array {
  const lastRow = rows.length - 1;
  const lastColumn = rows[0]!.length - 1;
  const normals = new Float32Array(rows.length * rows[0]!.length * 3);
  const across = new Vector3();
  const along = new Vector3();
  for (let row = 0; row <= lastRow; row++) {
    for (let column = 0; column <= lastColumn; column++) {
      const wrappedPrevious = isClosed ? lastColumn - 1 : 0;
      const wrappedNext = isClosed ? 1 : lastColumn;
      const previous = column === 0 ? wrappedPrevious : column - 1;
      const next = column === lastColumn ? wrappedNext : column + 1;
      // The end rows can collapse to a point, so they use the adjacent row's direction.
      const innerRow = rows[Math.max(1, Math.min(lastRow - 1, row))]!;
      across.subVectors(innerRow[next]!.position, innerRow[previous]!.position);
      along.subVectors(
        rows[Math.min(lastRow, row + 1)]![column]!.position,
        rows[Math.max(0, row - 1)]![column]!.position,
      );
      across
        .cross(along)
        .normalize()
        .toArray(normals, (row * (lastColumn + 1) + column) * 3);
    }
  }
  return normals;
}

function createIndices(columnCount: number, rowCount: number): Uint32Array {
  const indices = new Uint32Array(columnCount * rowCount * 6);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const lower = row * (columnCount + 1) + column;
      const upper = lower + columnCount + 1;
      indices.set(
        [lower, lower + 1, upper + 1, lower, upper + 1, upper],
        (row * columnCount + column) * 6,
      );
    }
  }
  return indices;
}

/** Triangulates a parametric surface. Every shape in the artwork is such a grid. */
export function createGridMesh(options: GridOptions): Mesh {
  const { columnCount, rowCount, getVertex } = options;
  const rows = Array.from({ length: rowCount + 1 }, (_row, row) =>
    Array.from({ length: columnCount + 1 }, (_column, column) =>
      getVertex(column / columnCount, row / rowCount),
    ),
  );
  const vertices = rows.flat();
  const positions = new Float32Array(vertices.length * 3);
  const coordinates = new Float32Array(vertices.length * COORDINATE_STRIDE);
  vertices.forEach((vertex, index) => {
    vertex.position.toArray(positions, index * 3);
    coordinates.set(vertex.coordinates, index * COORDINATE_STRIDE);
  });
  return {
    positions,
    normals: computeNormals(rows, options.isClosed ?? false),
    coordinates,
    indices: createIndices(columnCount, rowCount),
    surface: options.surface,
    seed: options.seed ?? 0,
    scale: options.scale ?? 1,
    tint: options.tint,
    cutout: options.cutout,
  };
}
