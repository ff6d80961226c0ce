import image from '../../../assets/images/pests/scorch.webp';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const SCORCH: PestGuide = {
  id: 'scorch',
  symptom: {
    en: 'Bleached patches, or dark, limp ones',
    zh: '叶片晒出白斑，或冻得发黑发软',
  },
  cause: { en: 'Sun scorch or chilling', zh: '日灼或冷害' },
  explanation: {
    en: 'Dry, pale patches on the side facing the window are sunburn. Dark, limp patches after a cold night are chill damage. Neither is catching, and both are put right by a better spot.',
    zh: '朝窗的一面出现干枯发白的斑块，是晒伤；冷了一夜之后叶片发黑发软，是冻着了。两种都不传染，换个合适的位置就行。',
  },
  steps: [
    {
      en: 'Move the plant back from the glass, out of hot sun and cold draughts. A sheer curtain softens strong light.',
      zh: '把植物挪得离玻璃远一些，避开烈日和冷风。光线太强，可以拉一层纱帘。',
    },
    {
      en: 'If it was chilled, let it warm up slowly in the room, well away from the radiator.',
      zh: '如果是冻着了，放在室内慢慢回温，别直接挨着暖气。',
    },
    {
      en: 'Test the soil and water only if it needs it. Do not feed until the plant is growing again.',
      zh: '摸摸盆土，干了才浇。恢复生长之前不要施肥。',
    },
    {
      en: 'After a few days, trim off what is fully dead. Keep any leaf that is still mostly green.',
      zh: '过几天，把完全枯死的部分剪掉，大半还绿着的叶子留下。',
    },
    {
      en: 'Judge by the new leaves, because the old marks will stay. Next time, move it into stronger light over a week or two.',
      zh: '旧伤不会消失，恢复得好不好要看新叶。以后想让它多晒太阳，用一两周慢慢过渡。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.trimmings,
    {
      en: 'Check that the new spot is steady, and that pets and children cannot reach the plant or pull it down.',
      zh: '新位置要放得稳当，别让宠物和孩子够到或碰倒花盆。',
    },
  ],
  discardWhen: {
    en: 'Let the plant go only if its crown has collapsed. While the centre is firm, it can grow back.',
    zh: '只有株心塌软了才需要放弃。只要中心还硬实，就有希望重新长出来。',
  },
  image,
};
