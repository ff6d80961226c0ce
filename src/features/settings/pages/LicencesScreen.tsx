import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function LicencesScreen(): ReactElement {
  return <Screen title="Licences">{null}</Screen>;
}
