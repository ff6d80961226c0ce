import type { ImageRequireSource } from 'react-native';

import arabianJasmine from '../../assets/images/leaves/arabian-jasmine.webp';
import bostonFern from '../../assets/images/leaves/boston-fern.webp';
import calatheaOrbifolia from '../../assets/images/leaves/calathea-orbifolia.webp';
import echeveria from '../../assets/images/leaves/echeveria.webp';
import goldenPothos from '../../assets/images/leaves/golden-pothos.webp';
import monstera from '../../assets/images/leaves/monstera.webp';
import mothOrchid from '../../assets/images/leaves/moth-orchid.webp';
import parlourPalm from '../../assets/images/leaves/parlour-palm.webp';
import snakePlant from '../../assets/images/leaves/snake-plant.webp';
import spiderPlant from '../../assets/images/leaves/spider-plant.webp';
import type { SpeciesId } from '../domain/species';

export interface LeafPicture {
  image: ImageRequireSource;
  widthPx: number;
  heightPx: number;
  /** One per leaf feature, in feature order, as fractions of the width and height from the top left. */
  hotspots: readonly { x: number; y: number }[];
}

const IMAGE_SIZE = { widthPx: 2304, heightPx: 3072 };

/** `npm run artwork -- leaves` prints the hotspots of each image that it renders. */
export const LEAVES: Record<SpeciesId, LeafPicture> = {
  monstera: {
    image: monstera,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.184, y: 0.53 },
      { x: 0.593, y: 0.532 },
      { x: 0.65, y: 0.778 },
      { x: 0.491, y: 0.268 },
    ],
  },
  'snake-plant': {
    image: snakePlant,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.508, y: 0.396 },
      { x: 0.61, y: 0.593 },
      { x: 0.473, y: 0.805 },
      { x: 0.532, y: 0.132 },
    ],
  },
  'golden-pothos': {
    image: goldenPothos,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.262, y: 0.587 },
      { x: 0.572, y: 0.526 },
      { x: 0.693, y: 0.267 },
      { x: 0.566, y: 0.873 },
    ],
  },
  'spider-plant': {
    image: spiderPlant,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.543, y: 0.399 },
      { x: 0.777, y: 0.178 },
      { x: 0.418, y: 0.633 },
      { x: 0.383, y: 0.904 },
    ],
  },
  'moth-orchid': {
    image: mothOrchid,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.455, y: 0.237 },
      { x: 0.634, y: 0.435 },
      { x: 0.463, y: 0.621 },
      { x: 0.434, y: 0.859 },
    ],
  },
  'parlour-palm': {
    image: parlourPalm,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.758, y: 0.343 },
      { x: 0.299, y: 0.587 },
      { x: 0.436, y: 0.288 },
      { x: 0.681, y: 0.851 },
    ],
  },
  echeveria: {
    image: echeveria,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.658, y: 0.287 },
      { x: 0.185, y: 0.554 },
      { x: 0.201, y: 0.333 },
      { x: 0.659, y: 0.593 },
    ],
  },
  'boston-fern': {
    image: bostonFern,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.208, y: 0.571 },
      { x: 0.712, y: 0.548 },
      { x: 0.779, y: 0.124 },
      { x: 0.647, y: 0.814 },
    ],
  },
  'calathea-orbifolia': {
    image: calatheaOrbifolia,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.295, y: 0.384 },
      { x: 0.816, y: 0.224 },
      { x: 0.694, y: 0.707 },
      { x: 0.466, y: 0.839 },
    ],
  },
  'arabian-jasmine': {
    image: arabianJasmine,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.371, y: 0.466 },
      { x: 0.56, y: 0.221 },
      { x: 0.363, y: 0.799 },
      { x: 0.751, y: 0.607 },
    ],
  },
};
