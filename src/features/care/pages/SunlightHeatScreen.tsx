import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function SunlightHeatScreen(): ReactElement {
  return <Screen title="SunlightHeat">{null}</Screen>;
}
