import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { type ColorName, createStyles, RADII, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { ListRow, type ListRowProps } from './ListRow';
import { Tick } from './Tick';

/** A stronger wash on the light surface would merge with the screen's background. */
const WASH_OPACITIES = { dark: 0.16, light: 0.06 };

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
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
        fromOpacity={WASH_OPACITIES[colorScheme]}
        toOpacity={0}
      />
      {handle}
      <ListRow
        {...rowProps}
        {...checkboxProps}
        style={[
          styles.row,
          isLargeText && styles.largeTextRow,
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
  largeTextRow: { paddingLeft: 16 },
  rowAfterHandle: { paddingLeft: 0 },
  rowBeforeAccessory: { paddingRight: 0 },
}));
