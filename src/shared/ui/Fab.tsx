import type { ReactElement } from 'react';
import { useBottomInset } from '../hooks/useLayout';
import { createStyles, GUTTER } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FAB_SIZE = 56;
const FAB_MARGIN = 8;

/** The space above the bottom inset that scrolling content leaves free for the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * FAB_MARGIN;

interface Props {
  accessibilityLabel: string;
  onPress: () => void;
}

export function Fab({ accessibilityLabel, onPress }: Props): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + FAB_MARGIN;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Icon name="plus" size={28} color="onFill" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: FAB_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px -4px ${colors.backdrop}`,
  },
}));
