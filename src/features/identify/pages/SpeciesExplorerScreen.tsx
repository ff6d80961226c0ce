import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function SpeciesExplorerScreen(): ReactElement {
  return (
    <Screen title="SpeciesExplorer" isTabRoot>
      {null}
    </Screen>
  );
}
