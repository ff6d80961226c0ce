import type { Vector3 } from 'three';

import type { SpeciesId } from '../../../../src/domain/species';
import {
  type ArtworkJob,
  getLightQuality,
  getRenderSize,
  writeWebp,
} from '../job';
import { projectPositions } from '../renderer/camera';
import { renderScene } from '../renderer/renderScene';
import { compositeImages, renderGround } from '../studio/ground';
import { createMacroLighting } from '../studio/lighting';
import { createJasmineCloseUp } from './arabianJasmine';
import { createFernCloseUp } from './bostonFern';
import { createCalatheaCloseUp } from './calatheaOrbifolia';
import { CLOSE_UP_CAMERA, type CloseUp } from './closeUp';
import { createEcheveriaCloseUp } from './echeveria';
import { createPothosCloseUp } from './goldenPothos';
import { createMonsteraCloseUp } from './monstera';
import { createOrchidCloseUp } from './mothOrchid';
import { createPalmCloseUp } from './parlourPalm';
import { createSnakePlantCloseUp } from './snakePlant';
import { createSpiderPlantCloseUp } from './spiderPlant';

const SIZE = { width: 2304, height: 3072 };
const MAX_BYTES = 255_000;
const LIGHTS = {
  keyCount: 32,
  keyResolution: 2000,
  ambientCount: 64,
  ambientResolution: 700,
};

const CLOSE_UPS: Record<SpeciesId, () => CloseUp> = {
  monstera: createMonsteraCloseUp,
  'snake-plant': createSnakePlantCloseUp,
  'golden-pothos': createPothosCloseUp,
  'spider-plant': createSpiderPlantCloseUp,
  'moth-orchid': createOrchidCloseUp,
  'parlour-palm': createPalmCloseUp,
  echeveria: createEcheveriaCloseUp,
  'boston-fern': createFernCloseUp,
  'calathea-orbifolia': createCalatheaCloseUp,
  'arabian-jasmine': createJasmineCloseUp,
};

/** Formats the position of `feature` in the picture as an entry for src/content/leaves.ts. */
function formatHotspot(feature: Vector3): string {
  const [x = NaN, y = NaN] = projectPositions(
    Float32Array.from(feature.toArray()),
    CLOSE_UP_CAMERA,
    SIZE,
  );
  return `{ x: ${(x / SIZE.width).toFixed(3)}, y: ${(y / SIZE.height).toFixed(3)} }`;
}

export const CLOSE_UP_JOBS: ArtworkJob[] = Object.entries(CLOSE_UPS).map(
  ([id, createCloseUp]) => {
    const name = `leaves/${id}`;
    return {
      name,
      async render(options) {
        const size = getRenderSize(SIZE, options);
        const { meshes, features } = createCloseUp();
        const scene = {
          meshes,
          camera: CLOSE_UP_CAMERA,
          lighting: createMacroLighting(),
        };
        const leaf = await renderScene(
          scene,
          size,
          getLightQuality(LIGHTS, options),
        );
        await writeWebp(
          name,
          await compositeImages(await renderGround(size), leaf),
          MAX_BYTES,
          options,
        );
        console.log(
          `${name} hotspots: [${features.map(formatHotspot).join(', ')}]`,
        );
      },
    };
  },
);
