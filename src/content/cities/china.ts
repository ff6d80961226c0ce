import type { CityGroup } from './types';

export const CHINA: readonly CityGroup[] = [
  {
    region: { en: 'Beijing', zh: '北京' },
    countryCode: 'CN',
    cities: [['beijing', 'Beijing', '北京', 39.9, 116.41]],
  },
  {
    region: { en: 'Shanghai', zh: '上海' },
    countryCode: 'CN',
    cities: [['shanghai', 'Shanghai', '上海', 31.23, 121.47]],
  },
  {
    region: { en: 'Tianjin', zh: '天津' },
    countryCode: 'CN',
    cities: [['tianjin', 'Tianjin', '天津', 39.13, 117.2]],
  },
  {
    region: { en: 'Chongqing', zh: '重庆' },
    countryCode: 'CN',
    cities: [['chongqing', 'Chongqing', '重庆', 29.56, 106.55]],
  },
  {
    region: { en: 'Anhui', zh: '安徽' },
    countryCode: 'CN',
    cities: [
      ['hefei', 'Hefei', '合肥', 31.86, 117.28],
      ['wuhu', 'Wuhu', '芜湖', 31.35, 118.43],
    ],
  },
  {
    region: { en: 'Fujian', zh: '福建' },
    countryCode: 'CN',
    cities: [
      ['fuzhou', 'Fuzhou', '福州', 26.07, 119.3],
      ['xiamen', 'Xiamen', '厦门', 24.48, 118.09],
      ['quanzhou', 'Quanzhou', '泉州', 24.91, 118.59],
    ],
  },
  {
    region: { en: 'Gansu', zh: '甘肃' },
    countryCode: 'CN',
    cities: [['lanzhou', 'Lanzhou', '兰州', 36.06, 103.83]],
  },
  {
    region: { en: 'Guangdong', zh: '广东' },
    countryCode: 'CN',
    cities: [
      ['guangzhou', 'Guangzhou', '广州', 23.13, 113.26],
      ['shenzhen', 'Shenzhen', '深圳', 22.54, 114.06],
      ['dongguan', 'Dongguan', '东莞', 23.02, 113.75],
      ['foshan', 'Foshan', '佛山', 23.02, 113.12],
      ['zhuhai', 'Zhuhai', '珠海', 22.27, 113.58],
      ['shantou', 'Shantou', '汕头', 23.35, 116.68],
      ['zhanjiang', 'Zhanjiang', '湛江', 21.27, 110.36],
    ],
  },
  {
    region: { en: 'Guangxi', zh: '广西' },
    countryCode: 'CN',
    cities: [
      ['nanning', 'Nanning', '南宁', 22.82, 108.32],
      ['guilin', 'Guilin', '桂林', 25.27, 110.29],
      ['liuzhou', 'Liuzhou', '柳州', 24.33, 109.42],
    ],
  },
  {
    region: { en: 'Guizhou', zh: '贵州' },
    countryCode: 'CN',
    cities: [
      ['guiyang', 'Guiyang', '贵阳', 26.58, 106.71],
      ['zunyi', 'Zunyi', '遵义', 27.69, 106.92],
    ],
  },
  {
    region: { en: 'Hainan', zh: '海南' },
    countryCode: 'CN',
    cities: [
      ['haikou', 'Haikou', '海口', 20.04, 110.34],
      ['sanya', 'Sanya', '三亚', 18.25, 109.51],
    ],
  },
  {
    region: { en: 'Hebei', zh: '河北' },
    countryCode: 'CN',
    cities: [
      ['shijiazhuang', 'Shijiazhuang', '石家庄', 38.04, 114.51],
      ['tangshan', 'Tangshan', '唐山', 39.63, 118.18],
      ['baoding', 'Baoding', '保定', 38.87, 115.46],
      ['handan', 'Handan', '邯郸', 36.61, 114.49],
    ],
  },
  {
    region: { en: 'Heilongjiang', zh: '黑龙江' },
    countryCode: 'CN',
    cities: [
      ['harbin', 'Harbin', '哈尔滨', 45.76, 126.64],
      ['qiqihar', 'Qiqihar', '齐齐哈尔', 47.35, 123.95],
    ],
  },
  {
    region: { en: 'Henan', zh: '河南' },
    countryCode: 'CN',
    cities: [
      ['zhengzhou', 'Zhengzhou', '郑州', 34.75, 113.63],
      ['luoyang', 'Luoyang', '洛阳', 34.66, 112.43],
      ['nanyang', 'Nanyang', '南阳', 32.99, 112.53],
    ],
  },
  {
    region: { en: 'Hubei', zh: '湖北' },
    countryCode: 'CN',
    cities: [
      ['wuhan', 'Wuhan', '武汉', 30.59, 114.3],
      ['yichang', 'Yichang', '宜昌', 30.69, 111.29],
      ['xiangyang', 'Xiangyang', '襄阳', 32.04, 112.14],
    ],
  },
  {
    region: { en: 'Hunan', zh: '湖南' },
    countryCode: 'CN',
    cities: [
      ['changsha', 'Changsha', '长沙', 28.2, 112.98],
      ['hengyang', 'Hengyang', '衡阳', 26.89, 112.6],
    ],
  },
  {
    region: { en: 'Inner Mongolia', zh: '内蒙古' },
    countryCode: 'CN',
    cities: [
      ['hohhot', 'Hohhot', '呼和浩特', 40.82, 111.67],
      ['baotou', 'Baotou', '包头', 40.66, 109.84],
    ],
  },
  {
    region: { en: 'Jiangsu', zh: '江苏' },
    countryCode: 'CN',
    cities: [
      ['nanjing', 'Nanjing', '南京', 32.06, 118.8],
      ['suzhou', 'Suzhou', '苏州', 31.3, 120.59],
      ['wuxi', 'Wuxi', '无锡', 31.57, 120.3],
      ['changzhou', 'Changzhou', '常州', 31.78, 119.97],
      ['nantong', 'Nantong', '南通', 32.01, 120.86],
      ['xuzhou', 'Xuzhou', '徐州', 34.26, 117.19],
      ['yangzhou', 'Yangzhou', '扬州', 32.39, 119.42],
    ],
  },
  {
    region: { en: 'Jiangxi', zh: '江西' },
    countryCode: 'CN',
    cities: [
      ['nanchang', 'Nanchang', '南昌', 28.68, 115.86],
      ['ganzhou', 'Ganzhou', '赣州', 25.83, 114.93],
    ],
  },
  {
    region: { en: 'Jilin', zh: '吉林' },
    countryCode: 'CN',
    cities: [['changchun', 'Changchun', '长春', 43.88, 125.32]],
  },
  {
    region: { en: 'Liaoning', zh: '辽宁' },
    countryCode: 'CN',
    cities: [
      ['shenyang', 'Shenyang', '沈阳', 41.8, 123.43],
      ['dalian', 'Dalian', '大连', 38.91, 121.61],
    ],
  },
  {
    region: { en: 'Ningxia', zh: '宁夏' },
    countryCode: 'CN',
    cities: [['yinchuan', 'Yinchuan', '银川', 38.47, 106.27]],
  },
  {
    region: { en: 'Qinghai', zh: '青海' },
    countryCode: 'CN',
    cities: [['xining', 'Xining', '西宁', 36.62, 101.78]],
  },
  {
    region: { en: 'Shaanxi', zh: '陕西' },
    countryCode: 'CN',
    cities: [['xian', 'Xi’an', '西安', 34.26, 108.94]],
  },
  {
    region: { en: 'Shandong', zh: '山东' },
    countryCode: 'CN',
    cities: [
      ['jinan', 'Jinan', '济南', 36.67, 117.0],
      ['qingdao', 'Qingdao', '青岛', 36.07, 120.38],
      ['yantai', 'Yantai', '烟台', 37.46, 121.45],
      ['weifang', 'Weifang', '潍坊', 36.71, 119.11],
      ['linyi', 'Linyi', '临沂', 35.06, 118.34],
    ],
  },
  {
    region: { en: 'Shanxi', zh: '山西' },
    countryCode: 'CN',
    cities: [
      ['taiyuan', 'Taiyuan', '太原', 37.87, 112.55],
      ['datong', 'Datong', '大同', 40.08, 113.3],
    ],
  },
  {
    region: { en: 'Sichuan', zh: '四川' },
    countryCode: 'CN',
    cities: [
      ['chengdu', 'Chengdu', '成都', 30.66, 104.07],
      ['mianyang', 'Mianyang', '绵阳', 31.47, 104.68],
    ],
  },
  {
    region: { en: 'Tibet', zh: '西藏' },
    countryCode: 'CN',
    cities: [['lhasa', 'Lhasa', '拉萨', 29.65, 91.12]],
  },
  {
    region: { en: 'Xinjiang', zh: '新疆' },
    countryCode: 'CN',
    cities: [
      ['urumqi', 'Urumqi', '乌鲁木齐', 43.82, 87.62],
      ['kashgar', 'Kashgar', '喀什', 39.47, 75.99],
    ],
  },
  {
    region: { en: 'Yunnan', zh: '云南' },
    countryCode: 'CN',
    cities: [
      ['kunming', 'Kunming', '昆明', 25.04, 102.71],
      ['dali', 'Dali', '大理', 25.59, 100.23],
    ],
  },
  {
    region: { en: 'Zhejiang', zh: '浙江' },
    countryCode: 'CN',
    cities: [
      ['hangzhou', 'Hangzhou', '杭州', 30.27, 120.16],
      ['ningbo', 'Ningbo', '宁波', 29.87, 121.55],
      ['wenzhou', 'Wenzhou', '温州', 28.0, 120.67],
    ],
  },
  {
    region: { en: 'Hong Kong SAR', zh: '香港特别行政区' },
    countryCode: 'HK',
    cities: [['hong-kong', 'Hong Kong', '香港', 22.28, 114.16]],
  },
  {
    region: { en: 'Macao SAR', zh: '澳门特别行政区' },
    countryCode: 'MO',
    cities: [['macao', 'Macao', '澳门', 22.2, 113.54]],
  },
  {
    region: { en: 'Taiwan', zh: '台湾' },
    countryCode: 'TW',
    cities: [
      ['taipei', 'Taipei', '台北', 25.04, 121.56],
      ['kaohsiung', 'Kaohsiung', '高雄', 22.62, 120.31],
    ],
  },
];
