import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function GardenScreen(): ReactElement {
  return (
    <Screen title="Garden" isTabRoot>
      {null}
    </Screen>
  );
}
