import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function DiaryEntryScreen(): ReactElement {
  return <Screen title="DiaryEntry">{null}</Screen>;
}
