import type { ImageRequireSource } from 'react-native';

import type { LocalizedText } from '../../domain/language';
import type {
  CareIntervals,
  PlantSpeciesId,
  SpeciesId,
  SpeciesParameters,
} from '../../domain/species';

/** Content available for every plant, including those with species `other`. */
export interface SpeciesProfile extends CareIntervals {
  id: PlantSpeciesId;
  name: LocalizedText;
  image: ImageRequireSource;
  /** One short sentence that tells whether a due plant needs water. */
  soilTest: LocalizedText;
  lightAdvice: LocalizedText;
  feedingAdvice: LocalizedText;
  waterQualityAdvice: LocalizedText;
  toxicity: LocalizedText;
}

export interface LeafTip {
  title: LocalizedText;
  text: LocalizedText;
}

export interface Species extends SpeciesProfile, SpeciesParameters {
  id: SpeciesId;
  latinName: string;
  summary: LocalizedText;
  humidityAdvice: LocalizedText;
  /** Four tips; each index matches the index of a hotspot on the leaf image. */
  leafTips: readonly LeafTip[];
}
