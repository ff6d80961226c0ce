import image from '../../../assets/images/pests/fungus-gnats.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const FUNGUS_GNATS: PestGuide = {
  id: 'fungus-gnats',
  symptom: { en: 'Small dark flies over the soil', zh: '盆土上绕着小黑飞' },
  cause: { en: 'Fungus gnats', zh: '蕈蚊（小黑飞）' },
  explanation: {
    en: 'These weak fliers breed in soil that stays wet. They do not bite and seldom harm a grown plant, but they are a sign that you may be watering too often.',
    zh: '小黑飞在长期潮湿的盆土里繁殖。它们不咬人，对成株也没多大危害，不过往往是在提醒你：水浇得太勤了。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Let the top 3–5 cm of soil dry before each watering. For ferns and calatheas, let only the surface dry.',
      zh: '等表土往下 3–5 厘米干了再浇水。蕨类和竹芋不耐旱，土面干了就要浇。',
    },
    {
      en: 'Empty the saucer and clear dead leaves off the soil.',
      zh: '倒掉托盘里的积水，捡净土面的枯叶。',
    },
    {
      en: 'Put yellow sticky traps near the soil to catch the adults.',
      zh: '在靠近土面的地方插上黄色粘虫板，诱捕成虫。',
    },
    {
      en: 'If they persist, water with a product labelled for fungus gnats that contains Bti, a bacterium that kills the larvae. Repeat about every five days for three weeks, or as the label says.',
      zh: '还不见少，就用标明可防治蕈蚊的 Bti（苏云金杆菌以色列亚种）制剂灌根，杀灭幼虫。约五天一次，连用三周，具体以说明为准。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.stickyTraps,
    {
      en: 'Keep Bti in its own packet, out of reach, and do not let pets or children drink from the watering can or saucer.',
      zh: 'Bti 制剂要放在原包装里收好，别让宠物或孩子喝到水壶、托盘里的药水。',
    },
  ],
  discardWhen: {
    en: 'There is no need. If the gnats will not go, repot the plant in fresh mix.',
    zh: '不必丢弃。实在除不干净，换一盆新土就好。',
  },
  image,
};
