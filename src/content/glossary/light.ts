import type { GlossaryEntry } from './types';

export const LIGHT_TERMS = [
  {
    id: 'indirect-light',
    category: 'light',
    term: { en: 'Indirect light', zh: '散射光' },
    definition: {
      en: 'Bright daylight that reaches a plant without the sun shining straight on its leaves.',
      zh: '环境明亮，但阳光不直接照在叶片上的光线。',
    },
    example: {
      en: 'A monstera does well behind a sheer curtain, or a step back from a sunny window.',
      zh: '龟背竹放在纱帘后面，或离向阳的窗户一两步远，就长得很好。',
    },
    synonyms: [
      'filtered light',
      'bright indirect',
      'diffused light',
      '间接光',
      '漫射光',
    ],
  },
  {
    id: 'direct-sun',
    category: 'light',
    term: { en: 'Direct sun', zh: '直射光' },
    definition: {
      en: 'Sunshine that falls straight on the leaves and casts a sharp shadow.',
      zh: '直接照在叶片上、能投下清晰影子的阳光。',
    },
    example: {
      en: 'Gentle morning sun suits many plants that would burn at midday.',
      zh: '许多植物晒得了早晨的太阳，却受不了正午的。',
    },
    synonyms: ['sunlight', '直晒', '阳光直射'],
  },
  {
    id: 'full-sun',
    category: 'light',
    term: { en: 'Full sun', zh: '全日照' },
    definition: {
      en: 'At least six hours of direct sun a day.',
      zh: '每天至少有六个小时的直射阳光。',
    },
    example: {
      en: 'Jasmine needs full sun to flower well.',
      zh: '茉莉要全日照，花才开得多。',
    },
    synonyms: ['sun-loving', '喜阳', '阳性植物'],
  },
  {
    id: 'partial-shade',
    category: 'light',
    term: { en: 'Partial shade', zh: '半阴' },
    definition: {
      en: 'A spot that gets a few hours of gentle sun, or dappled light, and is shaded for the rest of the day.',
      zh: '一天里只有几个小时柔和的阳光，或只有斑驳光影的环境。',
    },
    example: {
      en: 'An east-facing windowsill is in partial shade: sunny at breakfast and shaded by lunch.',
      zh: '朝东的窗台早上有太阳，中午就阴了，正是半阴。',
    },
    synonyms: ['part shade', 'semi-shade', '半日照'],
  },
  {
    id: 'low-light',
    category: 'light',
    term: { en: 'Low light', zh: '弱光' },
    definition: {
      en: 'Dim daylight, such as you find far from a window. Some plants put up with it, but none can live in the dark.',
      zh: '离窗户较远处那种偏暗的自然光。有些植物能忍耐，但没有哪种能在黑暗里生长。',
    },
    example: {
      en: 'A parlour palm lives in low light, though it grows slowly and drinks less.',
      zh: '袖珍椰子在弱光下也能活，只是长得慢，水也要少浇。',
    },
    synonyms: ['shade tolerant', 'dim', '耐阴', '低光照'],
  },
  {
    id: 'aspect',
    category: 'light',
    term: { en: 'Aspect', zh: '朝向' },
    definition: {
      en: 'The direction a window faces. Windows facing the equator get the most sun: south in the northern hemisphere, north in the southern.',
      zh: '窗户对着的方向。北半球朝南的窗阳光最多，南半球则是朝北的。',
    },
    example: {
      en: 'A west aspect brings hot afternoon sun in summer.',
      zh: '朝西的窗户，夏天下午西晒很厉害。',
    },
    synonyms: ['exposure', 'window direction', 'orientation', '窗向'],
  },
  {
    id: 'uv-index',
    category: 'light',
    term: { en: 'UV index', zh: '紫外线指数' },
    definition: {
      en: 'A measure of how strong the sun’s ultraviolet rays are outdoors. From 6 upwards it is high, a useful hint that the sun is fierce.',
      zh: '表示室外紫外线强弱的数值。达到 6 就算强，也说明这天的太阳很毒。',
    },
    example: {
      en: 'With a UV index of 8, draw a sheer curtain in front of your fern at midday.',
      zh: '紫外线指数到了 8，中午就给蕨类拉上纱帘。',
    },
    synonyms: ['ultraviolet', 'UVI', '紫外线'],
  },
  {
    id: 'grow-light',
    category: 'light',
    term: { en: 'Grow light', zh: '补光灯' },
    definition: {
      en: 'A lamp made to give plants the light they need when daylight falls short.',
      zh: '自然光不够时，专门给植物补充光照的灯。',
    },
    example: {
      en: 'A grow light on a timer keeps succulents compact through winter.',
      zh: '冬天用定时的补光灯，多肉就不容易长散。',
    },
    synonyms: ['plant lamp', 'LED', '植物灯', '生长灯'],
  },
  {
    id: 'leggy-growth',
    category: 'light',
    term: { en: 'Leggy growth', zh: '徒长' },
    definition: {
      en: 'Long, weak stems with wide gaps between the leaves, made by a plant reaching for light.',
      zh: '植物为了够到光而拼命拔高，茎又细又弱，叶子稀稀拉拉。',
    },
    example: {
      en: 'An echeveria on a dark desk stretches from a rosette into a tower.',
      zh: '拟石莲在昏暗的书桌上放久了，莲座就长成了宝塔。',
    },
    synonyms: ['etiolation', 'stretching', 'spindly', '窜高'],
  },
  {
    id: 'photosynthesis',
    category: 'light',
    term: { en: 'Photosynthesis', zh: '光合作用' },
    definition: {
      en: 'The way leaves use light to turn water and carbon dioxide into sugar, which is a plant’s real food.',
      zh: '叶片借助光，把水和二氧化碳变成糖的过程。这才是植物真正的口粮。',
    },
    example: {
      en: 'Fertiliser cannot make up for a dark corner, because photosynthesis needs light.',
      zh: '没有光就没法进行光合作用，放在暗处，施再多肥也没用。',
    },
    synonyms: ['chlorophyll', '叶绿素'],
  },
  {
    id: 'phototropism',
    category: 'light',
    term: { en: 'Phototropism', zh: '向光性' },
    definition: {
      en: 'A plant’s habit of growing towards the light.',
      zh: '植物朝着有光的方向生长的特性。',
    },
    example: {
      en: 'Give the pot a quarter turn each week to keep the plant upright.',
      zh: '每周把花盆转四分之一圈，株型就不会长歪。',
    },
    synonyms: ['leaning', 'rotating', '转盆', '趋光'],
  },
  {
    id: 'acclimatising',
    category: 'light',
    term: { en: 'Acclimatising', zh: '缓苗' },
    definition: {
      en: 'Giving a plant time to get used to a new home, a new pot or stronger light.',
      zh: '换了环境、花盆或光照之后，给植物一段慢慢适应的时间。',
    },
    example: {
      en: 'Keep a new plant out of strong sun for a week or two before moving it to the windowsill.',
      zh: '刚买回来的花先避开强光放一两周，再搬上窗台。',
    },
    synonyms: [
      'acclimating',
      'acclimatizing',
      'hardening off',
      '服盆',
      '适应环境',
    ],
  },
] as const satisfies readonly GlossaryEntry[];
