import image from '../../../assets/images/pests/mealybugs.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const MEALYBUGS: PestGuide = {
  id: 'mealybugs',
  symptom: {
    en: 'White, cottony tufts in leaf joints',
    zh: '叶腋里藏着白色棉絮',
  },
  cause: { en: 'Mealybugs', zh: '粉蚧' },
  explanation: {
    en: 'Each tuft hides a soft, slow insect or its eggs. Mealybugs suck sap and tuck themselves into tight corners, so it takes several rounds to catch them all.',
    zh: '每团“棉絮”里都藏着软软的小虫或虫卵。粉蚧靠吸汁为生，专往缝隙里钻，一次清不干净，得多来几遍。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Pick off the tufts, or dab each one with a cotton bud dipped in 70% rubbing alcohol. Try the alcohol on one leaf first.',
      zh: '把白絮挑掉，或用棉签蘸 70%–75% 的酒精逐个点涂。酒精先在一片叶子上试过再用。',
    },
    {
      en: 'Rinse the plant firmly with lukewarm water, aiming into the joints.',
      zh: '用微温的水仔细冲洗，叶腋和缝隙要重点冲。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Look under the rim of the pot and among the roots, where they also hide.',
      zh: '盆沿下面和根部也会藏虫，一并检查。',
    },
    {
      en: 'Repeat weekly until you find none, then keep watching for two months.',
      zh: '每周处理一次，直到看不见虫，之后再留意两个月。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.alcohol,
    SAFETY_NOTES.soap,
    SAFETY_NOTES.pyrethrins,
  ],
  discardWhen: {
    en: 'If they are all over the plant or in the roots, it is often best to part with it early, unless it is one you treasure.',
    zh: '如果满株都是，或者根上也有，除非特别舍不得，不如趁早丢弃。',
  },
  image,
};
