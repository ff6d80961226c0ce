import motif from '../../../assets/images/history/yuan.webp';
import type { HistoryChapter } from './types';

export const YUAN: HistoryChapter = {
  id: 'yuan',
  order: 6,
  era: { en: 'Yuan', zh: '元' },
  years: { en: '1271–1368', zh: '1271—1368 年' },
  title: { en: 'Gardens in ink', zh: '纸上的花木' },
  summary: {
    en: 'Under Mongol rule, painters let orchids, bamboo and plum blossom speak for them.',
    zh: '朝代更替之后，画家把心事托付给了兰、竹、梅。',
  },
  paragraphs: [
    {
      en: 'When the Mongols completed their conquest of the Song, many scholars lost their careers, and some refused to serve the new rulers. They turned to the brush. With black ink and plain paper they painted the plants that had long stood for integrity, and anyone who knew the old poems could read what they meant.',
      zh: '宋亡之后，许多读书人失去了出路，也有人不愿为新朝效力。他们把心思寄托在笔墨上，一张素纸，一池淡墨，画的都是自古象征气节的草木。读过那些旧诗文的人，一看便懂。',
    },
    {
      en: 'Zheng Sixiao, who lived from 1241 to 1318, withdrew to Suzhou and painted orchids. His Ink Orchid of 1306, now in Osaka, shows a few leaves and a flower or two floating on empty paper. There is no ground beneath them. The story goes that when someone asked why, he answered that the soil had been taken away. Every gardener knows what it is for a plant to be out of its earth, which may be why the picture still hurts.',
      zh: '郑思肖（1241—1318）隐居苏州，以画兰闻名。他作于 1306 年的《墨兰图》如今收藏在大阪，画上只有寥寥几片叶、一两朵花，悬在空白的纸上，下面没有土。相传有人问起缘故，他回答说，土地已经被人夺走了。养过花的人都知道草木离了土是什么滋味，这幅画至今叫人难过，也许正因为如此。',
    },
    {
      en: 'Li Kan, who lived from 1245 to 1320, took a different path. To paint bamboo well, he believed, you had to know it, so he studied the living plants on his travels in the south-east. His Bamboo Manual brings the painter’s eye and the naturalist’s together. Its method suits any beginner: before deciding what a plant needs, spend some time looking at it.',
      zh: '李衎（1245—1320）走的是另一条路。要画好竹子，先得认识竹子，于是他行走东南，到竹林里实地观察。他的《竹谱》里，既有画家的眼光，也有博物家的细心。这个办法对新手同样适用：别急着判断一株植物缺什么，先好好看它一阵子。',
    },
    {
      en: 'Wang Mian, a farmer’s son who died in 1359, failed the official examinations and finally settled in the hills of Zhejiang. There he planted plum trees around his cottage, named it the Plum Blossom House and lived by selling pictures. His blossoms are touches of pale ink. On one painting he wrote that they needed nobody to praise their colour, and children in China still learn the lines.',
      zh: '王冕（卒于 1359 年）出身农家，屡试不第，最后隐居在浙江的九里山。他绕屋种梅，把住处叫作“梅花屋”，靠卖画度日。他笔下的梅花只用淡墨点染，还在画上题诗，说这花用不着别人夸颜色好。这首《墨梅》，今天的孩子仍在背诵。',
    },
  ],
  quote: {
    original: '不要人夸好颜色，只留清气满乾坤。',
    translation:
      'It asks no one to praise its colour, only to leave a clean scent filling earth and sky.',
    source: { en: 'Wang Mian, “Ink Plum”', zh: '王冕《墨梅》' },
  },
  motif,
};
