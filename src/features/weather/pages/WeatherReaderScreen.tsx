import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function WeatherReaderScreen(): ReactElement {
  return <Screen title="WeatherReader">{null}</Screen>;
}
