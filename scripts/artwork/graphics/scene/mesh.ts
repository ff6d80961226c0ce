import { mapTriple, TRIPLE_INDICES } from '../arrays';
import { mapRatios, type Rgb, toRadians } from '../math';
import { addScaled, type Vector } from './vector';

/** `u` and `v` run from 0 to 1; `point` is in the mesh's own coordinates. */
export type Texture<T> = (u: number, v: number, point: Vector) => T;

export interface Material {
  getColor: Texture<Rgb>;
  /** Strength of the specular highlight, 0 to 1. */
  gloss?: number;
  /** Fraction of back light that passes through. */
  translucency?: number;
  /** Fraction of the colour that is independent of lighting. */
  emission?: number;
  /** Makes the mesh transparent. Transparent meshes cast no shadow. */
  getOpacity?: Texture<number>;
}

export interface Vertex {
  u: number;
  v: number;
  localPosition: Vector;
  position: Vector;
}

/** A row-major grid of vertices. */
export interface Mesh {
  columnCount: number;
  vertices: Vertex[];
  material: Material;
}

export type Model = Mesh[];

export function createSurface(
  columnCount: number,
  rowCount: number,
  material: Material,
  getPosition: (u: number, v: number) => Vector,
): Model {
  const vertices = mapRatios(rowCount, v =>
    mapRatios(columnCount, u => {
      const position = getPosition(u, v);
      return { u, v, position, localPosition: position };
    }),
  ).flat();
  return [{ columnCount, vertices, material }];
}

/** Applied in the order scale, pitch, roll, yaw, position. Angles are degrees. */
export interface Pose {
  scale?: number | Vector;
  /** Positive tips the top towards the viewer. */
  pitch?: number;
  /** Positive tips the top to the right. */
  roll?: number;
  /** Positive turns the front to the right. */
  yaw?: number;
  position?: Vector;
}

function rotatePair(
  first: number,
  second: number,
  degrees: number,
): [number, number] {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [first * cosine + second * sine, second * cosine - first * sine];
}

export function transformPoint(
  point: Vector,
  { scale = 1, pitch = 0, roll = 0, yaw = 0, position = [0, 0, 0] }: Pose,
): Vector {
  let [x, y, z] = mapTriple(
    TRIPLE_INDICES,
    axis => point[axis] * (typeof scale === 'number' ? scale : scale[axis]),
  );
  [z, y] = rotatePair(z, y, pitch);
  [x, y] = rotatePair(x, y, roll);
  [x, z] = rotatePair(x, z, yaw);
  return addScaled(position, [x, y, z]);
}

export function transformModels(pose: Pose, ...models: Model[]): Model {
  return models.flat().map(mesh => ({
    ...mesh,
    vertices: mesh.vertices.map(vertex => ({
      ...vertex,
      position: transformPoint(vertex.position, pose),
    })),
  }));
}
