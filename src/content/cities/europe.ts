import type { CityGroup } from './types';

export const EUROPE: readonly CityGroup[] = [
  {
    region: { en: 'Austria', zh: '奥地利' },
    countryCode: 'AT',
    cities: [['vienna', 'Vienna', '维也纳', 48.21, 16.37]],
  },
  {
    region: { en: 'Denmark', zh: '丹麦' },
    countryCode: 'DK',
    cities: [['copenhagen', 'Copenhagen', '哥本哈根', 55.68, 12.57]],
  },
  {
    region: { en: 'France', zh: '法国' },
    countryCode: 'FR',
    cities: [['paris', 'Paris', '巴黎', 48.86, 2.35]],
  },
  {
    region: { en: 'Germany', zh: '德国' },
    countryCode: 'DE',
    cities: [
      ['berlin', 'Berlin', '柏林', 52.52, 13.4],
      ['munich', 'Munich', '慕尼黑', 48.14, 11.58],
    ],
  },
  {
    region: { en: 'Greece', zh: '希腊' },
    countryCode: 'GR',
    cities: [['athens', 'Athens', '雅典', 37.98, 23.73]],
  },
  {
    region: { en: 'Ireland', zh: '爱尔兰' },
    countryCode: 'IE',
    cities: [['dublin', 'Dublin', '都柏林', 53.35, -6.26]],
  },
  {
    region: { en: 'Italy', zh: '意大利' },
    countryCode: 'IT',
    cities: [['rome', 'Rome', '罗马', 41.9, 12.5]],
  },
  {
    region: { en: 'Netherlands', zh: '荷兰' },
    countryCode: 'NL',
    cities: [['amsterdam', 'Amsterdam', '阿姆斯特丹', 52.37, 4.9]],
  },
  {
    region: { en: 'Poland', zh: '波兰' },
    countryCode: 'PL',
    cities: [['warsaw', 'Warsaw', '华沙', 52.23, 21.01]],
  },
  {
    region: { en: 'Portugal', zh: '葡萄牙' },
    countryCode: 'PT',
    cities: [['lisbon', 'Lisbon', '里斯本', 38.72, -9.14]],
  },
  {
    region: { en: 'Russia', zh: '俄罗斯' },
    countryCode: 'RU',
    cities: [['moscow', 'Moscow', '莫斯科', 55.76, 37.62]],
  },
  {
    region: { en: 'Spain', zh: '西班牙' },
    countryCode: 'ES',
    cities: [
      ['madrid', 'Madrid', '马德里', 40.42, -3.7],
      ['barcelona', 'Barcelona', '巴塞罗那', 41.39, 2.17],
    ],
  },
  {
    region: { en: 'Sweden', zh: '瑞典' },
    countryCode: 'SE',
    cities: [['stockholm', 'Stockholm', '斯德哥尔摩', 59.33, 18.07]],
  },
  {
    region: { en: 'Switzerland', zh: '瑞士' },
    countryCode: 'CH',
    cities: [['zurich', 'Zurich', '苏黎世', 47.38, 8.54]],
  },
  {
    region: { en: 'Türkiye', zh: '土耳其' },
    countryCode: 'TR',
    cities: [['istanbul', 'Istanbul', '伊斯坦布尔', 41.01, 28.98]],
  },
  {
    region: { en: 'United Kingdom', zh: '英国' },
    countryCode: 'GB',
    cities: [
      ['london', 'London', '伦敦', 51.51, -0.13],
      ['manchester', 'Manchester', '曼彻斯特', 53.48, -2.24],
      ['edinburgh', 'Edinburgh', '爱丁堡', 55.95, -3.19],
    ],
  },
];
