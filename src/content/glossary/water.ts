import type { GlossaryEntry } from './types';

export const WATER_TERMS = [
  {
    id: 'soil-test',
    category: 'water',
    term: { en: 'Soil test', zh: '摸土' },
    definition: {
      en: 'Feeling the soil with a finger or a wooden skewer to find out whether a plant really needs water.',
      zh: '把手指或竹签插进盆土，试试干湿，再决定浇不浇水。',
    },
    example: {
      en: 'Your pothos is due today, but the soil still feels damp, so you wait two more days.',
      zh: '绿萝今天该浇水了，可一摸土还是潮的，那就再等两天。',
    },
    synonyms: ['finger test', 'moisture check', '指测法', '判断干湿'],
  },
  {
    id: 'overwatering',
    category: 'water',
    term: { en: 'Overwatering', zh: '浇水过多' },
    definition: {
      en: 'Watering so often that the soil never dries and the roots run out of air. It is about how often you water, not how much you pour.',
      zh: '水浇得太勤，盆土总不干，根透不过气。问题出在次数太多，而不是一次浇得太多。',
    },
    example: {
      en: 'Yellow lower leaves and soil that is always wet are the usual signs.',
      zh: '下部叶片发黄，盆土又总是湿的，多半就是水大了。',
    },
    synonyms: ['too much water', '水大', '涝'],
  },
  {
    id: 'underwatering',
    category: 'water',
    term: { en: 'Underwatering', zh: '缺水' },
    definition: {
      en: 'Leaving a plant dry for longer than it can cope with, or giving it sips that never reach the roots.',
      zh: '太久没浇水，或每次只浇一点点，水到不了根部。',
    },
    example: {
      en: 'The pot feels very light and the soil has shrunk away from its sides.',
      zh: '花盆端起来轻飘飘的，土和盆壁之间裂开了缝。',
    },
    synonyms: ['drought', 'thirsty', '干旱'],
  },
  {
    id: 'thorough-watering',
    category: 'water',
    term: { en: 'Thorough watering', zh: '浇透' },
    definition: {
      en: 'Pouring slowly until water runs out of the bottom of the pot, so that every root gets a drink.',
      zh: '慢慢浇，直到盆底有水流出，让所有的根都喝到水。',
    },
    example: {
      en: 'Water a snake plant thoroughly, then leave it alone until the soil is dry.',
      zh: '虎尾兰要么不浇，要浇就浇透，然后等土干了再说。',
    },
    synonyms: ['deep watering', 'soak and dry', '见干见湿', '干透浇透'],
  },
  {
    id: 'bottom-watering',
    category: 'water',
    term: { en: 'Bottom watering', zh: '浸盆' },
    definition: {
      en: 'Standing a pot in shallow water so that the soil draws it up through the drainage hole.',
      zh: '把花盆放进浅水里，让盆土从排水孔自己把水吸上去。',
    },
    example: {
      en: 'Stand an echeveria in water until the surface is damp, and its leaves stay dry.',
      zh: '给拟石莲浸盆，土面湿润就端出来，叶片一点也不沾水。',
    },
    synonyms: ['soaking', '坐盆'],
  },
  {
    id: 'drainage-hole',
    category: 'water',
    term: { en: 'Drainage hole', zh: '排水孔' },
    definition: {
      en: 'The hole in the bottom of a pot that lets spare water out and air in.',
      zh: '花盆底部的孔，多余的水从这里流走，空气也从这里进来。',
    },
    example: {
      en: 'If a pretty pot has no hole, keep the plant in a plastic pot inside it.',
      zh: '好看的花盆没有孔，就把植物连同塑料盆一起套进去。',
    },
    synonyms: ['drain hole', '盆底孔', '透水孔'],
  },
  {
    id: 'waterlogging',
    category: 'water',
    term: { en: 'Waterlogging', zh: '积水' },
    definition: {
      en: 'Soil so full of water that there is no air left for the roots.',
      zh: '盆土的空隙全被水占满，根没有空气可用。',
    },
    example: {
      en: 'A pot left in a full saucer overnight can become waterlogged.',
      zh: '托盘里的水一夜不倒，盆底就可能积水。',
    },
    synonyms: ['soggy soil', 'standing water', '水涝'],
  },
  {
    id: 'tepid-water',
    category: 'water',
    term: { en: 'Tepid water', zh: '常温水' },
    definition: {
      en: 'Water at about room temperature, which feels neither cold nor warm. It spares tropical roots a chill.',
      zh: '和室温差不多、摸着不凉也不热的水，不会激着热带植物的根。',
    },
    example: {
      en: 'In winter, fill the can the evening before so that the water warms up indoors.',
      zh: '冬天头一晚先把水接好，放在屋里，第二天再浇。',
    },
    synonyms: ['lukewarm water', 'room temperature water', '温水', '水温'],
  },
  {
    id: 'hard-water',
    category: 'water',
    term: { en: 'Hard water', zh: '硬水' },
    definition: {
      en: 'Water with a lot of dissolved calcium and magnesium. Most plants accept it, but a few prefer rainwater.',
      zh: '含钙、镁较多的水。多数植物不在乎，少数更喜欢雨水。',
    },
    example: {
      en: 'If your kettle furs up quickly, give your calathea rainwater.',
      zh: '家里的水壶容易结水垢，浇竹芋就最好改用雨水。',
    },
    synonyms: ['limescale', 'lime', '水垢', '水碱'],
  },
  {
    id: 'humidity',
    category: 'water',
    term: { en: 'Humidity', zh: '空气湿度' },
    definition: {
      en: 'How much moisture the air holds, given as a percentage. Most houseplants are comfortable between 40% and 60%.',
      zh: '空气的潮湿程度，用百分比表示。多数室内植物在 40%–60% 时比较舒服。',
    },
    example: {
      en: 'When the heating comes on, humidity drops and a fern’s tips turn crisp.',
      zh: '一来暖气，湿度就往下掉，蕨类的叶尖跟着发焦。',
    },
    synonyms: ['moist air', 'dry air', 'humidifier', '加湿', '干燥'],
  },
  {
    id: 'misting',
    category: 'water',
    term: { en: 'Misting', zh: '喷雾' },
    definition: {
      en: 'Spraying leaves with fine droplets. It raises humidity for only a few minutes.',
      zh: '往叶片上喷细水雾。加湿的效果只能维持几分钟。',
    },
    example: {
      en: 'For a calathea, a humidifier does more than misting every day.',
      zh: '养竹芋，天天喷水不如开一台加湿器。',
    },
    synonyms: ['spraying', '喷水', '叶面喷水'],
  },
  {
    id: 'flushing',
    category: 'water',
    term: { en: 'Flushing', zh: '淋洗' },
    definition: {
      en: 'Running plenty of water through a pot to wash out salts left by fertiliser and tap water.',
      zh: '用大量清水淋过盆土，冲走肥料和自来水留下的盐分。',
    },
    example: {
      en: 'Flush a spider plant in the sink when a white crust forms on its soil.',
      zh: '吊兰的土面结了白霜，就端到水池里淋洗一遍。',
    },
    synonyms: ['leaching', '洗盐', '大水冲盆'],
  },
] as const satisfies readonly GlossaryEntry[];
