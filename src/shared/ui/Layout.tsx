import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = GAP,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { rowGap: gap, columnGap: gap },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
}

/** Centres its children vertically. */
export function Row({
  isWrapping = false,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
