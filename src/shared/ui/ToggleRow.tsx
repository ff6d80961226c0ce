import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyles } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { useTransitionStyle } from './motion';

/** Only the picture of a switch: the row around it is the control. */
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('transform');
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, transitionStyle]}
      />
    </View>
  );
}

interface Props extends Pick<
  ListRowProps,
  'title' | 'detail' | 'leading' | 'style'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ isOn, onChange, ...props }: Props): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleIndicator isOn={isOn} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.secondaryText,
    transform: [{ translateX: 0 }],
  },
  activeThumb: {
    backgroundColor: colors.onAccent,
    transform: [{ translateX: 20 }],
  },
}));
