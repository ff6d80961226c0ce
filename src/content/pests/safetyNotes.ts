import type { LocalizedText } from '../../domain/language';

/** Precautions shared by several guides. */
export const SAFETY_NOTES = {
  soap: {
    en: 'Use a labelled insecticidal soap at the rate on the label, with gloves and eye protection. Air the room, and keep children and pets away until the leaves are dry.',
    zh: '请使用有正规标签的杀虫皂，按说明配比，戴好手套和护目镜。用后开窗通风，叶片干透前别让孩子和宠物靠近。',
  },
  oil: {
    en: 'Use only a labelled horticultural or neem oil, and not on ferns or thirsty plants. Never put neem on a pet: it has poisoned cats.',
    zh: '园艺油、苦楝油只用有正规标签的产品，蕨类和正缺水的植物不要用。切勿把苦楝油用在宠物身上，曾有猫因此中毒。',
  },
  alcohol: {
    en: 'Rubbing alcohol catches fire easily and is poisonous to swallow. Use it away from flames, and store it where children and pets cannot reach.',
    zh: '酒精易燃，误服会中毒。使用时远离明火，用完放到孩子和宠物够不着的地方。',
  },
  pyrethrins: {
    en: 'Check the label of any spray for pyrethrins or pyrethroids. They are dangerous to cats and fish.',
    zh: '买药前看清成分：除虫菊素和各种菊酯类药剂对猫和鱼很危险。',
  },
  stickyTraps: {
    en: 'Sticky traps cling to fur, feathers and small fingers. Put them where pets and children cannot touch them.',
    zh: '粘虫板会粘住毛发、羽毛和小手，要放在宠物和孩子碰不到的地方。',
  },
  trimmings: {
    en: 'Bag trimmings and put them straight in the bin, so that no pet or child can chew them. Wear gloves, as some sap irritates skin.',
    zh: '剪下的枝叶随手装袋扔掉，免得被宠物或孩子啃咬。有些植物的汁液刺激皮肤，操作时请戴手套。',
  },
  blades: {
    en: 'Clean blades with 70% alcohol, away from flames. Put the blades and the bottle out of reach of children and pets afterwards.',
    zh: '刀剪用 70%–75% 的酒精消毒，注意远离明火。用完把刀剪和酒精收好，别让孩子和宠物碰到。',
  },
  mould: {
    en: 'Handle mouldy leaves and soil in a well-aired place, away from children, pets and anyone with asthma. Wash your hands afterwards.',
    zh: '处理发霉的枝叶和盆土时要通风，让孩子、宠物和有哮喘的家人回避，事后洗手。',
  },
} satisfies Record<string, LocalizedText>;
