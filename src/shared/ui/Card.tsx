import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, GAP, GUTTER, RADII } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: GAP,
    padding: GUTTER,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
