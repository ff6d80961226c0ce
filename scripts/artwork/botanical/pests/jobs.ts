import sharp from 'sharp';

import { createBlade } from '../geometry/blade';
import {
  type ArtworkJob,
  getLightQuality,
  getRenderSize,
  writeWebp,
} from '../job';
import { GREEN_POTHOS_LEAF } from '../leaves/goldenPothos';
import { Random } from '../math/random';
import { getHeading, vec3 } from '../math/vector';
import { renderScene } from '../renderer/renderScene';
import type { Scene, Size } from '../renderer/types';
import { compositeImages, renderGround } from '../studio/ground';
import { createMacroScene } from './host';
import {
  createGreyMouldScene,
  createLeafSpotScene,
  createMildewScene,
  createScorchScene,
} from './leafDiseases';
import {
  createScaleInsectScene,
  createSpiderMiteScene,
  createThripsScene,
  createWhiteflyScene,
} from './leafInsects';
import {
  createFungusGnatScene,
  createRootRotScene,
  createSaltScene,
} from './soilProblems';
import { createAphidScene, createMealybugScene } from './stemInsects';

const SIZE = { width: 720, height: 540 };
const MAX_BYTES = 46_000;
const LIGHTS = {
  keyCount: 32,
  keyResolution: 1200,
  ambientCount: 96,
  ambientResolution: 500,
};
const FOLIAGE_LIGHTS = {
  keyCount: 4,
  keyResolution: 256,
  ambientCount: 16,
  ambientResolution: 128,
};
const FOLIAGE_LEAF_COUNT = 14;
const FOLIAGE_BLUR_FRACTION = 0.022;

const PEST_SCENES: Record<string, () => Scene> = {
  'spider-mites': createSpiderMiteScene,
  mealybugs: createMealybugScene,
  'scale-insects': createScaleInsectScene,
  aphids: createAphidScene,
  whitefly: createWhiteflyScene,
  thrips: createThripsScene,
  'fungus-gnats': createFungusGnatScene,
  'root-rot': createRootRotScene,
  'powdery-mildew': createMildewScene,
  'grey-mould': createGreyMouldScene,
  'leaf-spot': createLeafSpotScene,
  'salt-build-up': createSaltScene,
  scorch: createScorchScene,
};

/** Dim, out-of-focus leaves for the background of a macro scene. */
async function renderFoliage(size: Size, seed: number): Promise<Buffer> {
  const random = new Random(seed);
  const leaves = Array.from({ length: FOLIAGE_LEAF_COUNT }, (_, index) =>
    createBlade(GREEN_POTHOS_LEAF, {
      origin: vec3(random.jitter(1.2), random.jitter(0.9), -0.1 * index),
      direction: getHeading(random.jitter(180)),
      facing: vec3(0, 0, 1).add(random.jitterVector(0.4)),
      length: random.between(0.6, 0.9),
      tint: { r: 0.3, g: 0.36, b: 0.5 },
    }),
  );
  const foliage = await renderScene(
    createMacroScene(leaves.flatMap(leaf => leaf.meshes)),
    size,
    FOLIAGE_LIGHTS,
  );
  const image = await compositeImages(await renderGround(size), foliage);
  return sharp(image)
    .blur(size.width * FOLIAGE_BLUR_FRACTION)
    .toBuffer();
}

export const PEST_JOBS: ArtworkJob[] = Object.entries(PEST_SCENES).map(
  ([id, createScene], index) => {
    const name = `pests/${id}`;
    return {
      name,
      async render(options) {
        const size = getRenderSize(SIZE, options);
        const scene = createScene();
        const subject = await renderScene(
          scene,
          size,
          getLightQuality(LIGHTS, options),
        );
        const image = scene.backdrop
          ? subject
          : await compositeImages(await renderFoliage(size, index), subject);
        await writeWebp(name, image, MAX_BYTES, options);
      },
    };
  },
);
