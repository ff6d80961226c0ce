import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function RepotAdvisorScreen(): ReactElement {
  return <Screen title="RepotAdvisor">{null}</Screen>;
}
