import type { LocalizedText } from '../../domain/language';

/** Treatment steps shared by several guides. */
export const COMMON_STEPS = {
  isolate: {
    en: 'Move the plant away from your others, and check its neighbours for the same signs.',
    zh: '先把这盆植物单独隔开，再看看旁边几盆有没有同样的症状。',
  },
  testSoap: {
    en: 'Try insecticidal soap on one leaf and wait a day or two. It can scorch ferns and succulents, so if the leaf is marked, use plain water instead.',
    zh: '先在一片叶子上试喷杀虫皂，观察一两天。蕨类和多肉容易被它灼伤，试喷处若出现斑痕，就只用清水冲洗。',
  },
  spraySoap: {
    en: 'If the test leaf is unharmed, spray the soap over both sides of every leaf. It works only while wet. Keep the plant cool and out of the sun until it dries.',
    zh: '试喷没问题，再把每片叶子的正反面都喷到，药液沾到虫体才有效。晾干前放在阴凉处，别晒太阳。',
  },
} satisfies Record<string, LocalizedText>;
