import type { ReactElement } from 'react';
import { Screen } from '../../../shared/ui/Screen';

export function PhotoViewerScreen(): ReactElement {
  return <Screen title="PhotoViewer">{null}</Screen>;
}
