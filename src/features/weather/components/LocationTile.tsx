import type { ReactElement } from 'react';
import { createStyles, RADII } from '../../../shared/theme';
import { ListRow, type ListRowProps } from '../../../shared/ui/ListRow';
import { Tick } from '../../../shared/ui/Tick';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

export function LocationTile({ isSelected, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Tick isChecked /> : null}
      style={styles.tile}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
}));
