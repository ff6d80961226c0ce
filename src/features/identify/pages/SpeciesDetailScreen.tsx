import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function SpeciesDetailScreen(): ReactElement {
  return <Screen title="SpeciesDetail">{null}</Screen>;
}
