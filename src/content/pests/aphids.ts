import image from '../../../assets/images/pests/aphids.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const APHIDS: PestGuide = {
  id: 'aphids',
  symptom: {
    en: 'Small, soft insects on new shoots',
    zh: '嫩梢上挤满软软的小虫',
  },
  cause: { en: 'Aphids', zh: '蚜虫' },
  explanation: {
    en: 'Aphids are green, black or pink, and crowd on tender tips and buds, making them curl. They breed quickly, but they are among the easiest pests to get rid of.',
    zh: '蚜虫有绿的、黑的，也有粉色的，爱挤在嫩梢和花苞上，把新叶吸得卷起来。它们繁殖快，好在不难对付。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Wash them off with a firm spray of water, supporting the shoots with your hand.',
      zh: '一手托住嫩梢，用稍急的水流把虫子冲掉。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Go easy on high-nitrogen feed, which makes the soft growth that aphids love.',
      zh: '少施氮肥。氮肥多了枝叶太嫩，最招蚜虫。',
    },
    {
      en: 'Check the tips twice a week. If aphids return, spray again after 5–7 days, or as the label says.',
      zh: '每周查看两次嫩梢。如果又有虫，隔 5–7 天或按说明再喷一次。',
    },
  ],
  safetyNotes: [SAFETY_NOTES.soap, SAFETY_NOTES.pyrethrins],
  discardWhen: {
    en: 'This is rarely needed. Even a badly curled shoot can be cut off, and the plant will grow another.',
    zh: '很少需要丢弃。嫩梢卷得厉害就剪掉，还会再长新的。',
  },
  image,
};
