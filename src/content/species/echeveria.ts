import image from '../../../assets/images/species/echeveria.webp';
import type { Species } from './types';

export const ECHEVERIA: Species = {
  id: 'echeveria',
  name: { en: 'Echeveria', zh: '拟石莲' },
  latinName: 'Echeveria elegans',
  image,
  lightMin: 65,
  lightMax: 100,
  difficulty: 2,
  sensitive: false,
  petSafe: true,
  minutesPerWeek: 5,
  waterIntervalDays: 18,
  fertiliseIntervalDays: 60,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 35,
  summary: {
    en: 'A neat, blue-green succulent shaped like a rose. Give it your sunniest windowsill and very little water, and it will keep its shape.',
    zh: '蓝绿色的多肉，叶片排成一朵莲花，这个种又叫“月影”。给它家里阳光最好的窗台，少浇水，株型就紧凑好看。',
  },
  soilTest: {
    en: 'Water when the soil is completely dry.',
    zh: '盆土完全干透再浇。',
  },
  lightAdvice: {
    en: 'It needs several hours of direct sun a day. In shade the rosette stretches and loses its shape.',
    zh: '每天需要几个小时的直射阳光。光照不足就会徒长，莲座也会散开。',
  },
  feedingAdvice: {
    en: 'Give a weak feed about every two months from spring to autumn, and none in winter.',
    zh: '春季到秋季约两个月施一次薄肥，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tap water is fine. Pour it on the soil, never into the rosette.',
    zh: '用自来水就行。沿着盆边浇，别浇进叶心。',
  },
  humidityAdvice: {
    en: 'It likes dry, moving air. Do not mist it, and protect it from frost.',
    zh: '喜欢干燥通风，不要喷水，冬季注意防冻。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats, dogs and children. It is still not food, and a fallen leaf can choke a small child. Some other succulents are poisonous, so check the label.',
    zh: '对猫、狗和孩子无毒。但无毒不等于能吃，掉落的叶片可能噎着幼儿。有些多肉是有毒的，购买时要认清品种。',
  },
  leafTips: [
    {
      title: { en: 'Powdery coat', zh: '叶面的白粉' },
      text: {
        en: 'This wax is the leaf’s sunscreen, and it does not grow back. Try not to wipe or touch it.',
        zh: '这层白粉是叶片的防晒霜，蹭掉了不会再长。别擦，也尽量别摸。',
      },
    },
    {
      title: { en: 'Plump blade', zh: '饱满的叶片' },
      text: {
        en: 'The leaf wrinkles when it is thirsty, and turns soft and glassy when it has had too much water.',
        zh: '叶片起皱是渴了；变软、发透明，则是水多“化水”了。',
      },
    },
    {
      title: { en: 'Pink tip', zh: '粉红的叶尖' },
      text: {
        en: 'A pink blush comes from strong light. It does the plant no harm.',
        zh: '叶尖泛红是光照充足晒出来的，对植株没有害处。',
      },
    },
    {
      title: { en: 'Leaf base', zh: '叶基' },
      text: {
        en: 'Water trapped here causes rot, so shake or blow it out. This is also where mealybugs hide.',
        zh: '这里积水容易腐烂，要及时吹干。粉蚧也爱藏在这儿。',
      },
    },
  ],
};
