export { HistoryChapterScreen } from './pages/HistoryChapterScreen';
export { LearnScreen } from './pages/LearnScreen';
