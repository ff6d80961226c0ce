import type { GlossaryEntry } from './types';

export const HEALTH_TERMS = [
  {
    id: 'ventilation',
    category: 'health',
    term: { en: 'Ventilation', zh: '通风' },
    definition: {
      en: 'Fresh, gently moving air. It dries leaves and soil, which keeps mould and rot away.',
      zh: '让新鲜空气缓缓流动。叶面和盆土干得快，就不容易发霉、烂根。',
    },
    example: {
      en: 'Open a window for 20 minutes, moving tender plants out of the cold draught first.',
      zh: '每天开窗 20 分钟；天冷时，先把怕冻的植物挪离风口。',
    },
    synonyms: ['airflow', 'airing', 'air circulation', '换气', '开窗'],
  },
  {
    id: 'quarantine',
    category: 'health',
    term: { en: 'Quarantine', zh: '隔离' },
    definition: {
      en: 'Keeping a new or sick plant apart so that pests and diseases cannot spread.',
      zh: '把新买的或生病的植物单独放置，防止病虫害传开。',
    },
    example: {
      en: 'Keep a new plant in another room for at least three weeks.',
      zh: '新买的植物先在别的房间放上至少三周。',
    },
    synonyms: ['isolation', 'isolate', '隔离观察'],
  },
  {
    id: 'insecticidal-soap',
    category: 'health',
    term: { en: 'Insecticidal soap', zh: '杀虫皂' },
    definition: {
      en: 'A soap made for plants that kills soft-bodied pests on contact. It works only while wet, and it is not the same as washing-up liquid.',
      zh: '专用于植物的皂液，直接喷到软体害虫身上才有效，干了就不起作用。不能用洗洁精代替。',
    },
    example: {
      en: 'Try it on one leaf first, then spray both sides of the rest.',
      zh: '先拿一片叶子试喷，没问题再把其余叶片的正反面喷到。',
    },
    synonyms: ['soap spray', 'fatty acids', '钾皂', '脂肪酸钾'],
  },
  {
    id: 'neem-oil',
    category: 'health',
    term: { en: 'Neem oil', zh: '苦楝油' },
    definition: {
      en: 'An oil from the seeds of the neem tree, sold in some countries as a pest spray. Follow the label, and never put it on a pet.',
      zh: '从印楝种子里榨出的油，也叫印楝油，可用来防治害虫。要按说明使用，切勿用在宠物身上。',
    },
    example: {
      en: 'Neem oil can smother young scale insects, but it may damage a fern.',
      zh: '苦楝油能闷死介壳虫的幼虫，但可能伤到蕨类。',
    },
    synonyms: ['horticultural oil', '印楝油', '楝油', '园艺油'],
  },
  {
    id: 'root-rot',
    category: 'health',
    term: { en: 'Root rot', zh: '烂根' },
    definition: {
      en: 'The decay of roots in soil that has stayed wet for too long. They turn brown, soft and smelly.',
      zh: '盆土长期过湿，根因此腐烂，变得发褐、发软、有臭味。',
    },
    example: {
      en: 'A plant that wilts in wet soil may have root rot, so do not water it again.',
      zh: '土是湿的，叶子却蔫了，可能是烂根，千万别再浇水。',
    },
    synonyms: ['rotten roots', 'mushy roots', '根腐病', '沤根'],
  },
  {
    id: 'leaf-scorch',
    category: 'health',
    term: { en: 'Leaf scorch', zh: '日灼' },
    definition: {
      en: 'Dry, bleached or brown patches where the sun was stronger than a leaf could bear. The marks do not heal.',
      zh: '阳光太强，在叶片上晒出的干枯白斑或褐斑，不会再复原。',
    },
    example: {
      en: 'A calathea can scorch in a single afternoon on a sunny sill.',
      zh: '竹芋在向阳的窗台上晒一个下午，就可能晒伤。',
    },
    synonyms: ['sunburn', 'sun scorch', 'leaf burn', '晒伤', '焦叶'],
  },
  {
    id: 'toxicity',
    category: 'health',
    term: { en: 'Toxicity', zh: '毒性' },
    definition: {
      en: 'How harmful a plant is if chewed or touched. If a child or pet has chewed one, clear their mouth, do not make them sick, and call a poisons service or a vet. For trouble breathing or swallowing, call emergency help at once.',
      zh: '植物被啃咬或接触后造成伤害的程度。孩子或宠物误食后，先清理口腔，不要催吐，并尽快联系医生或兽医；出现呼吸或吞咽困难，要立即呼叫急救。',
    },
    example: {
      en: 'Monstera and pothos burn the mouth when chewed, so keep them out of reach.',
      zh: '龟背竹和绿萝咬了会灼痛口腔，要放在够不着的地方。',
    },
    synonyms: [
      'poisonous',
      'toxic',
      'pet-safe',
      'cats',
      'dogs',
      '有毒',
      '中毒',
      '宠物安全',
    ],
  },
  {
    id: 'chlorosis',
    category: 'health',
    term: { en: 'Chlorosis', zh: '黄化' },
    definition: {
      en: 'Yellowing of leaves that should be green, often from soggy roots or a missing nutrient.',
      zh: '本该是绿色的叶片变黄，常见的原因是根部过湿或缺少某种养分。',
    },
    example: {
      en: 'Yellow new leaves with green veins suggest that the plant cannot get enough iron.',
      zh: '新叶发黄而叶脉仍绿，多半是吸收不到足够的铁。',
    },
    synonyms: ['yellow leaves', 'yellowing', 'iron deficiency', '黄叶', '缺铁'],
  },
  {
    id: 'wilting',
    category: 'health',
    term: { en: 'Wilting', zh: '萎蔫' },
    definition: {
      en: 'Drooping that happens when leaves lose water faster than the roots replace it.',
      zh: '叶片失水比根吸水快，枝叶因此软塌下垂。',
    },
    example: {
      en: 'Feel the soil first: dry means thirst, while wet points to damaged roots.',
      zh: '先摸土：土干是渴了，土湿则可能是根出了问题。',
    },
    synonyms: ['drooping', 'limp', '发蔫', '打蔫'],
  },
  {
    id: 'honeydew',
    category: 'health',
    term: { en: 'Honeydew', zh: '蜜露' },
    definition: {
      en: 'The sticky liquid left by sap-sucking pests. Black, sooty mould often grows on it.',
      zh: '吸汁害虫排出的黏液，上面常会长出一层黑霉。',
    },
    example: {
      en: 'If the shelf under a plant feels sticky, look for scale insects or aphids.',
      zh: '花盆旁的桌面发黏，就找找有没有介壳虫或蚜虫。',
    },
    synonyms: ['sticky leaves', 'sooty mould', 'sooty mold', '煤污病', '黏液'],
  },
  {
    id: 'sticky-trap',
    category: 'health',
    term: { en: 'Sticky trap', zh: '粘虫板' },
    definition: {
      en: 'A coloured card coated in glue that catches flying pests and shows how many there are.',
      zh: '涂了胶的彩色纸板，能粘住会飞的害虫，也能看出虫多虫少。',
    },
    example: {
      en: 'Fewer gnats on the trap each week means you are winning.',
      zh: '黄板上的小黑飞一周比一周少，就是见效了。',
    },
    synonyms: ['yellow card', 'fly trap', '黄板', '蓝板'],
  },
  {
    id: 'fertiliser-burn',
    category: 'health',
    term: { en: 'Fertiliser burn', zh: '肥害' },
    definition: {
      en: 'Damage to roots and leaf tips from feed that is too strong or given too often.',
      zh: '肥太浓或施得太勤，把根和叶尖“烧”坏了。',
    },
    example: {
      en: 'If the tips turn brown soon after feeding, flush the pot with plain water.',
      zh: '施肥后不久叶尖就焦了，赶紧用清水淋洗盆土。',
    },
    synonyms: [
      'fertilizer burn',
      'overfeeding',
      'salt build-up',
      '烧根',
      '烧苗',
    ],
  },
] as const satisfies readonly GlossaryEntry[];
