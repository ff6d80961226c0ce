import image from '../../../assets/images/species/monstera.webp';
import type { Species } from './types';

export const MONSTERA: Species = {
  id: 'monstera',
  name: { en: 'Monstera', zh: '龟背竹' },
  latinName: 'Monstera deliciosa',
  image,
  lightMin: 35,
  lightMax: 70,
  difficulty: 2,
  sensitive: false,
  petSafe: false,
  minutesPerWeek: 20,
  waterIntervalDays: 10,
  fertiliseIntervalDays: 30,
  waterTempMinC: 20,
  waterTempMaxC: 25,
  humidityPct: 60,
  summary: {
    en: 'A rainforest climber whose big, glossy leaves split as it grows up. It forgives a missed watering, but it does need room to spread.',
    zh: '来自雨林的攀缘植物，叶片宽大油亮，越长越爱“开背”。偶尔忘了浇水也不要紧，只是得给它留足地方。',
  },
  soilTest: {
    en: 'Water when the top 3–5 cm is dry.',
    zh: '表土往下 3–5 厘米干了再浇。',
  },
  lightAdvice: {
    en: 'Give it a bright spot out of direct sun. In a dark corner the new leaves stay small and whole.',
    zh: '放在明亮、晒不到直射阳光的地方。光线太暗，新叶长不大，也不开裂。',
  },
  feedingAdvice: {
    en: 'Feed once a month from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tap water is fine. Use it tepid, and empty the saucer afterwards.',
    zh: '用自来水就行，水温别太凉，浇完倒掉托盘里的积水。',
  },
  humidityAdvice: {
    en: 'It likes warm, fairly humid air. Keep it away from radiators and cold draughts.',
    zh: '喜欢温暖湿润的空气，别挨着暖气，也别放在冷风口。',
  },
  toxicity: {
    en: 'Toxic to cats, dogs and children if chewed. Tiny crystals in the sap burn the mouth, cause drooling and vomiting and, rarely, swell the throat. Keep it out of reach and wear gloves to prune.',
    zh: '猫、狗和孩子啃咬后会中毒。汁液中的细小结晶会刺痛口腔，引起流口水、呕吐，少数情况下还会导致咽喉肿胀。请放在够不着的地方，修剪时戴手套。',
  },
  leafTips: [
    {
      title: { en: 'Deep slits', zh: '深深的裂口' },
      text: {
        en: 'Slits come with age and good light. Young leaves are whole, so be patient with a small plant.',
        zh: '株龄够了、光照足了，叶片才会开裂。小苗的叶子本来就是完整的，不用着急。',
      },
    },
    {
      title: { en: 'Oval holes', zh: '椭圆的孔洞' },
      text: {
        en: 'Holes with smooth green rims are part of the design. Nothing has been chewing your plant.',
        zh: '边缘光滑、颜色翠绿的孔洞是天生的，不是虫子咬的。',
      },
    },
    {
      title: { en: 'Broad surface', zh: '宽大的叶面' },
      text: {
        en: 'A leaf this large gathers dust, which blocks the light. Wipe it with a damp cloth once a month.',
        zh: '叶子大，容易积灰挡光。每月用湿布轻轻擦一遍。',
      },
    },
    {
      title: { en: 'Along the veins', zh: '叶脉两侧' },
      text: {
        en: 'Silvery scars with tiny black specks beside the veins suggest thrips. Check the underside too.',
        zh: '叶脉旁若有银白色伤痕和小黑点，多半是蓟马。别忘了翻看叶背。',
      },
    },
  ],
};
