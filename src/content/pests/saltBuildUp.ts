import image from '../../../assets/images/pests/salt-build-up.webp';
import type { PestGuide } from './types';

export const SALT_BUILD_UP: PestGuide = {
  id: 'salt-build-up',
  symptom: {
    en: 'Brown tips and a white crust on the soil',
    zh: '叶尖发褐，土面结白霜',
  },
  cause: { en: 'Salt build-up', zh: '盐分积累' },
  explanation: {
    en: 'Fertiliser and tap water leave salts behind, and in time they burn the roots and leaf tips. It is not catching. If the tips are brown but there is no crust, dry air may be the cause.',
    zh: '肥料和自来水里的盐分会留在土里，日子久了就烧根、焦叶尖。这不是病，不会传染。如果只是叶尖发褐，土面并没有白霜，也可能是空气太干。',
  },
  steps: [
    {
      en: 'Lift off the white crust, taking no more than about half a centimetre of soil.',
      zh: '刮掉土面的白霜，最多带走半厘米左右的土。',
    },
    {
      en: 'Stand the pot in a sink, and slowly pour through twice as much tepid water as the pot would hold.',
      zh: '把花盆放进水池，用两倍于花盆容积的常温水慢慢淋洗。',
    },
    {
      en: 'Let it drain fully and empty the saucer, so that the salts are not drawn back in.',
      zh: '彻底沥干，倒掉托盘里的水，免得盐分又被吸回去。',
    },
    {
      en: 'Trim the brown tips if you like. They will not turn green again.',
      zh: '焦掉的叶尖不会返绿，嫌难看可以剪掉。',
    },
    {
      en: 'Feed no more than the label says, and avoid water from a water softener. Flush the pot again every four to six months.',
      zh: '以后施肥别超过说明的用量，也别用软水机处理过的水。每四到六个月淋洗一次。',
    },
  ],
  safetyNotes: [
    {
      en: 'The water that drains out carries fertiliser. Pour it away before a pet can drink it, and store plant food where children cannot reach.',
      zh: '淋洗出来的水里有肥料，要及时倒掉，别让宠物喝到。肥料也要放在孩子够不着的地方。',
    },
  ],
  discardWhen: {
    en: 'There is no need. If the crust is thick or soon returns, repot in fresh mix.',
    zh: '不必丢弃。白霜太厚或很快又结出来，换一盆新土就好。',
  },
  image,
};
