import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PlantFormScreen(): ReactElement {
  return <Screen title="PlantForm">{null}</Screen>;
}
