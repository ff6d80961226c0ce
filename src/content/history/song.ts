import motif from '../../../assets/images/history/song.webp';
import type { HistoryChapter } from './types';

export const SONG: HistoryChapter = {
  id: 'song',
  order: 5,
  era: { en: 'Song', zh: '宋' },
  years: { en: '960–1279', zh: '960—1279 年' },
  title: { en: 'A book for every flower', zh: '为花作谱的时代' },
  summary: {
    en: 'Scholars began to record varieties one by one, and flowers became a pleasure for everybody.',
    zh: '文人为一种种花立传作谱，赏花也成了寻常百姓的乐事。',
  },
  paragraphs: [
    {
      en: 'In Song dynasty Luoyang, flowers belonged to everyone. Each spring, wrote Ouyang Xiu, rich and poor alike wore them, even porters with loads on their shoulders. People pitched tents in old temple grounds and made music until the petals fell. The peony was so far above its rivals that locals did not bother with its name. They simply called it “the flower”.',
      zh: '在宋代的洛阳，花是属于所有人的。欧阳修说，一到春天，城里不分贵贱，人人戴花，连挑担子的也不例外。人们在古寺废宅间搭起帐幕，笙歌不断，直到花落才散。牡丹的地位高到不必称名，洛阳人只管它叫“花”。',
    },
    {
      en: 'Ouyang Xiu served there as a young official from 1031 to 1034 and, by his own account, managed to miss the height of the season four years running. What he did see was enough. His Record of the Peonies of Luoyang, the oldest surviving book on the flower, ranks 24 varieties, explains their names and describes how they were grown. The yellow Yao peony was called the king, and the pink Wei its queen.',
      zh: '1031 至 1034 年，年轻的欧阳修在洛阳做官。据他自己说，前后四个春天，竟次次错过牡丹最盛的时候。即便如此，所见已经美不胜收。他写的《洛阳牡丹记》是现存最早的牡丹专著，品评了二十四个品种，解释花名的由来，也记下栽培的方法。当时人称姚黄为花王，魏花为花后。',
    },
    {
      en: 'Other flowers soon had books of their own. Liu Meng described 35 chrysanthemums in 1104. The poet Fan Chengda wrote the first manual of the mei, or Chinese plum, listing twelve kinds. Zhao Shigeng’s book of 1233 is the earliest on orchids. These writers compared colours and petals and noted what made each kind different, much as you might in a plant diary.',
      zh: '此后，别的花也陆续有了自己的书。1104 年，刘蒙的《菊谱》记下三十五种菊花；范成大的《范村梅谱》收梅十二种，是第一部梅花专著；赵时庚作序于 1233 年的《金漳兰谱》，则是最早的兰花专著。他们比较花色，细看花瓣，把每个品种的不同一一写下，和今天写养花日记的人并没有两样。',
    },
    {
      en: 'The best-known piece of all is only a paragraph long. The philosopher Zhou Dunyi called the chrysanthemum the hermit among flowers, and the peony the person of wealth and rank. For himself he chose the lotus, which rises clean and upright out of the mud. It was the gentleman of flowers, he said, and he wondered who else loved it as he did. Countless readers have since answered him.',
      zh: '流传最广的，却是一篇只有百来字的短文。周敦颐在《爱莲说》里说，菊是花中的隐士，牡丹是花中的富贵者，而他独爱从淤泥里干干净净、亭亭长出的莲，称它为花中君子。文章末尾他问：“莲之爱，同予者何人？”九百多年来，应声的人早已数不清了。',
    },
  ],
  quote: {
    original: '出淤泥而不染，濯清涟而不妖。',
    translation:
      'It rises from the mud unstained, and bathes in clear ripples without showing off.',
    source: { en: 'Zhou Dunyi, “On Loving the Lotus”', zh: '周敦颐《爱莲说》' },
  },
  motif,
};
