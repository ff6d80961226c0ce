import image from '../../../assets/images/species/boston-fern.webp';
import type { Species } from './types';

export const BOSTON_FERN: Species = {
  id: 'boston-fern',
  name: { en: 'Boston fern', zh: '波士顿蕨' },
  latinName: "Nephrolepis exaltata 'Bostoniensis'",
  image,
  lightMin: 25,
  lightMax: 60,
  difficulty: 3,
  sensitive: true,
  petSafe: true,
  minutesPerWeek: 40,
  waterIntervalDays: 4,
  fertiliseIntervalDays: 30,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 60,
  summary: {
    en: 'A soft, arching mass of fresh green fronds. It wants moist soil and humid air all year, so it suits a bright bathroom and an attentive owner.',
    zh: '嫩绿的羽叶蓬松下垂。一年四季都要土润、空气也润，适合明亮的浴室，也适合勤快的主人。',
  },
  soilTest: {
    en: 'Water as the surface begins to dry.',
    zh: '土面刚开始发干就浇。',
  },
  lightAdvice: {
    en: 'Give it moderate to bright, indirect light. Hot sun crisps the fronds.',
    zh: '喜欢柔和到明亮的散射光，烈日会把叶片晒焦。',
  },
  feedingAdvice: {
    en: 'Feed once a month at half strength from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，浓度减半，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'It prefers soft water, such as rainwater. Never let the root ball dry out completely.',
    zh: '最好用雨水之类的软水，任何时候都别让土团干透。',
  },
  humidityAdvice: {
    en: 'It needs humid air. Keep it far from heaters, and use a humidifier if the room is dry.',
    zh: '离不开湿润的空气。远离暖气，屋里干燥就开加湿器。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats, dogs and children. It is still not food: a mouthful of fronds can make a pet sick or choke a small child.',
    zh: '对猫、狗和孩子无毒。但无毒不等于能吃：宠物吃多了可能呕吐，幼儿也可能噎着。',
  },
  leafTips: [
    {
      title: { en: 'Thin leaflets', zh: '薄薄的小叶' },
      text: {
        en: 'These are the first to turn crisp in dry air. If they start dropping, raise the humidity.',
        zh: '空气一干，最先焦脆的就是它们。开始掉小叶了，就该加湿。',
      },
    },
    {
      title: { en: 'Brown dots', zh: '褐色小圆点' },
      text: {
        en: 'Two neat rows of dots underneath are spore cases, not pests. Many potted ferns never make them.',
        zh: '叶背两排整齐的小圆点是孢子囊群，不是虫。不少盆栽品种不长孢子，也很正常。',
      },
    },
    {
      title: { en: 'Coiled tip', zh: '卷曲的嫩尖' },
      text: {
        en: 'This curl is new growth, and it bruises easily. Let it unroll without touching it.',
        zh: '卷着的是正在生长的嫩叶，一碰就伤，让它自己慢慢展开。',
      },
    },
    {
      title: { en: 'Midrib', zh: '叶轴' },
      text: {
        en: 'Tan, hair-like scales are normal. Hard bumps that scrape off are scale insects.',
        zh: '浅褐色的毛状鳞片是正常的；能刮下来的小硬壳才是介壳虫。',
      },
    },
  ],
};
