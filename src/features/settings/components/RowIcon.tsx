import type { ReactElement } from 'react';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { IconDisc, type IconName } from '../../../shared/ui/Icon';

/** The leading icon of a row. It is omitted when large text needs the width. */
export function RowIcon({ name }: { name: IconName }): ReactElement | null {
  return useIsLargeText() ? null : <IconDisc name={name} size={40} />;
}
