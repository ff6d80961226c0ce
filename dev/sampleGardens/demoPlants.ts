import type { LocalizedText } from '../../src/domain/language';
import type { PlantSpeciesId } from '../../src/domain/species';

export interface DemoDiaryEntry {
  daysAgo: number;
  text: LocalizedText;
  heightCm: number;
  photoZoom?: number;
}

export interface DemoPlant {
  nickname: LocalizedText;
  speciesId: PlantSpeciesId;
  speciesName?: LocalizedText;
  location: LocalizedText;
  notes?: LocalizedText;
  potDiameterCm: number;
  daysUntilDue: number;
  eventCount: number;
  gapFactor?: number;
  repottedDaysAgo?: number;
  archivedDaysAgo?: number;
  diary?: DemoDiaryEntry[];
}

const LIVING_ROOM = { en: 'Living room', zh: '客厅' };
const STUDY = { en: 'Study', zh: '书房' };
const BEDROOM = { en: 'Bedroom', zh: '卧室' };

const APPLE_DIARY: DemoDiaryEntry[] = [
  {
    daysAgo: 180,
    text: { en: 'Settled in on the desk.', zh: '在书桌上安了家。' },
    heightCm: 33,
    photoZoom: 1,
  },
  {
    daysAgo: 145,
    text: { en: 'Moved away from the radiator.', zh: '搬到了远离暖气的地方。' },
    heightCm: 34,
  },
  {
    daysAgo: 110,
    text: {
      en: 'Rainwater stopped the brown edges.',
      zh: '改用雨水后不再焦边。',
    },
    heightCm: 36,
  },
  {
    daysAgo: 75,
    text: { en: 'Two new shoots at the base.', zh: '基部冒出两个新芽。' },
    heightCm: 37.5,
    photoZoom: 1.15,
  },
  {
    daysAgo: 40,
    text: {
      en: 'Wiped the leaves and turned the pot.',
      zh: '擦了叶片，转了盆。',
    },
    heightCm: 40,
  },
  {
    daysAgo: 6,
    text: {
      en: 'The biggest leaf so far has opened.',
      zh: '最大的一片叶子展开了。',
    },
    heightCm: 42,
    photoZoom: 1.3,
  },
];

export const DEMO_PLANTS: readonly DemoPlant[] = [
  {
    nickname: { en: 'Big Moss', zh: '大龟' },
    speciesId: 'monstera',
    location: LIVING_ROOM,
    notes: {
      en: 'Grown from a cutting. Tie new stems to the moss pole.',
      zh: '扦插长大的。新枝要绑到水苔柱上。',
    },
    potDiameterCm: 24,
    daysUntilDue: -2,
    eventCount: 40,
    repottedDaysAgo: 200,
  },
  {
    nickname: { en: 'Apple', zh: '小苹果' },
    speciesId: 'calathea-orbifolia',
    location: STUDY,
    potDiameterCm: 16,
    daysUntilDue: 0,
    eventCount: 56,
    diary: APPLE_DIARY,
  },
  {
    nickname: { en: 'Spike', zh: '小剑' },
    speciesId: 'snake-plant',
    location: BEDROOM,
    potDiameterCm: 18,
    daysUntilDue: 4,
    eventCount: 16,
  },
  {
    nickname: { en: 'Goldie', zh: '金金' },
    speciesId: 'golden-pothos',
    location: LIVING_ROOM,
    potDiameterCm: 15,
    daysUntilDue: 5,
    eventCount: 18,
    gapFactor: 1.8,
  },
  {
    nickname: { en: 'Luna', zh: '月儿' },
    speciesId: 'moth-orchid',
    location: STUDY,
    potDiameterCm: 12,
    daysUntilDue: 5,
    eventCount: 20,
  },
  {
    nickname: { en: 'Penny', zh: '圆圆' },
    speciesId: 'other',
    speciesName: { en: 'Chinese money plant', zh: '镜面草' },
    location: LIVING_ROOM,
    potDiameterCm: 11,
    daysUntilDue: 6,
    eventCount: 8,
  },
  {
    nickname: { en: 'Fernando', zh: '卷卷' },
    speciesId: 'boston-fern',
    location: BEDROOM,
    potDiameterCm: 20,
    daysUntilDue: -30,
    eventCount: 24,
    archivedDaysAgo: 28,
  },
];
