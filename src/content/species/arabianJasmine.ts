import image from '../../../assets/images/species/arabian-jasmine.webp';
import type { Species } from './types';

export const ARABIAN_JASMINE: Species = {
  id: 'arabian-jasmine',
  name: { en: 'Arabian jasmine', zh: '茉莉花' },
  latinName: 'Jasminum sambac',
  image,
  lightMin: 70,
  lightMax: 100,
  difficulty: 4,
  sensitive: true,
  petSafe: true,
  minutesPerWeek: 45,
  waterIntervalDays: 3,
  fertiliseIntervalDays: 14,
  waterTempMinC: 20,
  waterTempMaxC: 25,
  humidityPct: 55,
  summary: {
    en: 'The jasmine that scents tea, with small white flowers that perfume a summer evening. It repays plenty of sun, water and feeding, and sulks without them.',
    zh: '窨制花茶用的就是它，小小的白花能香透一个夏夜。阳光、水、肥样样要足，缺一样就不肯开花。',
  },
  soilTest: {
    en: 'Water when the top 1–2 cm is dry.',
    zh: '表土往下 1–2 厘米干了就浇。',
  },
  lightAdvice: {
    en: 'It needs full sun to flower. Give it your sunniest window, or a balcony in warm weather.',
    zh: '晒足太阳才开花。放在家里阳光最好的窗前，天暖时可以搬到阳台。',
  },
  feedingAdvice: {
    en: 'Give a weak feed every two weeks from spring to autumn, and none in winter.',
    zh: '春季到秋季每两周施一次薄肥，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'It likes slightly acid soil, so rainwater is better than hard tap water. It dislikes both drought and standing water.',
    zh: '喜欢微酸性的土，浇雨水比浇偏硬的自来水好。既怕旱，也怕涝。',
  },
  humidityAdvice: {
    en: 'It likes warm, humid air and cannot take frost. Bring it indoors before the nights turn cold.',
    zh: '喜欢温暖湿润，不耐霜冻，夜里转凉前就要搬进屋。',
  },
  toxicity: {
    en: 'Listed as non-toxic to cats, dogs and children. Some unrelated plants sold as “jasmine” are poisonous, so look for Jasminum on the label.',
    zh: '对猫、狗和孩子无毒。但有些名字里带“茉莉”的植物并非同类，而且有毒，购买时请认准学名 Jasminum。',
  },
  leafTips: [
    {
      title: { en: 'Vein network', zh: '网状叶脉' },
      text: {
        en: 'New leaves that yellow between green veins may be short of iron, often because of hard water. Switch to rainwater.',
        zh: '新叶发黄、叶脉却还绿着，可能是缺铁，常与水质偏硬有关。改浇雨水试试。',
      },
    },
    {
      title: { en: 'Thin blade', zh: '纸质的叶片' },
      text: {
        en: 'This thin, puckered leaf wilts quickly. In hot weather, test the soil every day.',
        zh: '叶片薄而微皱，缺水很快就蔫。天热时每天都要摸摸盆土。',
      },
    },
    {
      title: { en: 'Tufts of hair', zh: '脉腋的簇毛' },
      text: {
        en: 'Tiny tufts where the veins meet underneath are part of the leaf. They are not mealybugs.',
        zh: '叶背叶脉分叉处的小簇绒毛是天生的，不是粉蚧。',
      },
    },
    {
      title: { en: 'Bud at the base', zh: '叶腋的芽' },
      text: {
        en: 'New shoots grow from these buds. After flowering, prune just above a pair of leaves.',
        zh: '新枝就从这些芽长出来。花谢后，在一对叶子的上方剪一刀。',
      },
    },
  ],
};
