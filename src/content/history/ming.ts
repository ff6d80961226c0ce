import motif from '../../../assets/images/history/ming.webp';
import type { HistoryChapter } from './types';

export const MING: HistoryChapter = {
  id: 'ming',
  order: 7,
  era: { en: 'Ming', zh: '明' },
  years: { en: '1368–1644', zh: '1368—1644 年' },
  title: { en: 'A branch on the desk', zh: '案头一枝春' },
  summary: {
    en: 'City dwellers with little space made an art of a single vase, and garden makers wrote down their craft.',
    zh: '住得局促的城里人把一瓶花插成了艺术，造园的学问也写成了书。',
  },
  paragraphs: [
    {
      en: 'Yuan Hongdao had a problem that sounds very modern. He longed to grow flowers and bamboo, but he had a minor post in the capital, his lodgings were cramped and he kept having to move. So he put cut branches in a vase and changed them with the seasons. In this way, he wrote, the finest flowers in the city could sit on his desk, with none of the labour of a garden.',
      zh: '袁宏道的烦恼，今天的人听来一点也不陌生：他想栽花种竹，无奈在京城做着小官，住处又窄，还常常搬家。于是他用胆瓶养花，随时令更换。他说，这样一来，京城人家的名花都成了自己的案头之物，不必受栽种浇灌的辛苦，却有赏花的乐趣。',
    },
    {
      en: 'His History of Vases has twelve short sections, on everything from choosing water to washing dust off the blooms, which should be done as gently as light rain. The book travelled to Japan, where a school of flower arranging still carries his name.',
      zh: '他的《瓶史》共十二节，从怎样选水，一直谈到怎样给花“洗沐”：水要清，浇得要细，像一场微雨。这本小书后来传到日本，那里有一个花道流派就叫“宏道流”。',
    },
    {
      en: 'Zhang Qiande’s Manual of Vase Flowers, in eight sections, is more practical. Use bronze in winter and spring, he says, and porcelain in summer and autumn. Choose a large vase for a hall and a small one for a study. Among the things that ruin flowers he lists stale water, greasy fingers, smoke, airless rooms and cats. Four centuries later there is little to add.',
      zh: '张谦德的《瓶花谱》分八节，讲得更实在。春冬用铜瓶，秋夏用瓷瓶；厅堂宜大，书房宜小。他还列出瓶花的几样忌讳，比如久不换水、油手拈弄、烟熏火燎、闷在密室，还有猫鼠伤残。四百多年后再看，也没有多少可补充的。',
    },
    {
      en: 'Those with land had their own guides. Wang Xiangjin’s Record of All Fragrant Things, usually dated 1621, covers more than four hundred plants. Ten years later Ji Cheng, a painter who had become a designer, finished The Craft of Gardens. It deals with choosing a site, piling rocks and borrowing a view from beyond the wall. His ideal was a garden so natural that you forget anyone made it, and that is as good an aim for a windowsill as for a great estate.',
      zh: '有园子的人，也有书可查。王象晋的《群芳谱》一般认为成于 1621 年，收录植物四百多种。十年后，由画家改行造园的计成写成《园冶》，讲怎样相地、掇山，怎样把墙外的风景“借”进园来。在他看来，最好的园子，是让人忘了它出自人手。大到一座园林，小到一方窗台，都不妨以此为目标。',
    },
  ],
  quote: {
    original: '虽由人作，宛自天开。',
    translation: 'Though made by human hands, it seems the work of nature.',
    source: { en: 'Ji Cheng, The Craft of Gardens', zh: '计成《园冶》' },
  },
  motif,
};
