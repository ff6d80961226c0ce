import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function LearnScreen(): ReactElement {
  return (
    <Screen title="Learn" isTabRoot>
      {null}
    </Screen>
  );
}
