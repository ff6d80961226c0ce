import type { GlossaryEntry } from './types';

export const GROWTH_TERMS = [
  {
    id: 'node',
    category: 'growth',
    term: { en: 'Node', zh: '茎节' },
    definition: {
      en: 'The point on a stem where a leaf is attached. New shoots and roots grow from here.',
      zh: '茎上长叶子的位置，新芽和新根都从这里长出来。',
    },
    example: {
      en: 'A pothos leaf with no node may stay green in water, but it will never become a vine.',
      zh: '不带茎节的绿萝叶子，泡在水里能绿很久，却长不成一棵。',
    },
    synonyms: ['joint', 'internode', '节', '节点'],
  },
  {
    id: 'cutting',
    category: 'growth',
    term: { en: 'Cutting', zh: '扦插' },
    definition: {
      en: 'A piece of stem or leaf that is cut off and encouraged to grow roots of its own.',
      zh: '剪下一段枝条或一片叶子，让它生根，长成新的植株。',
    },
    example: {
      en: 'Stand a pothos cutting in water, and pot it up when the roots are as long as a finger.',
      zh: '剪一段绿萝插在水里，根长到手指那么长就可以上盆。',
    },
    synonyms: ['slip', 'rooting', '插条', '插穗', '叶插'],
  },
  {
    id: 'propagation',
    category: 'growth',
    term: { en: 'Propagation', zh: '繁殖' },
    definition: {
      en: 'Making new plants from seeds, cuttings or pieces of a plant you already have.',
      zh: '用播种、扦插、分株等办法，得到新的植株。',
    },
    example: {
      en: 'Propagation turns one spider plant into presents for all your friends.',
      zh: '一盆吊兰繁殖起来，够送遍身边的朋友。',
    },
    synonyms: ['propagating', 'multiplying', '育苗'],
  },
  {
    id: 'division',
    category: 'growth',
    term: { en: 'Division', zh: '分株' },
    definition: {
      en: 'Splitting a clump into smaller plants, each with its own roots and leaves.',
      zh: '把一大丛植物分成几小丛，每丛都带着根和叶。',
    },
    example: {
      en: 'Divide a crowded snake plant when you repot it in spring.',
      zh: '虎尾兰长满了盆，可以趁春天换盆时分株。',
    },
    synonyms: ['dividing', 'splitting', '分盆'],
  },
  {
    id: 'offset',
    category: 'growth',
    term: { en: 'Offset', zh: '侧芽' },
    definition: {
      en: 'A young plant that grows beside its parent, or at the end of a runner.',
      zh: '从母株旁边或走茎末端长出来的小植株。',
    },
    example: {
      en: 'Once an echeveria’s offset has a few roots, it can have its own pot.',
      zh: '拟石莲的侧芽长出几条根，就可以单独上盆了。',
    },
    synonyms: [
      'pup',
      'plantlet',
      'baby plant',
      'runner',
      '小崽',
      '吸芽',
      '走茎',
    ],
  },
  {
    id: 'aerial-root',
    category: 'growth',
    term: { en: 'Aerial root', zh: '气生根' },
    definition: {
      en: 'A root that grows above the soil, to cling to a support or take in moisture.',
      zh: '长在土面以上的根，用来攀附，或吸收周围的水分。',
    },
    example: {
      en: 'A moth orchid’s silvery roots wander out of the pot. Leave them be.',
      zh: '蝴蝶兰银白色的根伸到盆外是正常的，不用剪。',
    },
    synonyms: ['air root', '气根'],
  },
  {
    id: 'dormancy',
    category: 'growth',
    term: { en: 'Dormancy', zh: '休眠' },
    definition: {
      en: 'A rest in which a plant grows little or not at all, usually in the cool, dark months. It then needs less water and no feed.',
      zh: '植物暂停或放慢生长的一段时间，多在冷而少光的季节。这时要少浇水，不施肥。',
    },
    example: {
      en: 'A snake plant that does nothing all winter is resting, not dying.',
      zh: '虎尾兰一冬天没动静，是在休眠，不是养坏了。',
    },
    synonyms: ['dormant', 'winter rest', 'resting', '休眠期'],
  },
  {
    id: 'growing-season',
    category: 'growth',
    term: { en: 'Growing season', zh: '生长期' },
    definition: {
      en: 'The months when a plant is making new leaves and roots. For most houseplants that is spring to early autumn.',
      zh: '植物不断长叶、生根的那几个月。多数室内植物是从春天到初秋。',
    },
    example: {
      en: 'Feed, repot and take cuttings during the growing season.',
      zh: '施肥、换盆、扦插，都最好赶在生长期。',
    },
    synonyms: ['active growth', '生长季'],
  },
  {
    id: 'pruning',
    category: 'growth',
    term: { en: 'Pruning', zh: '修剪' },
    definition: {
      en: 'Cutting off stems or leaves to shape a plant or to remove what is dead or diseased.',
      zh: '剪去一些枝叶，整理株型，或去掉枯枝病叶。',
    },
    example: {
      en: 'Prune jasmine after each round of flowers, just above a pair of leaves.',
      zh: '茉莉每开完一茬花，就在一对叶子的上方剪一刀。',
    },
    synonyms: ['trimming', 'cutting back', 'deadheading', '剪枝'],
  },
  {
    id: 'pinching-out',
    category: 'growth',
    term: { en: 'Pinching out', zh: '摘心' },
    definition: {
      en: 'Nipping off a shoot’s soft tip so that it branches and grows bushier.',
      zh: '掐掉枝条顶端的嫩尖，促使它多发侧枝。',
    },
    example: {
      en: 'Pinch out a young jasmine in spring, but never a palm, whose stems have only one growing point.',
      zh: '茉莉小苗春天可以摘心；袖珍椰子每根茎只有一个生长点，千万不能掐。',
    },
    synonyms: ['pinching', 'tipping', '打顶', '掐尖'],
  },
  {
    id: 'variegation',
    category: 'growth',
    term: { en: 'Variegation', zh: '斑锦' },
    definition: {
      en: 'Stripes or patches of white, cream or yellow on a leaf. These parts make little food, so the plant needs more light.',
      zh: '叶片上白色、乳白或黄色的条纹和斑块。这些部分几乎不制造养分，所以植株更需要光。',
    },
    example: {
      en: 'A golden pothos loses its variegation in a dim hallway.',
      zh: '绿萝放在昏暗的过道里，叶上的金斑会渐渐消失。',
    },
    synonyms: ['variegated', '锦化', '斑叶', '花叶'],
  },
  {
    id: 'crown',
    category: 'growth',
    term: { en: 'Crown', zh: '株心' },
    definition: {
      en: 'The heart of a plant, where the stem meets the roots or where new leaves emerge.',
      zh: '植株的中心，也就是茎根相接或新叶抽出的部位。',
    },
    example: {
      en: 'Water left in a moth orchid’s crown can rot it.',
      zh: '蝴蝶兰的叶心积了水，很容易烂心。',
    },
    synonyms: ['rosette centre', 'rosette center', '叶心', '根颈'],
  },
] as const satisfies readonly GlossaryEntry[];
