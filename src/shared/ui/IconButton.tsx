import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, TOUCH_TARGET, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** The colour of the disc behind the icon; none by default. */
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  fill,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, fill && { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 2 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
