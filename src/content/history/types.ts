import type { ImageRequireSource } from 'react-native';

import type { LocalizedText } from '../../domain/language';

export const HISTORY_CHAPTER_IDS = [
  'origins',
  'qin-han',
  'wei-jin',
  'sui-tang',
  'song',
  'yuan',
  'ming',
  'qing',
  'modern',
] as const;
export type HistoryChapterId = (typeof HISTORY_CHAPTER_IDS)[number];

export interface HistoryQuote {
  /** Classical Chinese, in simplified characters. */
  original: string;
  /** English translation of `original`. */
  translation: string;
  source: LocalizedText;
}

export interface HistoryChapter {
  id: HistoryChapterId;
  /** Chronological position, starting at 1. */
  order: number;
  era: LocalizedText;
  years: LocalizedText;
  title: LocalizedText;
  /** One sentence. */
  summary: LocalizedText;
  paragraphs: readonly LocalizedText[];
  quote?: HistoryQuote;
  motif: ImageRequireSource;
}
