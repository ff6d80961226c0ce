import type { ImageRequireSource } from 'react-native';

import type { LocalizedText } from '../../domain/language';

export const PEST_GUIDE_IDS = [
  'spider-mites',
  'mealybugs',
  'scale-insects',
  'aphids',
  'whitefly',
  'thrips',
  'fungus-gnats',
  'root-rot',
  'powdery-mildew',
  'grey-mould',
  'leaf-spot',
  'salt-build-up',
  'scorch',
] as const;
export type PestGuideId = (typeof PEST_GUIDE_IDS)[number];

export interface PestGuide {
  id: PestGuideId;
  /** What the owner sees; short enough for a list row. */
  symptom: LocalizedText;
  /** Name of the likely pest, disease or disorder. */
  cause: LocalizedText;
  explanation: LocalizedText;
  steps: readonly LocalizedText[];
  /** Precautions for pets and children. */
  safetyNotes: readonly LocalizedText[];
  discardWhen: LocalizedText;
  image: ImageRequireSource;
}

export interface RemedyToAvoid {
  id: string;
  name: LocalizedText;
  reason: LocalizedText;
}
