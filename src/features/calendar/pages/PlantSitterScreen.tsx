import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PlantSitterScreen(): ReactElement {
  return <Screen title="PlantSitter">{null}</Screen>;
}
