import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function LeafMagnifierScreen(): ReactElement {
  return <Screen title="LeafMagnifier">{null}</Screen>;
}
