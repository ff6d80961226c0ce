import image from '../../../assets/images/pests/grey-mould.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const GREY_MOULD: PestGuide = {
  id: 'grey-mould',
  symptom: {
    en: 'Grey fuzz on fading leaves or flowers',
    zh: '残花枯叶上长出灰毛',
  },
  cause: { en: 'Grey mould (Botrytis)', zh: '灰霉病' },
  explanation: {
    en: 'This fungus starts on dead petals and damaged leaves in cool, damp, still air, then moves into healthy growth. Its spores puff off at a touch, so handle the plant gently.',
    zh: '阴冷、潮湿又不通风时，灰霉先在残花和伤叶上落脚，再往健康的枝叶上蔓延。孢子一碰就飞，动作要轻。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Hold a bag around each mouldy part and cut it off, back to healthy growth.',
      zh: '先用袋子套住发霉的部位，再连同一小段健康组织一起剪下。',
    },
    {
      en: 'Clear every fallen leaf and petal off the soil.',
      zh: '把土面的落叶、落花清理干净。',
    },
    {
      en: 'Give the plant more space, and air the room every day.',
      zh: '把花盆摆开些，每天开窗通风。',
    },
    {
      en: 'Stop misting. Water the soil in the morning, without wetting the leaves.',
      zh: '停止喷雾。改在上午浇水，只浇土，不淋叶。',
    },
    {
      en: 'Check every few days, and take off flowers as soon as they fade.',
      zh: '隔几天检查一次，花一谢就摘掉。',
    },
  ],
  safetyNotes: [SAFETY_NOTES.mould, SAFETY_NOTES.blades],
  discardWhen: {
    en: 'Let the plant go if its crown or main stem has turned soft.',
    zh: '如果株心或主茎已经软烂，就救不回来了。',
  },
  image,
};
