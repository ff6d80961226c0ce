import image from '../../../assets/images/species/calathea-orbifolia.webp';
import type { Species } from './types';

export const CALATHEA_ORBIFOLIA: Species = {
  id: 'calathea-orbifolia',
  name: { en: 'Round-leaf calathea', zh: '青苹果竹芋' },
  latinName: 'Goeppertia orbifolia',
  image,
  lightMin: 30,
  lightMax: 60,
  difficulty: 4,
  sensitive: true,
  petSafe: true,
  minutesPerWeek: 50,
  waterIntervalDays: 5,
  fertiliseIntervalDays: 30,
  waterTempMinC: 20,
  waterTempMaxC: 25,
  humidityPct: 65,
  summary: {
    en: 'Big, round leaves brushed with silver, which lift at night and settle by day. It is beautiful and fussy, wanting steady warmth, soft water and humid air.',
    zh: '又大又圆的叶片上刷着银色条纹，夜里竖起，白天舒展。好看，也娇气：温度要稳，水质要软，空气要润。',
  },
  soilTest: {
    en: 'Water when the top 1 cm is just dry.',
    zh: '表土 1 厘米刚干就浇。',
  },
  lightAdvice: {
    en: 'Give it light shade or gentle, filtered light. Direct sun fades the pattern.',
    zh: '适合半阴或柔和的散射光，直晒会让花纹褪色。',
  },
  feedingAdvice: {
    en: 'Feed once a month from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Use tepid rainwater or distilled water. Hard tap water marks the leaves.',
    zh: '用不凉手的雨水或纯净水，硬水会在叶片上留下斑痕。',
  },
  humidityAdvice: {
    en: 'It needs steadily humid air and a room above 16 °C (61 °F). A humidifier helps far more than misting.',
    zh: '湿度要高而稳定，室温保持在 16 °C 以上。加湿器比喷水管用得多。',
  },
  toxicity: {
    en: 'Calatheas are listed as non-toxic to cats, dogs and children. They are still not food: a torn leaf can make a pet sick or choke a small child.',
    zh: '这类竹芋对猫、狗和孩子无毒。但无毒不等于能吃：宠物吃了可能呕吐，幼儿也可能噎着。',
  },
  leafTips: [
    {
      title: { en: 'Silver bands', zh: '银色条纹' },
      text: {
        en: 'The bands fade in direct sun. If they look washed out, move the plant back from the window.',
        zh: '阳光直射会让条纹变淡。花纹不清楚了，就离窗户远一些。',
      },
    },
    {
      title: { en: 'Thin edge', zh: '薄薄的叶缘' },
      text: {
        en: 'The edge browns first in dry air. It will not turn green again, but more humidity protects new leaves.',
        zh: '空气干燥，叶缘最先发焦。焦了的不会返绿，加湿能护住新叶。',
      },
    },
    {
      title: { en: 'Ribbed surface', zh: '细密的纹理' },
      text: {
        en: 'Hard water leaves marks in these fine ribs. Look underneath too, where spider mites hide.',
        zh: '硬水会在细纹里留下水渍。也要常看叶背，红蜘蛛爱躲在那里。',
      },
    },
    {
      title: { en: 'Leaf joint', zh: '叶枕' },
      text: {
        en: 'This swollen joint lifts the leaf at night and lowers it in the morning. The movement is quite normal.',
        zh: '叶柄顶端这个略鼓的“关节”让叶片夜里竖起、早上放平，是正常现象。',
      },
    },
  ],
};
