import sharp from 'sharp';
import { Vector3 } from 'three';

import type { Rgb } from '../math/color';
import { hashIntegers } from '../math/random';
import { BumpMapper } from './bumpMapper';
import { getEyePosition } from './camera';
import { createLightSets, type LightQuality } from './lightSamples';
import { shadeSample, type ShadingInput } from './shading';
import type { Material, Mesh, Scene, Size, SurfacePoint } from './types';
import { VisibilityBuffer } from './visibility';

const SUPERSAMPLING = 2;
const MAX_RADIANCE = 4;
const TONE_STEPS_PER_UNIT = 4096;

/** Maps radiance to 8-bit sRGB, with a soft roll-off in the highlights. */
const TONE_CURVE = Uint8Array.from(
  { length: MAX_RADIANCE * TONE_STEPS_PER_UNIT + 1 },
  (_, index) => {
    const radiance = index / TONE_STEPS_PER_UNIT;
    const linear = radiance / (1 + radiance ** 4) ** 0.25;
    const encoded =
      linear < 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
    return Math.round(encoded * 255);
  },
);

function mapTone(radiance: number): number {
  return TONE_CURVE[
    Math.floor(
      Math.min(MAX_RADIANCE, Math.max(0, radiance)) * TONE_STEPS_PER_UNIT,
    )
  ]!;
}

function evaluateSurface(
  mesh: Mesh,
  point: SurfacePoint,
  material: Material,
): void {
  material.height = 0;
  material.roughness = 0.5;
  material.specular = 1;
  material.translucency = 0;
  mesh.surface(point, material);
  if (mesh.tint) {
    material.r *= mesh.tint.r;
    material.g *= mesh.tint.g;
    material.b *= mesh.tint.b;
  }
}

function shadeSamples(
  scene: Scene,
  size: Size,
  quality: LightQuality,
): Uint8Array {
  const meshes = scene.backdrop
    ? [...scene.meshes, scene.backdrop]
    : scene.meshes;
  const visibility = new VisibilityBuffer(meshes, scene.camera, size);
  const lightSets = createLightSets(scene, quality);
  const bumpMapper = new BumpMapper(size.width);
  const eye = getEyePosition(scene.camera);
  const position = new Vector3();
  const point: SurfacePoint = {
    u: 0,
    v: 0,
    x: 0,
    y: 0,
    spacing: 0,
    footprint: 0,
    position,
    isBackFace: false,
    seed: 0,
  };
  const material: Material = {
    r: 0,
    g: 0,
    b: 0,
    height: 0,
    roughness: 0,
    specular: 0,
    translucency: 0,
  };
  const input: ShadingInput = {
    position,
    normal: new Vector3(),
    bumpNormal: new Vector3(),
    view: new Vector3(),
    material,
    jitterX: 0,
    jitterY: 0,
  };
  const radiance: Rgb = { r: 0, g: 0, b: 0 };
  const pixels = new Uint8Array(size.width * size.height * 4);

  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      const mesh = visibility.readSample(x, y, point, input.normal);
      if (!mesh) {
        continue;
      }
      evaluateSurface(mesh, point, material);
      input.bumpNormal.copy(input.normal);
      bumpMapper.perturbNormal(
        x,
        y,
        mesh,
        position,
        material.height * mesh.scale,
        input.bumpNormal,
      );
      input.view.subVectors(eye, position).normalize();
      input.jitterX = hashIntegers(x, y) - 0.5;
      input.jitterY = hashIntegers(y, -x) - 0.5;
      shadeSample(
        input,
        scene.lighting,
        lightSets[(y % 2) * 2 + (x % 2)]!,
        radiance,
      );
      const offset = (y * size.width + x) * 4;
      pixels[offset] = mapTone(radiance.r);
      pixels[offset + 1] = mapTone(radiance.g);
      pixels[offset + 2] = mapTone(radiance.b);
      pixels[offset + 3] = 255;
    }
  }
  return pixels;
}

/** Renders `scene` to a PNG that is transparent where no mesh is visible. */
export function renderScene(
  scene: Scene,
  size: Size,
  quality: LightQuality,
): Promise<Buffer> {
  const sampleSize = {
    width: size.width * SUPERSAMPLING,
    height: size.height * SUPERSAMPLING,
  };
  return sharp(shadeSamples(scene, sampleSize, quality), {
    raw: { ...sampleSize, channels: 4 },
  })
    .resize(size.width, size.height)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
