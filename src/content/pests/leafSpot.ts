import image from '../../../assets/images/pests/leaf-spot.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const LEAF_SPOT: PestGuide = {
  id: 'leaf-spot',
  symptom: {
    en: 'Spreading spots with rings or wet edges',
    zh: '叶斑扩大，带轮纹或水渍',
  },
  cause: { en: 'Fungal or bacterial leaf spot', zh: '叶斑病' },
  explanation: {
    en: 'Fungi and bacteria get in when leaves stay wet, and travel in splashes. Fungal spots are often dry and ringed, while bacterial ones look water-soaked. The bacterial kind has no home cure, so the aim is to stop it spreading.',
    zh: '叶片长时间沾水，真菌和细菌就容易侵入，再随着溅起的水珠传播。真菌性病斑多半发干、带轮纹，细菌性的像被水浸过。后者在家里没有特效办法，关键是别让它扩散。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Cut off the spotted leaves, cleaning the blades between cuts, and seal them in a bag.',
      zh: '剪掉病叶，每剪一片就给剪刀消一次毒，病叶装袋封好。',
    },
    {
      en: 'Stop misting, and water only the soil.',
      zh: '停止喷雾，浇水只浇土。',
    },
    {
      en: 'Give the plant more space and moving air, so that its leaves dry quickly.',
      zh: '把花盆摆开些，加强通风，让叶面尽快干爽。',
    },
    {
      en: 'Check it every week. Once new leaves have stayed clean for a month, it can rejoin the others.',
      zh: '每周检查一次。新叶连续一个月不长斑，就可以搬回原处。',
    },
  ],
  safetyNotes: [SAFETY_NOTES.blades, SAFETY_NOTES.trimmings],
  discardWhen: {
    en: 'Let the plant go if the stem oozes, or if new leaves keep coming out spotted.',
    zh: '如果茎上渗出黏液，或新叶一直长斑，就该丢弃了。',
  },
  image,
};
