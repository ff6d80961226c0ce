import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PestFirstAidScreen(): ReactElement {
  return <Screen title="PestFirstAid">{null}</Screen>;
}
