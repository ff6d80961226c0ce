import image from '../../../assets/images/pests/root-rot.webp';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const ROOT_ROT: PestGuide = {
  id: 'root-rot',
  symptom: {
    en: 'Wilting although the soil is wet',
    zh: '盆土湿着，叶子却发蔫',
  },
  cause: { en: 'Root rot', zh: '烂根' },
  explanation: {
    en: 'Roots need air. In soil that stays soaked they die and rot, and the plant wilts because it can no longer drink. More water makes it worse, and home fungicides will not put it right.',
    zh: '根也要呼吸。盆土一直泡着水，根就会闷坏、腐烂，吸不上水，叶子自然发蔫。这时越浇越糟，家用杀菌剂也救不回烂掉的根。',
  },
  steps: [
    {
      en: 'Stop watering, empty the saucer and move the plant away from your others.',
      zh: '马上停水，倒掉托盘里的积水，把它和别的植物分开。',
    },
    {
      en: 'Slide the plant out of its pot. Healthy roots are firm; rotten ones are brown, soft and smell bad.',
      zh: '脱盆看根。好根摸着硬实，烂根发褐、发软，还有臭味。',
    },
    {
      en: 'If most roots are firm, cut away the rotten ones with clean scissors.',
      zh: '如果大部分根还好，就用消过毒的剪刀把烂根剪干净。',
    },
    {
      en: 'Throw away the old soil. Repot in fresh mix, in a clean pot with a drainage hole.',
      zh: '旧土扔掉，换上新土和干净、带排水孔的花盆。',
    },
    {
      en: 'Keep it in bright, indirect light. Water only when the soil test says so, and do not feed until it grows again.',
      zh: '放在明亮的散射光处缓一缓。先摸土再浇水，长出新叶之前不要施肥。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.blades,
    SAFETY_NOTES.trimmings,
    SAFETY_NOTES.mould,
  ],
  discardWhen: {
    en: 'If most roots or the base of the stem are soft, it is best to start again. Take cuttings from any healthy shoots first.',
    zh: '如果根烂了大半，或茎基已经发软，不如重新养一盆。丢弃前，可以先剪几根健康的枝条扦插。',
  },
  image,
};
