import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PlantDetailScreen(): ReactElement {
  return <Screen title="PlantDetail">{null}</Screen>;
}
