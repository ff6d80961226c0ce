import type { ReactElement } from 'react';
import { useIsLargeText } from '../hooks/useLayout';
import type { ColorName } from '../theme';
import { IconDisc, type IconName } from './Icon';

interface Props {
  name: IconName;
  color?: ColorName;
}

/** The leading icon of a row. It is omitted when large text needs the width. */
export function RowIcon({ name, color }: Props): ReactElement | null {
  return useIsLargeText() ? null : (
    <IconDisc name={name} color={color} size={40} />
  );
}
