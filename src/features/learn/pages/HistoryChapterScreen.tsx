import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function HistoryChapterScreen(): ReactElement {
  return <Screen title="HistoryChapter">{null}</Screen>;
}
