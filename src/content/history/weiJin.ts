import motif from '../../../assets/images/history/wei-jin.webp';
import type { HistoryChapter } from './types';

export const WEI_JIN: HistoryChapter = {
  id: 'wei-jin',
  order: 3,
  era: { en: 'Wei, Jin and the divided dynasties', zh: '魏晋南北朝' },
  years: { en: '220–589', zh: '220—589 年' },
  title: { en: 'Chrysanthemums by the fence', zh: '东篱下的菊花' },
  summary: {
    en: 'In an age of division, a small garden became a place to be yourself.',
    zh: '世道纷乱，一方小园成了安放自己的地方。',
  },
  paragraphs: [
    {
      en: 'After the Han fell, China was divided for most of the next four centuries. Public life was dangerous, and some educated people walked away from it. The most loved of them is Tao Yuanming, who lived from about 365 to 427. He gave up his last post after some eighty days and went home to farm. In one short poem he picks chrysanthemums by his fence, looks up and sees the hills. Ever since, the flower has stood for a quiet life freely chosen.',
      zh: '汉朝灭亡后的近四百年里，天下大半时间处于分裂之中。仕途凶险，一些读书人索性转身离开，其中最受后人喜爱的是陶渊明（约 365—427）。他最后一次做官，只做了八十多天，便辞官回家种田。一首小诗里，他在篱边采菊，一抬头，望见了南山。从此，菊花就成了甘于淡泊的象征。',
    },
    {
      en: 'Others were looking closely at how plants grow. Around the 530s or 540s, the northern official Jia Sixie wrote Essential Skills for the Common People, a great handbook of farming. His subject was making a living from the land, and his methods are wonderfully exact. The chapter on pears explains how to graft a good variety on to another tree, a skill on which flower growers would also come to depend.',
      zh: '也有人在埋头琢磨草木怎样生长。六世纪三四十年代，北方的贾思勰写成了农书《齐民要术》。他关心的是百姓的生计，记下的方法细致而实在。其中《插梨》一篇，讲怎样把好品种的枝条接到别的树上。这门嫁接的手艺，日后也成了养花人的看家本领。',
    },
    {
      en: 'A book called Plants of the Southern Regions describes eighty kinds, including jasmine. Southerners loved its scent, the author says, and women threaded the flowers on coloured silk to wear in their hair. The book is traditionally credited to Ji Han and dated to 304, but this is disputed. Many scholars think it was put together in the Southern Song, more than eight hundred years later.',
      zh: '《南方草木状》记载了八十种南方植物，其中就有茉莉。书里说，南方人爱它的香气，争相栽种，女子还用彩线把花穿起来戴在头上。这部书旧题西晋嵇含撰，成于 304 年，但历来有争议：不少学者认为，它其实是八百多年后的南宋人编成的。',
    },
    {
      en: 'Buddhism, meanwhile, brought the custom of offering flowers. The History of the Southern Dynasties tells of lotus blooms set before the Buddha, with their stems in a bronze jar of water to keep them fresh. It is one of China’s earliest accounts of flowers in a vase.',
      zh: '与此同时，佛教带来了以花供佛的习俗。《南史》里记着一件事：有人献莲花供佛，为了不让花枯萎，便用铜罂盛水，把花茎浸在里面。这是中国关于瓶中养花最早的记载之一。',
    },
  ],
  quote: {
    original: '采菊东篱下，悠然见南山。',
    translation:
      'Picking chrysanthemums by the eastern fence, I look up, at ease, and see the southern hills.',
    source: {
      en: 'Tao Yuanming, “Drinking Wine”, no. 5',
      zh: '陶渊明《饮酒·其五》',
    },
  },
  motif,
};
