import image from '../../../assets/images/pests/powdery-mildew.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const POWDERY_MILDEW: PestGuide = {
  id: 'powdery-mildew',
  symptom: { en: 'White, floury patches on leaves', zh: '叶面像撒了一层面粉' },
  cause: { en: 'Powdery mildew', zh: '白粉病' },
  explanation: {
    en: 'This fungus grows on the leaf surface and spreads among crowded plants in still air. Indoors it seldom needs a spray. The even, pale coat on an echeveria is natural wax, not mildew.',
    zh: '这是长在叶片表面的真菌，植株拥挤、空气不流通时容易传开。室内一般不必打药。拟石莲叶面那层均匀的白粉是天生的，不是病。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Cut off the affected leaves with clean scissors and seal them in a bag.',
      zh: '用消过毒的剪刀剪掉病叶，装袋封好。',
    },
    {
      en: 'Space your plants so that their leaves do not touch, and air the room every day.',
      zh: '把花盆摆开些，别让叶子挨着叶子，每天开窗通风。',
    },
    {
      en: 'Stop misting. Water the soil and keep the leaves dry.',
      zh: '停止喷雾。浇水只浇土，保持叶面干爽。',
    },
    {
      en: 'Check every few days, and remove new patches while they are small.',
      zh: '隔几天检查一次，发现新的病斑就趁早摘除。',
    },
  ],
  safetyNotes: [SAFETY_NOTES.blades, SAFETY_NOTES.mould],
  discardWhen: {
    en: 'Let the plant go if most of its leaves are coated and new growth comes out white too.',
    zh: '如果大部分叶片都蒙上了白粉，连新叶也不例外，就别留了。',
  },
  image,
};
