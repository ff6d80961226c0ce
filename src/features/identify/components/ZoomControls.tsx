import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedReaction,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  TOUCH_TARGET,
} from '../../../shared/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_TOLERANCE } from '../magnifierGeometry';

// The native `text` prop of TextInput is the only text that the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type ZoomLimit = 'min' | 'max' | null;

function formatZoom(zoom: number): string {
  'worklet';
  return `${zoom.toFixed(1)}×`;
}

function getZoomLimit(zoom: number): ZoomLimit {
  'worklet';
  if (zoom <= MIN_ZOOM + ZOOM_TOLERANCE) {
    return 'min';
  }
  return zoom >= MAX_ZOOM - ZOOM_TOLERANCE ? 'max' : null;
}

/** Re-renders only when `zoom` reaches or leaves a limit. */
function useZoomLimit(zoom: SharedValue<number>): ZoomLimit {
  const [limit, setLimit] = useState<ZoomLimit>('min');
  useAnimatedReaction(
    () => getZoomLimit(zoom.get()),
    (currentLimit, previousLimit) => {
      if (currentLimit !== previousLimit) {
        scheduleOnRN(setLimit, currentLimit);
      }
    },
  );
  return limit;
}

interface Props {
  zoom: SharedValue<number>;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function ZoomControls({
  zoom,
  onZoomIn,
  onZoomOut,
}: Props): ReactElement {
  const { t } = useTranslation('identify');
  const styles = useStyles();
  const limit = useZoomLimit(zoom);
  const readoutProps = useAnimatedProps<TextInputProps & { text: string }>(
    () => {
      const text = formatZoom(zoom.get());
      return { text, defaultValue: text };
    },
  );
  return (
    <Row>
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {t('magnifier.hint')}
      </Text>
      <Row gap={0} style={styles.controls}>
        <IconButton
          icon="minus"
          accessibilityLabel={t('magnifier.zoomOut')}
          isDisabled={limit === 'min'}
          onPress={onZoomOut}
        />
        <AnimatedTextInput
          aria-label={t('magnifier.zoom')}
          readOnly
          animatedProps={readoutProps}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.readout}
        />
        <IconButton
          icon="plus"
          accessibilityLabel={t('magnifier.zoomIn')}
          isDisabled={limit === 'max'}
          onPress={onZoomIn}
        />
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  hint: { flex: 1, paddingLeft: 4 },
  controls: {
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  readout: {
    ...typography.label,
    width: 48,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
