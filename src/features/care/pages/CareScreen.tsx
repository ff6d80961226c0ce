import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function CareScreen(): ReactElement {
  return (
    <Screen title="Care" isTabRoot>
      {null}
    </Screen>
  );
}
