import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PestGuideScreen(): ReactElement {
  return <Screen title="PestGuide">{null}</Screen>;
}
