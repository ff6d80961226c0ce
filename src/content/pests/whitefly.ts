import image from '../../../assets/images/pests/whitefly.webp';
import { COMMON_STEPS } from './commonSteps';
import { SAFETY_NOTES } from './safetyNotes';
import type { PestGuide } from './types';

export const WHITEFLY: PestGuide = {
  id: 'whitefly',
  symptom: { en: 'White specks fly up when touched', zh: '一碰就飞起白色小虫' },
  cause: { en: 'Whitefly', zh: '白粉虱' },
  explanation: {
    en: 'The adults look like tiny white moths. Their flat, pale young stay under the leaves sucking sap, so you have to deal with both.',
    zh: '成虫像极小的白蛾子；若虫扁平、颜色很浅，贴在叶背吸汁。会飞的和不会飞的都得治。',
  },
  steps: [
    COMMON_STEPS.isolate,
    {
      en: 'Shake the plant gently and catch the flying adults with a vacuum cleaner on its lowest setting. Empty it outdoors.',
      zh: '轻轻摇动植株，用吸尘器的最低挡吸走飞起的成虫，再到室外清空尘盒。',
    },
    {
      en: 'Put yellow sticky traps just above the leaves. They catch the adults, but not the young.',
      zh: '在植株上方挂黄色粘虫板。它只能粘住成虫，对若虫没用。',
    },
    COMMON_STEPS.testSoap,
    COMMON_STEPS.spraySoap,
    {
      en: 'Spray under the leaves weekly for three to four weeks, or as the label says, to catch each new hatch.',
      zh: '每周或按说明喷一次叶背，连续三四周，把陆续孵出的若虫清干净。',
    },
  ],
  safetyNotes: [
    SAFETY_NOTES.soap,
    SAFETY_NOTES.stickyTraps,
    SAFETY_NOTES.pyrethrins,
  ],
  discardWhen: {
    en: 'Let the plant go if clouds of whitefly still rise from it after a month of treatment.',
    zh: '治了一个月，一碰还是成群地飞，就别再留了。',
  },
  image,
};
