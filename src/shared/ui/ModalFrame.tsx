import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createStyles, GAP, GUTTER, RADII } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalHostContext } from './ModalHost';
import { FadeIn } from './motion';
import { Text } from './Text';

interface Props {
  title: string;
  /** Called by the close button, the backdrop and Android's Back. Null when the user cannot close it. */
  onClose: (() => void) | null;
  /** False when `children` is a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. `children` render in a portal outside the
 * navigator, so call navigation hooks in the component that renders the frame.
 */
export function ModalFrame({
  title,
  onClose,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const registerModal = useRequiredContext(ModalHostContext);
  const Content = isScrollable ? ScrollView : View;

  useEffect(() => {
    Keyboard.dismiss();
    return registerModal();
  }, [registerModal]);
  useAndroidBack(() => onClose?.());

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top + GUTTER }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <FadeIn style={styles.sheet}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose ?? undefined}
            style={[styles.dialog, { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </Text>
              {onClose && (
                <IconButton
                  icon="close"
                  fill="raised"
                  accessibilityLabel={t('actions.close')}
                  onPress={onClose}
                />
              )}
            </Row>
            <Content
              tabIndex={isScrollable ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              style={styles.dialog}
            >
              <View style={[styles.content, !isScrollable && styles.dialog]}>
                {children}
              </View>
            </Content>
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.bar,
    borderTopRightRadius: RADII.bar,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  header: { padding: GUTTER, paddingBottom: 8 },
  title: { flex: 1 },
  content: { gap: GAP, padding: GUTTER, paddingTop: 0 },
}));
