import motif from '../../../assets/images/history/qin-han.webp';
import type { HistoryChapter } from './types';

export const QIN_HAN: HistoryChapter = {
  id: 'qin-han',
  order: 2,
  era: { en: 'Qin and Han', zh: '秦汉' },
  years: { en: '221 BCE–220 CE', zh: '公元前 221 年—公元 220 年' },
  title: { en: 'An empire in a park', zh: '把天下种进园子' },
  summary: {
    en: 'An emperor collected plants from all over his realm and learnt that not even he could command the climate.',
    zh: '皇帝搜罗四方的奇花异木，却发现气候并不听他的号令。',
  },
  paragraphs: [
    {
      en: 'Once China was a single empire, its rulers wanted gardens to match. From 138 BCE, Emperor Wu of the Han enlarged an old Qin park near the capital, called Shanglin, into a vast estate of woods, lakes and palaces. Trees and flowers were sent from distant places as gifts. There were reportedly two or three thousand kinds, though the figures come from later books that do not agree.',
      zh: '天下一统之后，帝王的园林也要有相称的气派。公元前 138 年起，汉武帝在秦代旧苑的基础上扩建上林苑，山林、池沼、宫室连成一片。各地献来的名果异卉纷纷种进苑中，据说有两三千种。不过这些数字都出自后世的记载，各书说法也不一样。',
    },
    {
      en: 'The emperor’s boldest experiment came after his armies conquered the far south. He built a palace for the strange plants they brought back and named it Fuli, after the lychee. An old description of the capital region lists bananas, longans, betel palms and citrus trees. Many of them withered in the northern weather. Of a hundred lychees planted in the courtyard, not one survived.',
      zh: '最大胆的一次尝试，是在平定南越之后。武帝为南方得来的奇草异木专门建了一座宫殿，因荔枝而取名“扶荔宫”。《三辅黄图》记下了其中的芭蕉、龙眼、槟榔和柑橘。可惜南北水土不同，许多都枯萎了。种在庭中的一百株荔枝，一株也没有活。',
    },
    {
      en: 'He kept trying, year after year. At last, the account says, one tree grew fairly well, and he treasured it although it never flowered or fruited. When it suddenly died, the keepers paid with their lives, and the planting stopped. The details may have grown in the telling, but the palace was real. Its site has been found at Hancheng in Shaanxi, along with a brick that bears its name.',
      zh: '他不肯罢休，年年接着移栽。书上说，后来总算有一株长得稍好，虽然从不开花结果，武帝仍十分珍惜。谁知它忽然枯死，看守的官吏因此丢了性命，此事才作罢。这些细节或许有所渲染，宫殿却是真的：遗址在陕西韩城，还出土了带有宫名的方砖。',
    },
    {
      en: 'A quieter kind of gardening appears later in the dynasty. On the wall of a tomb at Wangdu in Hebei, someone painted a plant in a container, set on a little stand. It would look at home in a living room today. Between them, the palace and the painting hold a lesson every grower learns: you can bring a plant home, but you must also bring a little of the warmth and light it came from.',
      zh: '到了东汉，我们看到了另一种安静得多的养花方式。河北望都一座汉墓的壁画上，画着一盆植物，端端正正地摆在几座上，放进今天的客厅也毫不突兀。一座宫殿，一幅壁画，说的是每个养花人迟早会懂的道理：把植物带回家不难，难的是把它故乡的温暖和阳光也带一些回来。',
    },
  ],
  quote: {
    original: '荔枝自交趾移植百株于庭，无一生者。',
    translation:
      'A hundred lychees were brought from Jiaozhi and planted in the courtyard. Not one lived.',
    source: {
      en: 'Sanfu Huangtu, a description of the Han capital region',
      zh: '《三辅黄图》',
    },
  },
  motif,
};
