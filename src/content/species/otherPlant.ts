import image from '../../../assets/images/species/other.webp';
import type { SpeciesProfile } from './types';

/** General advice for any species outside the catalogue. */
export const OTHER_PLANT: SpeciesProfile = {
  id: 'other',
  name: { en: 'Other plant', zh: '其他植物' },
  image,
  waterIntervalDays: 7,
  fertiliseIntervalDays: 30,
  soilTest: {
    en: 'Water most plants when the top 2–3 cm is dry.',
    zh: '多数植物等表土往下 2–3 厘米干了再浇。',
  },
  lightAdvice: {
    en: 'Most houseplants like a bright spot out of hot sun. Cacti, succulents and many flowering plants need more.',
    zh: '多数室内植物喜欢明亮的散射光；仙人掌、多肉和许多开花植物则要多晒太阳。',
  },
  feedingAdvice: {
    en: 'A half-strength feed once a month from spring to autumn suits most plants. Stop in winter.',
    zh: '对多数植物来说，春季到秋季每月施一次肥、浓度减半就够了，冬季停肥。',
  },
  waterQualityAdvice: {
    en: 'Tepid tap water suits most plants. Let the pot drain, then empty the saucer.',
    zh: '多数植物用常温的自来水就行，浇完沥干，倒掉托盘里的积水。',
  },
  toxicity: {
    en: 'We do not know whether this plant is toxic. Keep it away from pets and children until you have checked its name with a vet or a poisons service.',
    zh: '这种植物是否有毒还不清楚。向兽医或中毒咨询机构确认之前，请别让宠物和孩子接触。',
  },
};
