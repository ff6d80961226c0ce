import image from '../../../assets/images/species/spider-plant.webp';
import type { Species } from './types';

export const SPIDER_PLANT: Species = {
  id: 'spider-plant',
  name: { en: 'Spider plant', zh: '吊兰' },
  latinName: 'Chlorophytum comosum',
  image,
  lightMin: 30,
  lightMax: 75,
  difficulty: 1,
  sensitive: false,
  petSafe: true,
  minutesPerWeek: 10,
  waterIntervalDays: 7,
  fertiliseIntervalDays: 30,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 45,
  summary: {
    en: 'A fountain of striped leaves that soon dangles baby plants to pot up and give away. Tough, quick and a lovely first plant.',
    zh: '细长的叶子向四周垂下，不久就会抽出一串小吊兰，剪下来便能分盆送人。皮实又肯长，很适合做第一盆花。',
  },
  soilTest: {
    en: 'Water when the top 2–3 cm is dry.',
    zh: '表土往下 2–3 厘米干了再浇。',
  },
  lightAdvice: {
    en: 'Bright, indirect light keeps the stripes clear. Shade it from hot midday sun.',
    zh: '明亮的散射光能让条纹更分明，正午的烈日要避开。',
  },
  feedingAdvice: {
    en: 'Feed once a month from spring to autumn, and not at all in winter. Too much burns the leaf tips.',
    zh: '春季到秋季每月施一次肥，冬季停肥。肥多了会烧叶尖。',
  },
  waterQualityAdvice: {
    en: 'Salts and fluoride in tap water can brown the tips. If that happens, try rainwater or distilled water.',
    zh: '自来水里的盐分和氟可能让叶尖发褐，遇到这种情况可改用雨水或纯净水。',
  },
  humidityAdvice: {
    en: 'Ordinary room air is enough. Just keep it away from radiators.',
    zh: '一般的室内湿度就够了，别挨着暖气就好。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats, dogs and children. It is still not food: a mouthful of leaves can make a pet sick or choke a small child.',
    zh: '对猫、狗和孩子无毒。但无毒不等于能吃：宠物吃多了可能呕吐，幼儿也可能噎着。',
  },
  leafTips: [
    {
      title: { en: 'Pale stripe', zh: '浅色条纹' },
      text: {
        en: 'The white centre makes very little food, so a striped plant needs bright, indirect light.',
        zh: '中间的白色部分几乎不制造养分，所以带条纹的吊兰更需要明亮的散射光。',
      },
    },
    {
      title: { en: 'Leaf tip', zh: '叶尖' },
      text: {
        en: 'A brown tip points to salts or dryness. Flush the pot with plenty of water and let it drain.',
        zh: '叶尖发褐，多半是盐分积累或太干。用大量清水把盆土淋透，再沥干。',
      },
    },
    {
      title: { en: 'V-shaped channel', zh: 'V 形叶槽' },
      text: {
        en: 'A thirsty leaf folds along this groove and turns pale. It opens again after a drink.',
        zh: '缺水时，叶片会沿这道槽合拢，颜色也发白；喝足了水又会展开。',
      },
    },
    {
      title: { en: 'Leaf base', zh: '叶基' },
      text: {
        en: 'Pests hide where the leaves wrap around each other. Part them and look once a week.',
        zh: '叶片层层抱合的地方最容易藏虫，每周拨开看一看。',
      },
    },
  ],
};
