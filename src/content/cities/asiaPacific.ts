import type { CityGroup } from './types';

export const ASIA_PACIFIC: readonly CityGroup[] = [
  {
    region: { en: 'Australia', zh: '澳大利亚' },
    countryCode: 'AU',
    cities: [
      ['sydney', 'Sydney', '悉尼', -33.87, 151.21],
      ['melbourne', 'Melbourne', '墨尔本', -37.81, 144.96],
      ['brisbane', 'Brisbane', '布里斯班', -27.47, 153.03],
      ['perth', 'Perth', '珀斯', -31.95, 115.86],
      ['adelaide', 'Adelaide', '阿德莱德', -34.93, 138.6],
      ['hobart', 'Hobart', '霍巴特', -42.88, 147.33],
    ],
  },
  {
    region: { en: 'Bangladesh', zh: '孟加拉国' },
    countryCode: 'BD',
    cities: [['dhaka', 'Dhaka', '达卡', 23.73, 90.41]],
  },
  {
    region: { en: 'India', zh: '印度' },
    countryCode: 'IN',
    cities: [
      ['delhi', 'Delhi', '德里', 28.65, 77.23],
      ['mumbai', 'Mumbai', '孟买', 19.08, 72.88],
      ['bengaluru', 'Bengaluru', '班加罗尔', 12.97, 77.59],
    ],
  },
  {
    region: { en: 'Indonesia', zh: '印度尼西亚' },
    countryCode: 'ID',
    cities: [['jakarta', 'Jakarta', '雅加达', -6.21, 106.85]],
  },
  {
    region: { en: 'Japan', zh: '日本' },
    countryCode: 'JP',
    cities: [
      ['tokyo', 'Tokyo', '东京', 35.69, 139.69],
      ['osaka', 'Osaka', '大阪', 34.69, 135.5],
    ],
  },
  {
    region: { en: 'Malaysia', zh: '马来西亚' },
    countryCode: 'MY',
    cities: [['kuala-lumpur', 'Kuala Lumpur', '吉隆坡', 3.14, 101.69]],
  },
  {
    region: { en: 'New Zealand', zh: '新西兰' },
    countryCode: 'NZ',
    cities: [
      ['auckland', 'Auckland', '奥克兰', -36.85, 174.76],
      ['wellington', 'Wellington', '惠灵顿', -41.29, 174.78],
      ['christchurch', 'Christchurch', '基督城', -43.53, 172.64],
    ],
  },
  {
    region: { en: 'Pakistan', zh: '巴基斯坦' },
    countryCode: 'PK',
    cities: [['karachi', 'Karachi', '卡拉奇', 24.86, 67.01]],
  },
  {
    region: { en: 'Philippines', zh: '菲律宾' },
    countryCode: 'PH',
    cities: [['manila', 'Manila', '马尼拉', 14.6, 120.98]],
  },
  {
    region: { en: 'Saudi Arabia', zh: '沙特阿拉伯' },
    countryCode: 'SA',
    cities: [['riyadh', 'Riyadh', '利雅得', 24.69, 46.72]],
  },
  {
    region: { en: 'Singapore', zh: '新加坡' },
    countryCode: 'SG',
    cities: [['singapore', 'Singapore', '新加坡', 1.29, 103.85]],
  },
  {
    region: { en: 'South Korea', zh: '韩国' },
    countryCode: 'KR',
    cities: [['seoul', 'Seoul', '首尔', 37.57, 126.98]],
  },
  {
    region: { en: 'Thailand', zh: '泰国' },
    countryCode: 'TH',
    cities: [['bangkok', 'Bangkok', '曼谷', 13.76, 100.5]],
  },
  {
    region: { en: 'United Arab Emirates', zh: '阿联酋' },
    countryCode: 'AE',
    cities: [['dubai', 'Dubai', '迪拜', 25.2, 55.27]],
  },
  {
    region: { en: 'Vietnam', zh: '越南' },
    countryCode: 'VN',
    cities: [
      ['hanoi', 'Hanoi', '河内', 21.03, 105.85],
      ['ho-chi-minh-city', 'Ho Chi Minh City', '胡志明市', 10.78, 106.7],
    ],
  },
];
