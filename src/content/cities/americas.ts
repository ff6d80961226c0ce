import type { CityGroup } from './types';

export const AMERICAS: readonly CityGroup[] = [
  {
    region: { en: 'Argentina', zh: '阿根廷' },
    countryCode: 'AR',
    cities: [['buenos-aires', 'Buenos Aires', '布宜诺斯艾利斯', -34.6, -58.38]],
  },
  {
    region: { en: 'Brazil', zh: '巴西' },
    countryCode: 'BR',
    cities: [
      ['sao-paulo', 'São Paulo', '圣保罗', -23.55, -46.63],
      ['rio-de-janeiro', 'Rio de Janeiro', '里约热内卢', -22.91, -43.17],
    ],
  },
  {
    region: { en: 'Canada', zh: '加拿大' },
    countryCode: 'CA',
    cities: [
      ['toronto', 'Toronto', '多伦多', 43.65, -79.38],
      ['vancouver', 'Vancouver', '温哥华', 49.28, -123.12],
      ['montreal', 'Montreal', '蒙特利尔', 45.5, -73.57],
    ],
  },
  {
    region: { en: 'Chile', zh: '智利' },
    countryCode: 'CL',
    cities: [['santiago', 'Santiago', '圣地亚哥', -33.45, -70.67]],
  },
  {
    region: { en: 'Colombia', zh: '哥伦比亚' },
    countryCode: 'CO',
    cities: [['bogota', 'Bogotá', '波哥大', 4.61, -74.08]],
  },
  {
    region: { en: 'Mexico', zh: '墨西哥' },
    countryCode: 'MX',
    cities: [['mexico-city', 'Mexico City', '墨西哥城', 19.43, -99.13]],
  },
  {
    region: { en: 'Peru', zh: '秘鲁' },
    countryCode: 'PE',
    cities: [['lima', 'Lima', '利马', -12.05, -77.04]],
  },
  {
    region: { en: 'United States', zh: '美国' },
    countryCode: 'US',
    cities: [
      ['new-york', 'New York', '纽约', 40.71, -74.01],
      ['los-angeles', 'Los Angeles', '洛杉矶', 34.05, -118.24],
      ['chicago', 'Chicago', '芝加哥', 41.88, -87.63],
      ['houston', 'Houston', '休斯敦', 29.76, -95.37],
      ['san-francisco', 'San Francisco', '旧金山', 37.77, -122.42],
      ['seattle', 'Seattle', '西雅图', 47.61, -122.33],
      ['miami', 'Miami', '迈阿密', 25.76, -80.19],
      ['denver', 'Denver', '丹佛', 39.74, -104.99],
      ['boston', 'Boston', '波士顿', 42.36, -71.06],
      ['honolulu', 'Honolulu', '檀香山', 21.31, -157.86],
    ],
  },
  {
    region: { en: 'Uruguay', zh: '乌拉圭' },
    countryCode: 'UY',
    cities: [['montevideo', 'Montevideo', '蒙得维的亚', -34.9, -56.19]],
  },
];
