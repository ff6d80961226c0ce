import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function WaterThermometerScreen(): ReactElement {
  return <Screen title="WaterThermometer">{null}</Screen>;
}
