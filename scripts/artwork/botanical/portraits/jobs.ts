import type { PlantSpeciesId } from '../../../../src/domain/species';
import {
  type ArtworkJob,
  getLightQuality,
  getRenderSize,
  writeWebp,
} from '../job';
import { renderScene } from '../renderer/renderScene';
import { JASMINE_PORTRAIT } from './arabianJasmine';
import { FERN_PORTRAIT } from './bostonFern';
import { CALATHEA_PORTRAIT } from './calatheaOrbifolia';
import { ECHEVERIA_PORTRAIT } from './echeveria';
import { POTHOS_PORTRAIT } from './goldenPothos';
import { MONSTERA_PORTRAIT } from './monstera';
import { ORCHID_PORTRAIT } from './mothOrchid';
import { PALM_PORTRAIT } from './parlourPalm';
import { createPortraitScene, type Portrait } from './portraitScene';
import { SNAKE_PLANT_PORTRAIT } from './snakePlant';
import { SPIDER_PLANT_PORTRAIT } from './spiderPlant';
import { YOUNG_PLANT_PORTRAIT } from './youngPlant';

const SIZE = { width: 1000, height: 1000 };
const MAX_BYTES = 90_000;
const LIGHTS = {
  keyCount: 48,
  keyResolution: 1400,
  ambientCount: 192,
  ambientResolution: 512,
};

const PORTRAITS: Record<PlantSpeciesId, Portrait> = {
  other: YOUNG_PLANT_PORTRAIT,
  monstera: MONSTERA_PORTRAIT,
  'snake-plant': SNAKE_PLANT_PORTRAIT,
  'golden-pothos': POTHOS_PORTRAIT,
  'spider-plant': SPIDER_PLANT_PORTRAIT,
  'moth-orchid': ORCHID_PORTRAIT,
  'parlour-palm': PALM_PORTRAIT,
  echeveria: ECHEVERIA_PORTRAIT,
  'boston-fern': FERN_PORTRAIT,
  'calathea-orbifolia': CALATHEA_PORTRAIT,
  'arabian-jasmine': JASMINE_PORTRAIT,
};

export const PORTRAIT_JOBS: ArtworkJob[] = Object.entries(PORTRAITS).map(
  ([id, portrait]) => {
    const name = `species/${id}`;
    return {
      name,
      async render(options) {
        const size = getRenderSize(SIZE, options);
        const image = await renderScene(
          createPortraitScene(portrait, size),
          size,
          getLightQuality(LIGHTS, options),
        );
        await writeWebp(name, image, MAX_BYTES, options);
      },
    };
  },
);
