import type { GlossaryEntry } from './types';

export const CULTURE_TERMS = [
  {
    id: 'penjing',
    category: 'culture',
    term: { en: 'Penjing', zh: '盆景' },
    definition: {
      en: 'The Chinese art of making a small landscape from living trees and rocks in a tray. It is the older relative of Japanese bonsai.',
      zh: '用树木和山石在盆中营造自然景致的中国传统艺术，日本的盆栽也与它同源。',
    },
    example: {
      en: 'One rock, some moss and a tiny elm can suggest a whole mountainside.',
      zh: '一块石、几片苔、一株小榆树，便是一面山坡。',
    },
    synonyms: ['bonsai', 'tray landscape', 'penzai', '山水盆景', '树桩盆景'],
  },
  {
    id: 'four-gentlemen',
    category: 'culture',
    term: { en: 'Four Gentlemen', zh: '四君子' },
    definition: {
      en: 'Plum blossom, orchid, bamboo and chrysanthemum, which stand in Chinese art for the virtues of a good person.',
      zh: '梅、兰、竹、菊的合称，在诗画中象征君子的品格。',
    },
    example: {
      en: 'A set of four scrolls often gives one of the Four Gentlemen to each season.',
      zh: '四条屏常画梅兰竹菊，一幅配一季。',
    },
    synonyms: ['four noble ones', '梅兰竹菊'],
  },
  {
    id: 'three-friends-of-winter',
    category: 'culture',
    term: { en: 'Three Friends of Winter', zh: '岁寒三友' },
    definition: {
      en: 'Pine, bamboo and plum, admired for staying green or flowering in the cold.',
      zh: '松、竹、梅的合称。松竹经冬不凋，梅花迎寒而开。',
    },
    example: {
      en: 'Look for the three together on blue-and-white porcelain.',
      zh: '青花瓷上常能见到松竹梅画在一起。',
    },
    synonyms: ['pine bamboo plum', '松竹梅'],
  },
  {
    id: 'mei',
    category: 'culture',
    term: { en: 'Mei blossom', zh: '梅花' },
    definition: {
      en: 'The flower of Prunus mume, usually called plum blossom though the tree is closer to the apricot. It opens on bare branches in late winter.',
      zh: '蔷薇科梅树的花，冬末春初先叶开放。它和黄色的蜡梅并不是同一种植物。',
    },
    example: {
      en: 'A potted mei is brought indoors to flower for the Lunar New Year.',
      zh: '春节前后，搬一盆梅花进屋，满室都是清香。',
    },
    synonyms: ['plum blossom', 'Prunus mume', 'meihua', '梅'],
  },
  {
    id: 'tree-peony',
    category: 'culture',
    term: { en: 'Tree peony', zh: '牡丹' },
    definition: {
      en: 'A woody peony with huge spring flowers, known in China as the king of flowers and a sign of prosperity.',
      zh: '春天开大花的落叶灌木，人称“花王”，象征富贵。它是木本，芍药则是草本。',
    },
    example: {
      en: 'Crowds travel to Luoyang each April to see the tree peonies.',
      zh: '每年四月，各地的游人都赶到洛阳看牡丹。',
    },
    synonyms: ['mudan', 'king of flowers', '花王', '国色天香'],
  },
  {
    id: 'flower-manual',
    category: 'culture',
    term: { en: 'Flower manual', zh: '花谱' },
    definition: {
      en: 'A traditional Chinese book that lists the varieties of a flower and explains how to grow them.',
      zh: '记录花卉品种和栽培方法的古代专书。',
    },
    example: {
      en: 'Liu Meng’s manual of 1104 describes 35 kinds of chrysanthemum.',
      zh: '刘蒙 1104 年写成的《菊谱》，记下了 35 种菊花。',
    },
    synonyms: ['huapu', 'monograph', 'treatise', '谱录'],
  },
  {
    id: 'vase-flowers',
    category: 'culture',
    term: { en: 'Vase flowers', zh: '瓶花' },
    definition: {
      en: 'The Chinese art of arranging cut stems, which prizes a few natural-looking branches in a well-chosen vessel.',
      zh: '中国传统的插花形式，讲究枝少而有姿态，花与瓶相称。',
    },
    example: {
      en: 'A single branch of plum in a bronze vase is enough for a scholar’s desk.',
      zh: '铜瓶里斜插一枝梅，就是书案上的一景。',
    },
    synonyms: ['flower arranging', 'pinghua', 'ikebana', '插花'],
  },
  {
    id: 'solar-terms',
    category: 'culture',
    term: { en: 'Solar terms', zh: '二十四节气' },
    definition: {
      en: 'The 24 divisions of the Chinese solar year, each about 15 days long, which growers have long used to time their work.',
      zh: '按太阳的运行把一年分成二十四段，每段约十五天。种田养花，历来看它安排时令。',
    },
    example: {
      en: 'Many growers bring tender plants indoors before Frost’s Descent, in late October.',
      zh: '不少养花人赶在霜降之前，把怕冷的花搬进屋。',
    },
    synonyms: ['jieqi', 'Chinese calendar', 'seasons', '节气'],
  },
  {
    id: 'cultivar',
    category: 'culture',
    term: { en: 'Cultivar', zh: '栽培品种' },
    definition: {
      en: 'A form of a plant that people have selected and kept going. Its name is written in single quotation marks.',
      zh: '经人工选育并保留下来的植物类型，名字写在单引号里。',
    },
    example: {
      en: '‘Laurentii’ is the snake plant cultivar with yellow edges.',
      zh: '金边虎尾兰就是虎尾兰的一个栽培品种，名叫 ‘Laurentii’。',
    },
    synonyms: ['variety', '品种', '园艺品种'],
  },
  {
    id: 'botanical-name',
    category: 'culture',
    term: { en: 'Botanical name', zh: '学名' },
    definition: {
      en: 'A plant’s two-part scientific name, which is the same in every language.',
      zh: '植物在全世界通用的拉丁文名称，由属名和种加词两部分组成。',
    },
    example: {
      en: 'Many plants are called jasmine, but Jasminum sambac means only one.',
      zh: '叫“茉莉”的植物不少，Jasminum sambac 却只指一种。',
    },
    synonyms: ['Latin name', 'scientific name', 'genus', 'species', '拉丁名'],
  },
  {
    id: 'grafting',
    category: 'culture',
    term: { en: 'Grafting', zh: '嫁接' },
    definition: {
      en: 'Joining a shoot of one plant to the roots of another so that they grow as one.',
      zh: '把一株植物的枝或芽接到另一株上，让它们长成一体。',
    },
    example: {
      en: 'A sixth-century Chinese farming book explains how to graft pears.',
      zh: '六世纪的《齐民要术》里，就详细写着怎样嫁接梨树。',
    },
    synonyms: ['rootstock', 'scion', '砧木', '接穗'],
  },
  {
    id: 'water-culture',
    category: 'culture',
    term: { en: 'Water culture', zh: '水培' },
    definition: {
      en: 'Growing a plant with its roots in water instead of soil.',
      zh: '不用土，把植物的根养在水里。',
    },
    example: {
      en: 'Narcissus bulbs are set in a dish of pebbles and water to flower at the Lunar New Year.',
      zh: '一只浅盆、几颗卵石、一汪清水，水仙就能赶在春节开花。',
    },
    synonyms: ['hydroponics', 'hydroculture', 'narcissus', '水养', '水仙'],
  },
] as const satisfies readonly GlossaryEntry[];
