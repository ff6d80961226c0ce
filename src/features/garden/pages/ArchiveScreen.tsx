import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function ArchiveScreen(): ReactElement {
  return <Screen title="Archive">{null}</Screen>;
}
