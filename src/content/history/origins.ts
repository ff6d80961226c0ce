import motif from '../../../assets/images/history/origins.webp';
import type { HistoryChapter } from './types';

export const ORIGINS: HistoryChapter = {
  id: 'origins',
  order: 1,
  era: { en: 'Early China', zh: '先秦' },
  years: { en: 'Before 221 BCE', zh: '公元前 221 年以前' },
  title: { en: 'Flowers in the oldest songs', zh: '古歌里的花' },
  summary: {
    en: 'Long before there were gardening books, flowers stood for love and for good character.',
    zh: '还没有园艺书的年代，花已经被用来寄托情意、比喻品格。',
  },
  paragraphs: [
    {
      en: 'Nobody knows who first put a plant in a pot. At Hemudu, a Stone Age village in Zhejiang, archaeologists found a piece of pottery carved with a leafy plant that seems to rise from a container. Some see in it China’s first pot plant. It is a pleasing thought, but it is only one reading of a very old picture.',
      zh: '是谁第一个把植物种进盆里，已经无从知晓。浙江河姆渡的新石器时代遗址出土过一块陶片，上面刻着一株植物，看上去像是长在容器里。有人把它看作中国最早的盆栽。这个想法很动人，不过终究只是对一幅远古图案的猜测。',
    },
    {
      en: 'We are on firmer ground with poetry. The Book of Songs gathers 305 poems from roughly the eleventh to the sixth century BCE, and plants grow all through it. A bride is greeted with a peach tree in dazzling bloom. A young couple tease each other beside a river in spring and part with the gift of a flower called shaoyao, the name now given to the herbaceous peony. Flowers were already saying what people were too shy to say.',
      zh: '到了诗歌里，花的身影才清晰起来。《诗经》收诗三百零五篇，大约作于公元前十一世纪到前六世纪，草木随处可见。姑娘出嫁，人们唱起满树明艳的桃花；春水边，一对青年男女说说笑笑，临别“赠之以勺药”。不好意思说出口的话，那时就已经交给花去说了。',
    },
    {
      en: 'Later, in the southern state of Chu, the poet Qu Yuan gave plants another job. In his long lament Encountering Sorrow he tells of planting fields of fragrant lan and hui, and their scent stands for an honest heart. Today lan means orchid, but his plant was most likely a Eupatorium, a modest herb with sweet-smelling leaves. The name passed to the orchid later, and its good reputation went with it.',
      zh: '后来，楚国的屈原又给草木添了一层意思。他在《离骚》里说自己种下大片的兰和蕙，用芳香比喻高洁的心志。今天一提到“兰”，人们想到的是兰花，可屈原的兰多半是菊科的佩兰一类，模样朴素，香在茎叶。这个名字后来给了兰花，那份好名声也一并传了过去。',
    },
    {
      en: 'A legend, written down centuries after his death, tells how Confucius was travelling home, turned away by one ruler after another, when he saw lan flourishing among weeds in a hidden valley. It deserved to be the fragrance of kings, he sighed, and he stopped his carriage to play the zither. Whether or not it happened, the idea took root: the plants you love say something about who you are.',
      zh: '还有一个传说，见于孔子身后几百年的《琴操》。说他周游列国，始终不被任用，归途中经过一处幽谷，看见兰在杂草间独自茂盛，不禁叹息：兰本该是“王者香”啊。于是停车抚琴。故事未必真有其事，其中的想法却从此扎下了根：一个人爱什么花，就见得出他是什么样的人。',
    },
  ],
  quote: {
    original: '桃之夭夭，灼灼其华。',
    translation: 'How young and fresh the peach tree, how its blossom blazes.',
    source: { en: 'Book of Songs, “The Peach Tree”', zh: '《诗经·周南·桃夭》' },
  },
  motif,
};
