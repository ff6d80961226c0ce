import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { GAP } from '../theme';

interface Props {
  columnCount?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns for a few items; one column when the text is large. A child fills its cell with `flexGrow: 1`. */
export function Grid({
  columnCount = 2,
  gap = GAP,
  children,
}: Props): ReactElement {
  const width = `${useIsLargeText() ? 100 : 100 / columnCount}%` as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        child =>
          child && <View style={{ width, padding: gap / 2 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
