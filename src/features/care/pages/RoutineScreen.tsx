import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function RoutineScreen(): ReactElement {
  return <Screen title="Routine">{null}</Screen>;
}
