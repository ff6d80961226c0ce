import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  type ColorName,
  createStyles,
  type TextVariant,
  useTheme,
} from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  centered: { textAlign: 'center' },
}));
