import type { ReactElement } from 'react';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Pulse } from './motion';

/** Only the picture of a round check box: the row around it is the control. */
export function Tick({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Pulse
      trigger={isChecked}
      style={[styles.tick, isChecked && styles.checked]}
    >
      {isChecked && <Icon name="check-bold" size={16} color="onAccent" />}
    </Pulse>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
