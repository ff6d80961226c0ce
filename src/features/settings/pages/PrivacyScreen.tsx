import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
