import image from '../../../assets/images/species/parlour-palm.webp';
import type { Species } from './types';

export const PARLOUR_PALM: Species = {
  id: 'parlour-palm',
  name: { en: 'Parlour palm', zh: '袖珍椰子' },
  latinName: 'Chamaedorea elegans',
  image,
  lightMin: 15,
  lightMax: 60,
  difficulty: 1,
  sensitive: false,
  petSafe: true,
  minutesPerWeek: 10,
  waterIntervalDays: 10,
  fertiliseIntervalDays: 30,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 50,
  summary: {
    en: 'A small, soft-leaved palm from the forest floor. It grows slowly, asks for little and is content in rooms too dim for most plants.',
    zh: '生长在林下的小型棕榈，枝叶轻柔。长得慢，要求少，别的植物嫌暗的房间，它也待得住。',
  },
  soilTest: {
    en: 'Water when the top 2–3 cm is dry.',
    zh: '表土往下 2–3 厘米干了再浇。',
  },
  lightAdvice: {
    en: 'Happy in anything from low light to bright, indirect light. Direct sun scorches the fronds.',
    zh: '弱光到明亮的散射光都可以，阳光直射会晒伤叶片。',
  },
  feedingAdvice: {
    en: 'Feed once a month at half strength from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，浓度减半，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tepid tap water is usually fine. Never leave the pot standing in it.',
    zh: '一般用常温的自来水就行，别让盆底泡在水里。',
  },
  humidityAdvice: {
    en: 'Ordinary room air is enough, though very dry air invites spider mites.',
    zh: '一般的室内湿度就够了，但空气太干容易招红蜘蛛。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats and dogs, and the leaves are considered harmless to children. Sap from the berries can irritate skin, so snip off any that form.',
    zh: '对猫狗无毒，叶片一般认为对孩子也无害。果实的汁液会刺激皮肤，结了果就剪掉。',
  },
  leafTips: [
    {
      title: { en: 'Leaflet tip', zh: '小叶的叶尖' },
      text: {
        en: 'Tips turn brown in dry air or when salts build up. Move it away from the radiator and flush the pot.',
        zh: '空气干燥或盐分积累都会让叶尖发褐。离暖气远一点，再用清水淋洗盆土。',
      },
    },
    {
      title: { en: 'Fine ribs', zh: '细密的叶脉' },
      text: {
        en: 'Pale speckles between the ribs suggest spider mites. Turn the frond over and look for webbing.',
        zh: '叶脉间出现细小的白点，多半是红蜘蛛。翻过来看看有没有细丝。',
      },
    },
    {
      title: { en: 'Even green', zh: '匀净的绿色' },
      text: {
        en: 'A healthy frond is the same green all over. Bleached patches mean too much direct sun.',
        zh: '健康的叶片绿得均匀。出现发白的斑块，就是晒过头了。',
      },
    },
    {
      title: { en: 'New spear', zh: '未展开的新叶' },
      text: {
        en: 'Each stem grows only from this unopened spear at its centre. Never cut it off.',
        zh: '每根茎只有顶端这一个生长点，新叶都从这里抽出来，千万别剪。',
      },
    },
  ],
};
