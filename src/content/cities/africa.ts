import type { CityGroup } from './types';

export const AFRICA: readonly CityGroup[] = [
  {
    region: { en: 'Egypt', zh: '埃及' },
    countryCode: 'EG',
    cities: [['cairo', 'Cairo', '开罗', 30.04, 31.24]],
  },
  {
    region: { en: 'Kenya', zh: '肯尼亚' },
    countryCode: 'KE',
    cities: [['nairobi', 'Nairobi', '内罗毕', -1.29, 36.82]],
  },
  {
    region: { en: 'Morocco', zh: '摩洛哥' },
    countryCode: 'MA',
    cities: [['casablanca', 'Casablanca', '卡萨布兰卡', 33.59, -7.61]],
  },
  {
    region: { en: 'Nigeria', zh: '尼日利亚' },
    countryCode: 'NG',
    cities: [['lagos', 'Lagos', '拉各斯', 6.46, 3.39]],
  },
  {
    region: { en: 'South Africa', zh: '南非' },
    countryCode: 'ZA',
    cities: [
      ['johannesburg', 'Johannesburg', '约翰内斯堡', -26.2, 28.05],
      ['cape-town', 'Cape Town', '开普敦', -33.92, 18.42],
      ['durban', 'Durban', '德班', -29.86, 31.02],
    ],
  },
];
