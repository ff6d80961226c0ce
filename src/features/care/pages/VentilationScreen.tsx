import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function VentilationScreen(): ReactElement {
  return <Screen title="Ventilation">{null}</Screen>;
}
