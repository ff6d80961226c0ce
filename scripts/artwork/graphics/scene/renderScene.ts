import { getElement, mapTriple, type Triple } from '../arrays';
import { clamp, type Rgb } from '../math';
import { type RawImage, SUPERSAMPLING } from '../writeImage';
import {
  computeIrradiance,
  type Fragment,
  getHighlight,
  shadeFragment,
} from './lighting';
import type { Model } from './mesh';
import {
  createView,
  type DepthBuffer,
  getBarycentricWeights,
  rasterizeTriangles,
  type Triangle,
  triangulateMesh,
} from './rasterizer';
import {
  addScaled,
  cross,
  dot,
  normalize,
  subtract,
  type Vector,
} from './vector';

export interface Scene {
  models: Model[];
  /** Points towards the key light; the default is the upper left, as in the portraits. */
  keyDirection?: Vector;
}

/** Frames x from -2.1 to 2.1 and y up to about 2.5, from 17 degrees above. */
const CAMERA = createView(
  normalize([0, 0.3, 1]),
  [0, 0.99, 0],
  600 * SUPERSAMPLING,
  450 * SUPERSAMPLING,
  140 * SUPERSAMPLING,
);

function interpolateVectors(
  [first, second, third]: Triple<Vector>,
  weights: Vector,
): Vector {
  return addScaled(
    addScaled(addScaled([0, 0, 0], first, weights[0]), second, weights[1]),
    third,
    weights[2],
  );
}

function createFragment(
  { vertices, normals, material }: Triangle,
  pixelIndex: number,
): Fragment {
  const positions = mapTriple(vertices, vertex => vertex.position);
  const weights = getBarycentricWeights(
    mapTriple(positions, CAMERA.project),
    pixelIndex % CAMERA.width,
    Math.floor(pixelIndex / CAMERA.width),
  );
  const [u, v] = interpolateVectors(
    mapTriple(vertices, (vertex): Vector => [vertex.u, vertex.v, 0]),
    weights,
  );
  const localPosition = interpolateVectors(
    mapTriple(vertices, vertex => vertex.localPosition),
    weights,
  );
  const faceNormal = cross(
    subtract(positions[1], positions[0]),
    subtract(positions[2], positions[0]),
  );
  const facing = Math.sign(dot(faceNormal, CAMERA.forward));
  return {
    pixelIndex,
    material,
    position: interpolateVectors(positions, weights),
    normal: addScaled(
      [0, 0, 0],
      normalize(interpolateVectors(normals, weights)),
      facing,
    ),
    color: material.getColor(u, v, localPosition),
    opacity: material.getOpacity?.(u, v, localPosition) ?? 1,
  };
}

function collectFragments(
  triangles: Triangle[],
  buffer: DepthBuffer,
): Fragment[] {
  const fragments: Fragment[] = [];
  buffer.triangleIndices.forEach((triangleIndex, pixelIndex) => {
    if (triangleIndex >= 0) {
      fragments.push(
        createFragment(getElement(triangles, triangleIndex), pixelIndex),
      );
    }
  });
  return fragments;
}

/** Source-over compositing with straight alpha. */
function compositePixel(
  pixels: Uint8ClampedArray,
  pixelIndex: number,
  color: Rgb,
  alpha: number,
): void {
  const offset = pixelIndex * 4;
  const backdropAlpha = (getElement(pixels, offset + 3) / 255) * (1 - alpha);
  const resultAlpha = alpha + backdropAlpha;
  color.forEach((value, channel) => {
    pixels[offset + channel] =
      (value * 255 * alpha +
        getElement(pixels, offset + channel) * backdropAlpha) /
      resultAlpha;
  });
  pixels[offset + 3] = resultAlpha * 255;
}

/** Renders the opaque meshes, then the nearest transparent layer over them. */
export function renderScene(scene: Scene): RawImage {
  const keyDirection = normalize(scene.keyDirection ?? [-0.6, 0.72, 0.58]);
  const halfVector = normalize(addScaled(keyDirection, CAMERA.forward));
  const triangles = scene.models.flat().flatMap(triangulateMesh);
  const pixels = new Uint8ClampedArray(CAMERA.width * CAMERA.height * 4);

  const opaqueTriangles = triangles.filter(
    ({ material }) => !material.getOpacity,
  );
  const opaqueBuffer = rasterizeTriangles(opaqueTriangles, CAMERA);
  const fragments = collectFragments(opaqueTriangles, opaqueBuffer);
  const { key, sky } = computeIrradiance(
    fragments,
    opaqueTriangles,
    keyDirection,
  );
  fragments.forEach((fragment, index) => {
    const color = shadeFragment(
      fragment,
      getElement(key, index),
      getElement(sky, index),
      getHighlight(fragment, halfVector),
    );
    compositePixel(pixels, fragment.pixelIndex, color, 1);
  });

  const transparentTriangles = triangles.filter(
    ({ material }) => material.getOpacity,
  );
  const transparentBuffer = rasterizeTriangles(transparentTriangles, CAMERA);
  for (const fragment of collectFragments(
    transparentTriangles,
    transparentBuffer,
  )) {
    const { pixelIndex, normal, material, opacity } = fragment;
    if (
      getElement(transparentBuffer.depths, pixelIndex) >
      getElement(opaqueBuffer.depths, pixelIndex)
    ) {
      const highlight = getHighlight(fragment, halfVector);
      const fresnel =
        (material.gloss ?? 0) *
        (1 - Math.abs(dot(normal, CAMERA.forward))) ** 2;
      compositePixel(
        pixels,
        pixelIndex,
        shadeFragment(fragment, 0.5, 0.3, highlight),
        clamp(opacity + fresnel * 0.8 + highlight * 1.2),
      );
    }
  }
  return { pixels, width: CAMERA.width, height: CAMERA.height, channels: 4 };
}
