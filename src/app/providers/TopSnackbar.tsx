import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SnackbarMessage } from '../../shared/hooks/useSnackbar';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  GUTTER,
  RADII,
  TOUCH_TARGET,
} from '../../shared/theme';
import { FadeIn } from '../../shared/ui/motion';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

const DURATION_MS = 6000;

interface Props {
  message: SnackbarMessage;
  hasBackButton: boolean;
  onChange: (message: null) => void;
}

/** Lies over the header's title, and leaves the Back button and the rightmost button free. */
export function TopSnackbar({
  message,
  hasBackButton,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runWrite = useWrite();
  const { text, isError, undo } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onChange(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onChange]);

  const textProps = {
    color: isError ? 'onFill' : 'background',
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
  } as const;
  return (
    <FadeIn
      style={[
        styles.snackbar,
        hasBackButton && styles.afterBackButton,
        isError && styles.error,
        { top: insets.top + 8 },
      ]}
    >
      <Text {...textProps} role="alert" variant="caption" style={styles.text}>
        {text}
      </Text>
      <Touchable
        onPress={() => {
          onChange(null);
          if (undo) {
            runWrite(undo);
          }
        }}
        style={styles.action}
      >
        <Text {...textProps} variant="label">
          {t(undo ? 'actions.undo' : 'actions.close')}
        </Text>
      </Touchable>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER + TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: `0 6px 16px -6px ${colors.backdrop}`,
  },
  afterBackButton: { left: GUTTER + TOUCH_TARGET + 4 },
  error: { left: GUTTER, right: GUTTER, backgroundColor: colors.overdue },
  text: { flex: 1, paddingLeft: 14, paddingVertical: 8 },
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: 14,
  },
}));
