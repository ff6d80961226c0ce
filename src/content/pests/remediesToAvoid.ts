import type { RemedyToAvoid } from './types';

export const REMEDIES_TO_AVOID: readonly RemedyToAvoid[] = [
  {
    id: 'kitchen-sprays',
    name: {
      en: 'Washing-up liquid, vinegar, salt, garlic or chilli',
      zh: '洗洁精、醋、盐水、大蒜水、辣椒水',
    },
    reason: {
      en: 'Kitchen sprays have no tested dose. They can burn leaves and hurt people and pets. Use a labelled insecticidal soap instead.',
      zh: '这些自制药水没有经过验证的安全用量，可能烧伤叶片，也可能伤到人和宠物。请改用有正规标签的杀虫皂。',
    },
  },
  {
    id: 'tobacco-water',
    name: { en: 'Tobacco water', zh: '烟丝水、烟头水' },
    reason: {
      en: 'Nicotine is highly poisonous to people and pets. Never make this, even in a small amount.',
      zh: '尼古丁对人和宠物都有剧毒，再少也不要泡。',
    },
  },
  {
    id: 'leaf-polish',
    name: {
      en: 'Milk, mayonnaise or beer as leaf polish',
      zh: '用牛奶、蛋黄酱或啤酒擦叶',
    },
    reason: {
      en: 'They leave a film that gathers dirt. A cloth and plain water do the job better.',
      zh: '擦完会留下一层膜，反而更沾灰。湿布加清水就够了。',
    },
  },
  {
    id: 'kitchen-scraps',
    name: {
      en: 'Banana peel, coffee grounds, eggshells or rice water',
      zh: '往盆里倒果皮、咖啡渣、蛋壳、淘米水',
    },
    reason: {
      en: 'Scraps do little for a plant until they have been composted. In a pot they go mouldy and draw flies.',
      zh: '厨余没有腐熟，植物几乎吸收不了，只会在盆里发霉、招虫。',
    },
  },
  {
    id: 'gnat-remedies',
    name: {
      en: 'Peroxide or cinnamon for gnats',
      zh: '用双氧水或肉桂粉治小黑飞',
    },
    reason: {
      en: 'There is little evidence that either works. Letting the soil dry between waterings does.',
      zh: '效果缺乏可靠的证据，不如等盆土干一干再浇水。',
    },
  },
  {
    id: 'essential-oils',
    name: { en: 'Essential oils and mothballs', zh: '精油、樟脑丸' },
    reason: {
      en: 'Both can poison pets, and a child can mistake a mothball for a sweet. Keep them away from your pots.',
      zh: '两样都可能让宠物中毒，樟脑丸还容易被孩子当成糖果，别往花盆里放。',
    },
  },
  {
    id: 'gravel-layer',
    name: { en: 'Gravel in the bottom of the pot', zh: '靠盆底垫石子排水' },
    reason: {
      en: 'It is no substitute for a drainage hole, and it leaves less room for roots. Use a pot with a hole and an airy mix.',
      zh: '石子代替不了排水孔，还占了根的地方。用有孔的花盆和疏松的土才管用。',
    },
  },
  {
    id: 'misting',
    name: { en: 'Misting to raise humidity', zh: '靠喷水加湿' },
    reason: {
      en: 'The effect lasts only minutes, and wet leaves invite disease. A humidifier works far better.',
      zh: '效果只能维持几分钟，叶面总是湿的还容易生病。加湿器管用得多。',
    },
  },
];
