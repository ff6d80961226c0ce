import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function CityPickerScreen(): ReactElement {
  return <Screen title="CityPicker">{null}</Screen>;
}
