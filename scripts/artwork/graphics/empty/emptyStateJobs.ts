import { createPlinth } from '../scene/props';
import { renderScene } from '../scene/renderScene';
import { writeImage } from '../writeImage';
import { createAiringScene } from './airing';
import { createArchiveScene } from './archive';
import { createCalendarScene } from './calendar';
import { createDiaryScene } from './diary';
import { createDoneScene } from './done';
import { createErrorScene } from './error';
import { createGardenScene } from './garden';
import { createLightScene } from './light';
import { createLocationScene } from './location';
import { createPetsScene } from './pets';
import { createSearchScene } from './search';
import { createTimeScene } from './time';
import { createWeatherScene } from './weather';

const SCENE_FACTORIES = {
  garden: createGardenScene,
  search: createSearchScene,
  done: createDoneScene,
  calendar: createCalendarScene,
  weather: createWeatherScene,
  location: createLocationScene,
  airing: createAiringScene,
  diary: createDiaryScene,
  archive: createArchiveScene,
  error: createErrorScene,
  light: createLightScene,
  time: createTimeScene,
  pets: createPetsScene,
};

export const EMPTY_STATE_JOBS = Object.entries(SCENE_FACTORIES).map(
  ([sceneName, createScene]) => ({
    name: `empty/${sceneName}`,
    async render() {
      const scene = createScene();
      const image = renderScene({
        ...scene,
        models: [createPlinth(), ...scene.models],
      });
      await writeImage(`empty/${sceneName}`, image, {
        quality: 74,
        alphaQuality: 60,
      });
    },
  }),
);
