import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function WizardScreen(): ReactElement {
  return <Screen title="Wizard">{null}</Screen>;
}
