import motif from '../../../assets/images/history/modern.webp';
import type { HistoryChapter } from './types';

export const MODERN: HistoryChapter = {
  id: 'modern',
  order: 9,
  era: { en: 'Modern China', zh: '近现代' },
  years: { en: '1912 to today', zh: '1912 年至今' },
  title: { en: 'A flower on every windowsill', zh: '花入寻常百姓家' },
  summary: {
    en: 'Science took up the old favourites, and the public had its say on which it loved best.',
    zh: '传统名花有了科学的研究，最爱哪一种，也轮到大家来投票。',
  },
  paragraphs: [
    {
      en: 'In 1943 a young horticulturist named Chen Junyu began travelling around Sichuan in search of mei, the Chinese plum. Like the scholars of the Song, he recorded its varieties one by one, and he kept at it for nearly seventy years. He worked out a way to classify them and bred hardier kinds, so that a flower of the mild south could bloom outdoors in the north.',
      zh: '1943 年，年轻的园艺学者陈俊愉开始在四川各地寻访梅花。他像宋代的文人那样，把品种一个一个记录下来，这一做就是近七十年。他建立了梅花品种的分类方法，又培育出更耐寒的品种，让原本生在南方的梅花，在北方的露天里也能开放。',
    },
    {
      en: 'In 1998 he was appointed to keep the international register of mei varieties, the first such register entrusted to China. The following year Kunming held a world horticultural exposition, which drew more than nine million visits. Beijing held another in 2019, near the Great Wall.',
      zh: '1998 年，他成为梅品种的国际登录权威，这是中国第一次获得植物品种的国际登录权。第二年，昆明举办世界园艺博览会，参观者超过九百万人次。2019 年，世园会又开到了北京的长城脚下。',
    },
    {
      en: 'Ordinary people had their say too. In 1987, a poll of about 149,000 ballots chose China’s ten famous flowers. Mei came first, followed by the peony, chrysanthemum, orchid, China rose, azalea, camellia, lotus, osmanthus and narcissus. Choosing just one has proved harder. The China Flower Association proposed the peony as the national flower in 2019, but a proposal is not a law, and the mei has loyal supporters of its own.',
      zh: '普通人也有了发言的机会。1987 年，一次收到约十四万九千张选票的评选，选出了中国十大名花，依次是梅花、牡丹、菊花、兰花、月季、杜鹃、山茶、荷花、桂花和水仙。只选一种可就难了。2019 年，中国花卉协会推荐牡丹为国花，不过推荐并不等于法定，梅花也始终有它忠实的拥护者。',
    },
    {
      en: 'Today a balcony may hold a jasmine like the ones in the old books, next to a monstera from the American tropics and a row of Mexican succulents. The plants have changed more than the habits have. People still move a pot to catch the sun, pass cuttings to a neighbour and write down the day the first bud opened. When you feel the soil and make a note of what you see, you are adding a line to a very long diary.',
      zh: '今天的阳台上，古书里写过的茉莉旁边，也许就摆着来自美洲热带的龟背竹，还有一排墨西哥的多肉。植物换了不少，养花的习惯却没怎么变：人们依旧追着太阳挪花盆，剪一段枝条送给邻居，记下第一朵花开的日子。当你摸一摸盆土，随手写下几句，也就是在这本长长的日记后面，又添了一行。',
    },
  ],
  motif,
};
