import type { GlossaryEntry } from './types';

export const SOIL_TERMS = [
  {
    id: 'potting-mix',
    category: 'soil',
    term: { en: 'Potting mix', zh: '营养土' },
    definition: {
      en: 'A light blend made for pots, which holds both water and air. In Britain it is often sold as compost.',
      zh: '专为盆栽调配的疏松基质，既能保水，又能透气。',
    },
    example: {
      en: 'Use potting mix indoors, because garden soil packs hard in a pot.',
      zh: '室内养花最好用营养土，地里挖来的土装进盆容易板结。',
    },
    synonyms: [
      'potting compost',
      'potting soil',
      'substrate',
      '盆土',
      '基质',
      '培养土',
    ],
  },
  {
    id: 'perlite',
    category: 'soil',
    term: { en: 'Perlite', zh: '珍珠岩' },
    definition: {
      en: 'Light, white granules of heated volcanic glass that open up a mix and let air in.',
      zh: '火山岩经高温膨化而成的白色轻质颗粒，能让盆土更疏松透气。',
    },
    example: {
      en: 'Stir a few handfuls of perlite into the mix for a snake plant.',
      zh: '种虎尾兰时，往土里拌几把珍珠岩。',
    },
    synonyms: ['grit', 'pumice', '颗粒土'],
  },
  {
    id: 'coir',
    category: 'soil',
    term: { en: 'Coir', zh: '椰糠' },
    definition: {
      en: 'Fibre from coconut husks. It holds water well and is often used in place of peat.',
      zh: '用椰子外壳加工成的基质，保水性好，常用来代替泥炭。',
    },
    example: {
      en: 'Soak a block of coir and it swells to several times its size.',
      zh: '一块椰砖泡上水，能胀成好几倍的椰糠。',
    },
    synonyms: ['coco fiber', 'coconut fibre', 'peat-free', '椰砖'],
  },
  {
    id: 'orchid-bark',
    category: 'soil',
    term: { en: 'Orchid bark', zh: '兰花树皮' },
    definition: {
      en: 'Chunks of bark that hold an orchid steady while leaving plenty of air around its roots.',
      zh: '种兰花用的树皮块，既能固定植株，又给根留足了空气。',
    },
    example: {
      en: 'Replace a moth orchid’s bark when it turns soft and crumbly.',
      zh: '蝴蝶兰盆里的树皮发软、一捏就碎，就该换了。',
    },
    synonyms: ['bark chips', '松树皮', '植料'],
  },
  {
    id: 'soil-ph',
    category: 'soil',
    term: { en: 'Soil pH', zh: '土壤酸碱度' },
    definition: {
      en: 'How acid or alkaline the soil is. Below 7 is acid, and most houseplants like it slightly so.',
      zh: '表示土壤偏酸还是偏碱。低于 7 为酸性，多数室内植物喜欢微酸的土。',
    },
    example: {
      en: 'Years of hard water can raise the pH and turn a jasmine’s new leaves yellow.',
      zh: '常年浇硬水，盆土会变碱，茉莉的新叶就容易发黄。',
    },
    synonyms: ['acid', 'alkaline', 'pH 值', '酸性土', '碱性土'],
  },
  {
    id: 'fertiliser',
    category: 'soil',
    term: { en: 'Fertiliser', zh: '肥料' },
    definition: {
      en: 'Nutrients you add to replace those a plant has used up in its pot. Too little is safer than too much.',
      zh: '用来补充盆土养分的东西。宁可淡一点、少一点，也别过量。',
    },
    example: {
      en: 'Give a monstera liquid fertiliser once a month, and stop for the winter.',
      zh: '龟背竹每月浇一次液肥，入冬就停。',
    },
    synonyms: [
      'fertilizer',
      'plant food',
      'feed',
      'fertilizing',
      '施肥',
      '花肥',
      '营养液',
    ],
  },
  {
    id: 'npk',
    category: 'soil',
    term: { en: 'NPK', zh: '氮磷钾' },
    definition: {
      en: 'The three numbers on a fertiliser label, giving its share of nitrogen (N), phosphorus (P) and potassium (K).',
      zh: '肥料包装上的三个数字，依次表示氮（N）、磷（P）、钾（K）的含量。',
    },
    example: {
      en: 'A balanced feed, with three similar numbers, suits most leafy plants.',
      zh: '三个数字差不多的均衡肥，适合大多数观叶植物。',
    },
    synonyms: ['nitrogen', 'phosphorus', 'potassium', '复合肥'],
  },
  {
    id: 'slow-release-fertiliser',
    category: 'soil',
    term: { en: 'Slow-release fertiliser', zh: '缓释肥' },
    definition: {
      en: 'Granules or sticks that feed a little at a time over several months.',
      zh: '能在几个月里一点点释放养分的颗粒肥或肥棒。',
    },
    example: {
      en: 'If your new mix already contains it, you can skip liquid feed for a while.',
      zh: '新土里已经拌了缓释肥，这阵子就不用再浇液肥。',
    },
    synonyms: [
      'slow-release fertilizer',
      'controlled-release',
      'granules',
      '控释肥',
    ],
  },
  {
    id: 'repotting',
    category: 'soil',
    term: { en: 'Repotting', zh: '换盆' },
    definition: {
      en: 'Moving a plant into fresh mix, usually in a slightly larger pot. Spring is the best time.',
      zh: '给植物换上新土，通常也换个稍大的盆。春天最合适。',
    },
    example: {
      en: 'Move up just one size, say from a 12 cm pot to a 15 cm one.',
      zh: '花盆大一号就够，比如从 12 厘米换到 15 厘米。',
    },
    synonyms: ['potting on', 'transplanting', '翻盆', '换土'],
  },
  {
    id: 'root-bound',
    category: 'soil',
    term: { en: 'Root-bound', zh: '根系满盆' },
    definition: {
      en: 'Having so many roots that they circle the pot and leave little room for soil or water.',
      zh: '根长得太满，沿着盆壁打转，盆里存不住多少土和水。',
    },
    example: {
      en: 'Roots poke out of the drainage hole, and water runs straight through.',
      zh: '根从排水孔钻了出来，水一浇就漏光。',
    },
    synonyms: ['pot-bound', 'rootbound', '盘根', '爆根'],
  },
  {
    id: 'root-ball',
    category: 'soil',
    term: { en: 'Root ball', zh: '土团' },
    definition: {
      en: 'The roots and the soil they hold, which come out of the pot in one piece.',
      zh: '脱盆时，根和它抱着的土连成的一整块。',
    },
    example: {
      en: 'When you repot, set the root ball at the same depth as before.',
      zh: '换盆时，土团埋得和原来一样深就好。',
    },
    synonyms: ['rootball', '根团', '土球'],
  },
  {
    id: 'compaction',
    category: 'soil',
    term: { en: 'Compaction', zh: '板结' },
    definition: {
      en: 'Soil that has packed so tightly that water and air struggle to get in.',
      zh: '盆土变得又紧又硬，水渗不下去，气也透不进来。',
    },
    example: {
      en: 'If water sits on top for minutes, loosen the surface or repot in fresh mix.',
      zh: '浇下去的水半天不渗，就该松土或换土了。',
    },
    synonyms: ['hard soil', 'compacted soil', 'aeration', '松土'],
  },
] as const satisfies readonly GlossaryEntry[];
