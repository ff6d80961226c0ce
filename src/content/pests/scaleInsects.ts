import image from '../../../assets/images/pests/scale-insects.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const SCALE_INSECTS: PestGuide = {
  id: 'scale-insects',
  symptom: {
    en: 'Brown bumps and sticky leaves',
    zh: '枝叶有褐色小壳，摸着发黏',
  },
  cause: { en: 'Scale insects', zh: '介壳虫' },
  explanation: {
    en: 'The bumps are insects that sit still under a shield and drip sticky honeydew. Sprays hardly reach the adults, so you remove those by hand and spray for the young. On a fern, neat rows of dots are only spore cases.',
    zh: '这些小鼓包是躲在壳下不动的虫子，黏液是它们排出的蜜露。药液很难透过硬壳，所以成虫靠手工清除，喷药是为了对付幼虫。蕨类叶背整齐排列的小点是孢子囊群，别认错了。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Rub off the bumps with a soft toothbrush, or dab them with a cotton bud dipped in 70% rubbing alcohol. Try the alcohol on one leaf first.',
      zh: '用软毛牙刷把虫壳刷掉，或用棉签蘸 70%–75% 的酒精点涂。酒精先在一片叶子上试过再用。',
    },
    {
      en: 'Wipe away the stickiness, and any black mould on it, with a damp cloth.',
      zh: '用湿布擦净黏液和上面长出的黑霉。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Check the stems and leaf ribs every week, and spray again while young ones keep appearing. A horticultural oil can take the place of the soap.',
      zh: '每周检查枝干和叶脉，只要还有幼虫就再喷一次。也可以改用园艺油。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.alcohol,
    SAFETY_NOTES.soap,
    SAFETY_NOTES.oil,
    SAFETY_NOTES.pyrethrins,
  ],
  discardWhen: {
    en: 'Let the plant go if its stems are crusted with scale and it keeps weakening despite treatment.',
    zh: '如果枝干上已经结满虫壳，治了还是越来越弱，就只好放弃。',
  },
  image,
};
