import image from '../../../assets/images/species/moth-orchid.webp';
import type { Species } from './types';

export const MOTH_ORCHID: Species = {
  id: 'moth-orchid',
  name: { en: 'Moth orchid', zh: '蝴蝶兰' },
  latinName: 'Phalaenopsis hybrids',
  image,
  lightMin: 40,
  lightMax: 75,
  difficulty: 2,
  sensitive: false,
  petSafe: true,
  minutesPerWeek: 15,
  waterIntervalDays: 7,
  fertiliseIntervalDays: 30,
  waterTempMinC: 20,
  waterTempMaxC: 25,
  humidityPct: 55,
  summary: {
    en: 'Much easier than it looks, with flowers that last for months. It grows on trees in the wild, so its roots want airy bark rather than soil.',
    zh: '看着娇贵，其实不难养，一枝花能开好几个月。它原本附生在树上，根要透气，得用树皮或水苔来种，不能用普通的土。',
  },
  soilTest: {
    en: 'Water when the roots turn silvery.',
    zh: '根变成银白色再浇。',
  },
  lightAdvice: {
    en: 'Bright light without direct summer sun. An east or west window is ideal.',
    zh: '喜欢明亮的光线，但怕夏季直晒，朝东或朝西的窗边最合适。',
  },
  feedingAdvice: {
    en: 'Feed once a month at quarter strength from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，浓度取四分之一，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Use tepid rainwater or filtered water. Wet the bark, let it drain and keep the centre of the plant dry.',
    zh: '用不凉手的雨水或过滤水，把植料浇透、沥干，别让叶心积水。',
  },
  humidityAdvice: {
    en: 'It likes gently humid air and a room above 16 °C (61 °F), away from draughts.',
    zh: '喜欢略微湿润的空气，室温保持在 16 °C 以上，避开冷风。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats, dogs and children. It is still not food, and loose bark or stem clips can choke a small child.',
    zh: '对猫、狗和孩子无毒。但无毒不等于能吃，盆里的树皮和固定花梗的小夹子也可能噎着幼儿。',
  },
  leafTips: [
    {
      title: { en: 'Olive green', zh: '橄榄绿的叶色' },
      text: {
        en: 'Olive green means the light is right. Very dark leaves want more, and yellowish ones want less.',
        zh: '叶色橄榄绿，说明光照正好；绿得发黑是光太少，泛黄则是光太强。',
      },
    },
    {
      title: { en: 'Firm skin', zh: '紧实的叶面' },
      text: {
        en: 'A limp, pleated leaf is short of water. Look at the roots: they may be dry, or they may have rotted.',
        zh: '叶片发软起皱，是水分供不上了。看看根：可能是干了，也可能是烂了。',
      },
    },
    {
      title: { en: 'Centre groove', zh: '中间的凹槽' },
      text: {
        en: 'This groove leads water into the crown, where it causes rot. Blot any drops with a tissue.',
        zh: '水会顺着凹槽流进叶心，引起烂心。沾了水就用纸巾吸干。',
      },
    },
    {
      title: { en: 'Clasping base', zh: '抱合的叶基' },
      text: {
        en: 'Mealybugs shelter where the leaves overlap. Look for white tufts each time you water.',
        zh: '粉蚧爱躲在叶片交叠的缝里。每次浇水时，看看有没有白色棉絮。',
      },
    },
  ],
};
