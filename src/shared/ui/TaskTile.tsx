import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStyles, RADII, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { ListRow, type ListRowProps } from './ListRow';
import { Tick } from './Tick';

interface Props extends Omit<ListRowProps, 'style'> {
  /** The colour of the wash. */
  color: ColorName;
  /** When defined, the tile is a check box with a round tick. */
  isDone?: boolean;
  /** A drag handle at the left edge. */
  handle?: ReactNode;
  /** A separate control at the right edge, such as a menu button. */
  accessory?: ReactNode;
}

export function TaskTile({
  color,
  isDone,
  handle,
  accessory,
  ...rowProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const checkboxProps = isDone !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': isDone,
    trailing: <Tick isChecked={isDone} />,
  };
  return (
    <View style={styles.tile}>
      <Gradient
        shape="horizontal"
        from={colors[color]}
        to={colors[color]}
        fromOpacity={0.16}
        toOpacity={0}
      />
      {handle}
      <ListRow
        {...rowProps}
        {...checkboxProps}
        style={[
          styles.row,
          handle ? styles.rowAfterHandle : null,
          accessory ? styles.rowBeforeAccessory : null,
        ]}
      />
      {accessory}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flex: 1, padding: 10, paddingRight: 16 },
  rowAfterHandle: { paddingLeft: 0 },
  rowBeforeAccessory: { paddingRight: 0 },
}));
