import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PhotoHistoryScreen(): ReactElement {
  return <Screen title="PhotoHistory">{null}</Screen>;
}
