import { MING } from './ming';
import { MODERN } from './modern';
import { ORIGINS } from './origins';
import { QIN_HAN } from './qinHan';
import { QING } from './qing';
import { SONG } from './song';
import { SUI_TANG } from './suiTang';
import {
  HISTORY_CHAPTER_IDS,
  type HistoryChapter,
  type HistoryChapterId,
} from './types';
import { WEI_JIN } from './weiJin';
import { YUAN } from './yuan';

export type { HistoryChapter, HistoryChapterId, HistoryQuote } from './types';

export const HISTORY_CHAPTERS_BY_ID: Record<HistoryChapterId, HistoryChapter> =
  {
    origins: ORIGINS,
    'qin-han': QIN_HAN,
    'wei-jin': WEI_JIN,
    'sui-tang': SUI_TANG,
    song: SONG,
    yuan: YUAN,
    ming: MING,
    qing: QING,
    modern: MODERN,
  };

/** In chronological order. */
export const HISTORY_CHAPTERS: readonly HistoryChapter[] =
  HISTORY_CHAPTER_IDS.map(id => HISTORY_CHAPTERS_BY_ID[id]);
