import image from '../../../assets/images/species/golden-pothos.webp';
import type { Species } from './types';

export const GOLDEN_POTHOS: Species = {
  id: 'golden-pothos',
  name: { en: 'Golden pothos', zh: '绿萝' },
  latinName: 'Epipremnum aureum',
  image,
  lightMin: 15,
  lightMax: 65,
  difficulty: 1,
  sensitive: false,
  petSafe: false,
  minutesPerWeek: 10,
  waterIntervalDays: 10,
  fertiliseIntervalDays: 30,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 50,
  summary: {
    en: 'A quick, cheerful trailer with gold-splashed leaves. It copes with shade, shows you when it is thirsty and roots easily in a glass of water.',
    zh: '藤蔓长得快，绿叶上洒着金斑。耐阴，渴了一眼就能看出来，剪一段插在水里就能生根。',
  },
  soilTest: {
    en: 'Water when the top of the soil is dry.',
    zh: '表土干了再浇。',
  },
  lightAdvice: {
    en: 'Bright, filtered light is best. It survives in shade, but the gold fades to plain green.',
    zh: '明亮的散射光最好。放在阴处也能活，只是金斑会慢慢褪掉。',
  },
  feedingAdvice: {
    en: 'Feed once a month from spring to autumn, and not at all in winter.',
    zh: '春季到秋季每月施一次肥，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tap water is fine. Let the pot drain for 15 minutes, then empty the saucer.',
    zh: '用自来水就行。浇完沥水 15 分钟，再把托盘倒干净。',
  },
  humidityAdvice: {
    en: 'Ordinary room air is enough. Keep it above 13 °C (55 °F).',
    zh: '一般的室内湿度就够了，室温别低于 13 °C。',
  },
  toxicity: {
    en: 'Toxic to cats, dogs and children if chewed. It burns the mouth, causes drooling and vomiting and, rarely, swells the throat. The sap can irritate skin. Keep the trailing stems out of reach.',
    zh: '猫、狗和孩子啃咬后会中毒：口腔灼痛、流口水、呕吐，少数情况下咽喉肿胀。汁液还会刺激皮肤。垂下的藤蔓也要让他们够不着。',
  },
  leafTips: [
    {
      title: { en: 'Gold marbling', zh: '金色斑纹' },
      text: {
        en: 'The gold fades in poor light. If new leaves come out plain green, move the plant nearer a window.',
        zh: '光线不足，金斑就会变淡。新叶要是全绿了，就往窗边挪一挪。',
      },
    },
    {
      title: { en: 'Waxy shine', zh: '蜡质光泽' },
      text: {
        en: 'The shine is the leaf’s own. A damp cloth brings it back, and no polish is needed.',
        zh: '这层光泽是叶子自带的。用湿布擦一擦就亮，不必用光亮剂。',
      },
    },
    {
      title: { en: 'Leaf edge', zh: '叶缘' },
      text: {
        en: 'The edge curls and softens when the plant is dry. Test the soil before you water.',
        zh: '缺水时叶缘会卷曲发软。先摸摸盆土，确实干了再浇。',
      },
    },
    {
      title: { en: 'Stalk and node', zh: '叶柄与茎节' },
      text: {
        en: 'The stalk joins the vine at a node, beside a small root nub. Every cutting needs at least one node.',
        zh: '叶柄连着藤蔓的地方叫茎节，旁边有个小小的气根。扦插时，枝条至少要带一个节。',
      },
    },
  ],
};
