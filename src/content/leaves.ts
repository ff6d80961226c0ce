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
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'snake-plant': {
    image: snakePlant,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'golden-pothos': {
    image: goldenPothos,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'spider-plant': {
    image: spiderPlant,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'moth-orchid': {
    image: mothOrchid,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'parlour-palm': {
    image: parlourPalm,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  echeveria: {
    image: echeveria,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'boston-fern': {
    image: bostonFern,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'calathea-orbifolia': {
    image: calatheaOrbifolia,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
  'arabian-jasmine': {
    image: arabianJasmine,
    ...IMAGE_SIZE,
    hotspots: [
      { x: 0.35, y: 0.3 },
      { x: 0.62, y: 0.42 },
      { x: 0.4, y: 0.6 },
      { x: 0.55, y: 0.78 },
    ],
  },
};
