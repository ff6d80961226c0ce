import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentStyle } from '../hooks/useLayout';
import { createStyles, useTheme } from '../theme';
import { Gradient } from './Gradient';
import { Header, type HeaderProps } from './Header';

/** Leaves room for an error message and a Save button between the caret and the keyboard. */
const KEYBOARD_OFFSET = 128;

interface Props extends HeaderProps {
  children: ReactNode;
}

/** Background and header. A list inside it takes `useContentStyle()` as its content style. */
export function Screen({ children, ...headerProps }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Gradient
        shape="radial"
        from={colors.backgroundGlow}
        to={colors.background}
      />
      <Header {...headerProps} />
      {children}
    </View>
  );
}

/** Scrolling content for a `Screen`, which keeps a focused field above the keyboard. */
export function ScrollContent({
  children,
}: Pick<Props, 'children'>): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  return (
    <KeyboardAwareScrollView
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function ScrollScreen({ children, ...props }: Props): ReactElement {
  return (
    <Screen {...props}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
