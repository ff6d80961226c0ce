import image from '../../../assets/images/species/snake-plant.webp';
import type { Species } from './types';

export const SNAKE_PLANT: Species = {
  id: 'snake-plant',
  name: { en: 'Snake plant', zh: '虎尾兰' },
  latinName: 'Dracaena trifasciata',
  image,
  lightMin: 10,
  lightMax: 90,
  difficulty: 1,
  sensitive: false,
  petSafe: false,
  minutesPerWeek: 5,
  waterIntervalDays: 18,
  fertiliseIntervalDays: 60,
  waterTempMinC: 18,
  waterTempMaxC: 24,
  humidityPct: 40,
  summary: {
    en: 'Upright, striped and very hard to upset. It stores water in its leaves and lives in almost any light, so the only real danger is watering too often.',
    zh: '叶片挺拔，带着虎尾般的斑纹，出了名的皮实。它自己会存水，光线明暗都能活，唯独怕浇水太勤。',
  },
  soilTest: {
    en: 'Water when the soil is dry to the bottom.',
    zh: '盆土干透到盆底再浇。',
  },
  lightAdvice: {
    en: 'Anything from shade to sun will do. Move it into brighter light gradually, and screen it from midday sun in summer.',
    zh: '耐阴也耐晒。往亮处挪要循序渐进，夏季正午遮一遮。',
  },
  feedingAdvice: {
    en: 'Feed at half strength about every two months from spring to autumn, and not at all in winter.',
    zh: '春季到秋季约两个月施一次肥，浓度减半，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tap water is fine. Go gently in winter, when cold, wet soil soon rots the base.',
    zh: '用自来水就行。冬季要少浇，盆土又冷又湿最容易烂根。',
  },
  humidityAdvice: {
    en: 'Dry room air suits it well. There is no need to mist.',
    zh: '不怕室内干燥，不用喷水加湿。',
  },
  toxicity: {
    en: 'Toxic to cats and dogs: chewing it can cause vomiting and diarrhoea. It may upset a child’s stomach too, so keep it out of reach.',
    zh: '对猫狗有毒，啃食后可能呕吐、腹泻；孩子误食也可能肠胃不适。请放在够不着的地方。',
  },
  leafTips: [
    {
      title: { en: 'Cross bands', zh: '横向斑纹' },
      text: {
        en: 'The wavy bands grow duller in deep shade. A brighter spot keeps the pattern crisp.',
        zh: '长期放在阴暗处，斑纹会变得模糊；光线好一些，花纹才清晰。',
      },
    },
    {
      title: { en: 'Yellow border', zh: '金边' },
      text: {
        en: 'Plants grown from leaf cuttings lose this border. To keep it, divide the clump instead.',
        zh: '叶插长出的小苗没有金边。想保留金边，要用分株的办法。',
      },
    },
    {
      title: { en: 'Thick blade', zh: '肥厚的叶片' },
      text: {
        en: 'Wrinkles running lengthwise mean it is thirsty. A soft, mushy base means rot, so stop watering.',
        zh: '叶面出现竖向皱纹是缺水了；基部发软则是腐烂，要马上停水。',
      },
    },
    {
      title: { en: 'Hard tip', zh: '硬硬的叶尖' },
      text: {
        en: 'A broken tip does not grow back. Stand the pot where nobody will brush past it.',
        zh: '叶尖碰断了不会再长，别把它摆在人来人往的地方。',
      },
    },
  ],
};
