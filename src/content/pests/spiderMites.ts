import image from '../../../assets/images/pests/spider-mites.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const SPIDER_MITES: PestGuide = {
  id: 'spider-mites',
  symptom: { en: 'Pale speckles and fine webbing', zh: '叶面有细小白点和蛛丝' },
  cause: { en: 'Spider mites', zh: '红蜘蛛（叶螨）' },
  explanation: {
    en: 'These mites are smaller than a full stop. They suck sap from the underside of leaves and multiply fast in warm, dry air. Tap a leaf over white paper: specks that move are mites.',
    zh: '红蜘蛛比针尖大不了多少，躲在叶背吸汁，空气又热又干时繁殖得特别快。拿张白纸接着，弹一弹叶子，落下的小点会爬，就是它了。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Cut off the most speckled or webbed leaves and seal them in a bag.',
      zh: '剪掉白点最密、结了网的叶子，装袋封好。',
    },
    {
      en: 'Shower the plant with lukewarm water, or wipe every leaf on both sides.',
      zh: '用微温的水冲洗整株，或把每片叶子的正反面都擦一遍。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Treat every affected plant on the same day. Repeat weekly, or as the label says, until you find no live mites. A horticultural oil can take the place of the soap.',
      zh: '有虫的几盆要同一天处理。此后每周或按说明重复一次，直到找不到活虫。也可以改用园艺油。',
    },
  ],
  safetyNotes: [SAFETY_NOTES.soap, SAFETY_NOTES.oil, SAFETY_NOTES.pyrethrins],
  discardWhen: {
    en: 'Let the plant go if most of it is webbed and the leaves are falling. Bag it before you carry it past your other plants.',
    zh: '如果大半株都结了网，叶子不停地掉，就别留了。先套上袋子再搬走，免得传给别的植物。',
  },
  image,
};
