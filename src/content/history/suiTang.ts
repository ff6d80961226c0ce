import motif from '../../../assets/images/history/sui-tang.webp';
import type { HistoryChapter } from './types';

export const SUI_TANG: HistoryChapter = {
  id: 'sui-tang',
  order: 4,
  era: { en: 'Sui and Tang', zh: '隋唐' },
  years: { en: '581–907', zh: '581—907 年' },
  title: { en: 'A capital in love with peonies', zh: '花开时节动京城' },
  summary: {
    en: 'The peony became a national craze, and whole landscapes began to fit on a tray.',
    zh: '牡丹风靡京城，山水也被搬进了盆中。',
  },
  paragraphs: [
    {
      en: 'The Sui reunited China, and under the Tang that followed, the capital, Chang’an, grew rich and confident. It chose a flower to suit. The tree peony was huge, scented and unashamedly splendid, and for a few weeks each spring people talked of little else. The poet Liu Yuxi weighed it against other favourites and declared it the only true beauty in the land.',
      zh: '隋朝结束了分裂，到了唐代，都城长安富庶而自信，爱的花也是同样的气派。牡丹花大、色艳、香浓，每年暮春那几十天，满城谈论的都是它。刘禹锡拿别的名花与它比了一比，最后说：只有牡丹，才称得上真正的国色。',
    },
    {
      en: 'Such fame had a price. In a poem of about 810, Bai Juyi follows the crowds to the flower market, where choice plants are sheltered under awnings and their roots packed in damp earth. An old farmer wanders in, lowers his head and sighs. Nobody understands why. One clump of deep-coloured flowers, the poet explains, costs as much as ten ordinary households pay in tax.',
      zh: '名气大，价钱自然也高。810 年前后，白居易写了一首《买花》。诗里人们成群结队去买牡丹，好花上面张着帷幕，根上洒水封泥，照料得无微不至。一位老农偶然路过，低头长叹，却没有人懂他在叹什么。诗人替他说了出来：“一丛深色花，十户中人赋。”',
    },
    {
      en: 'The peony also has a famous legend. One winter, it goes, Empress Wu Zetian ordered every flower in her garden to open. All obeyed except the peony, so she banished it to Luoyang, where it bloomed more beautifully than ever. The tale was written down long after her time. A Tang writer, Shu Yuanyu, says almost the opposite: that she admired peonies and had them brought into the palace park.',
      zh: '牡丹还有一个家喻户晓的传说。说是某年冬天，武则天下令百花齐放，众花不敢不从，唯独牡丹不开，于是被贬到洛阳，结果反而开得更好。这个故事是后世才有的。唐人舒元舆的说法几乎相反：武则天很欣赏牡丹，是她命人把牡丹移进了宫苑。',
    },
    {
      en: 'Not every Tang pleasure was so grand. In the tomb of her son, Prince Zhanghuai, painted between 706 and 711, attendants carry shallow trays holding small rocks and plants. They are among the earliest clear pictures of penjing, the art of the miniature landscape. Thirteen centuries on, the wish is easy to recognise: to have a little piece of the hills indoors, small enough to carry to the light.',
      zh: '唐人的爱好也不都这样铺张。武则天之子章怀太子的墓中，有一批绘于 706 至 711 年间的壁画，画上的侍从手捧浅盆，盆里立着小石、栽着花木。这是盆景留下的最早的清晰图像之一。一千三百年过去，那份心思我们依然熟悉：想把一小片山林请进屋里，小到可以双手捧着，去晒一晒太阳。',
    },
  ],
  quote: {
    original: '唯有牡丹真国色，花开时节动京城。',
    translation:
      'Only the peony is the true beauty of the land. When it flowers, the whole capital stirs.',
    source: { en: 'Liu Yuxi, “Admiring Peonies”', zh: '刘禹锡《赏牡丹》' },
  },
  motif,
};
