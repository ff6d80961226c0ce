import motif from '../../../assets/images/history/qing.webp';
import type { HistoryChapter } from './types';

export const QING: HistoryChapter = {
  id: 'qing',
  order: 8,
  era: { en: 'Qing', zh: '清' },
  years: { en: '1644–1912', zh: '1644—1912 年' },
  title: { en: 'The mirror of flowers', zh: '一生写成一部《花镜》' },
  summary: {
    en: 'Centuries of know-how were gathered into great books, and China’s roses changed the gardens of the world.',
    zh: '历代的经验汇成巨著，中国的月季也改变了世界的花园。',
  },
  paragraphs: [
    {
      en: 'Chen Haozi said that he cared for only two things, books and flowers. After the Ming fell he would not take office. He taught pupils, tended his garden and called himself the Flower Hermit of West Lake. In 1688, when he was well into his seventies, he published what he had learnt as The Mirror of Flowers.',
      zh: '陈淏子说自己平生没有别的嗜好，只爱书与花。明亡以后，他不愿做官，一边教书，一边莳花，自号“西湖花隐翁”。1688 年，年过七旬的他把一生的心得刊印成书，这就是《花镜》。',
    },
    {
      en: 'The book describes 352 plants, but its heart is a set of eighteen methods. They cover sowing, grafting, taking cuttings, watering, feeding and dealing with pests, and the very first is learning each flower’s nature. Some like warmth and some cold, he explains, some sun and some shade, and it is the grower’s job to put each in the right place. He even opens with a calendar of tasks for every month.',
      zh: '全书记载植物三百五十二种，精华却在“课花十八法”。下种、嫁接、扦插、浇灌、培壅、治虫，样样讲到，而排在第一的是“辨花性情”。他说草木有的宜寒、有的宜暖，有的喜光、有的喜阴，能不能各得其所，全看种花人怎样安排。书的开头还有一份花历，逐月列出该做的事。',
    },
    {
      en: 'Larger works followed. The Kangxi emperor had Wang Hao and other scholars expand a Ming plant encyclopaedia into a hundred chapters, finished in 1708. An official named Wu Qijun spent years matching the names in old books to living plants. His illustrated study of 1,714 kinds appeared in 1848, the year after he died.',
      zh: '更大部头的著作接连问世。康熙皇帝命汪灏等人增订明代的《群芳谱》，1708 年编成一百卷的《广群芳谱》。吴其濬则在为官之余，把古书里的名字与眼前的草木一一对照。他的《植物名实图考》收录植物一千七百一十四种，1848 年刊行时，他已去世一年。',
    },
    {
      en: 'Meanwhile, the plants themselves were travelling. Most European roses flowered just once, in early summer. Chinese gardeners had long grown the yueji, or monthly rose, which blooms again and again. It reached Europe in the eighteenth century, and breeders eagerly crossed it with their own kinds. If a rose near you is still flowering in autumn, it very probably has a Chinese ancestor, chosen and cherished by growers whose names we shall never know.',
      zh: '这期间，花木自己也在远行。欧洲原有的蔷薇大多一年只在初夏开一回，而中国人早就种出了月月开花的月季。十八世纪，月季传入欧洲，育种家争相拿它与本地品种杂交。如今，无论在哪里看到一丛入秋还开着的月季，它多半都有一位中国祖先，出自那些没有留下姓名的花匠之手。',
    },
  ],
  quote: {
    original: '以课花为事，聊以息心娱老耳。',
    translation:
      'I make tending flowers my work, simply to quiet my mind and cheer my old age.',
    source: {
      en: 'Chen Haozi, preface to The Mirror of Flowers',
      zh: '陈淏子《花镜·自序》',
    },
  },
  motif,
};
