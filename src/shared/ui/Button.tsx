import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import {
  type ColorName,
  createStyles,
  RADII,
  TOUCH_TARGET,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', text: 'onFill' },
  /** On a card. */
  secondary: { fill: 'raised', text: 'text' },
  /** On the screen's background. */
  surface: { fill: 'surface', text: 'text' },
  danger: { fill: 'overdue', text: 'onFill' },
  plain: { fill: null, text: 'accent' },
  plainDanger: { fill: null, text: 'danger' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  /** Omitted when large text needs the width. */
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant="label" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
}));
