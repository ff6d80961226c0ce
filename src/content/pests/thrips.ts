import image from '../../../assets/images/pests/thrips.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const THRIPS: PestGuide = {
  id: 'thrips',
  symptom: {
    en: 'Silvery scars with black dots',
    zh: '叶面有银白伤痕和小黑点',
  },
  cause: { en: 'Thrips', zh: '蓟马' },
  explanation: {
    en: 'Thrips are slender insects, only a millimetre or two long. They pierce leaves and petals, leaving silvery patches and black droppings. Their eggs are hidden inside the leaf, so one treatment is never enough.',
    zh: '蓟马身体细长，只有一两毫米。它们锉吸叶片和花瓣，留下银白色的斑和黑色的粪点。卵产在叶肉里，只治一次是不够的。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Cut off the flowers and the worst leaves, and seal them in a bag.',
      zh: '剪掉花朵和受害最重的叶子，装袋封好。',
    },
    {
      en: 'Rinse both sides of the leaves, then put blue or yellow sticky traps beside the plant.',
      zh: '把叶片正反面冲洗干净，再在旁边挂上蓝色或黄色粘虫板。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Repeat weekly for three to four weeks, or as the label says. A horticultural oil can take the place of the soap. Clean new leaves mean it has worked.',
      zh: '每周或按说明重复一次，连续三四周，也可以改用园艺油。新叶干干净净，就是治住了。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.soap,
    SAFETY_NOTES.oil,
    SAFETY_NOTES.stickyTraps,
    SAFETY_NOTES.pyrethrins,
  ],
  discardWhen: {
    en: 'Let the plant go if the damage is still spreading after a month, or if ring-shaped spots appear. They can mean a virus, which has no cure.',
    zh: '一个月后仍在蔓延，或叶上出现一圈圈的环斑，就该丢弃了。环斑可能是病毒病，治不好。',
  },
  image,
};
