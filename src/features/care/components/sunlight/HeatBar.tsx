import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { type LightRange, MAX_HEAT } from '../../../../domain/heat';
import { useDrawingColors, useTheme } from '../../../../shared/theme';
import { DrawingLabel } from '../drawing/DrawingLabel';

const SIZE = { width: 320, height: 44 };
const BAR = { x: 12, y: 7, width: 296, height: 12 };

/** An end label closer than this to a bound of the range would overlap its label. */
const MIN_LABEL_DISTANCE = 9;

function getHeatX(heat: number): number {
  return BAR.x + (heat / MAX_HEAT) * BAR.width;
}

interface Props {
  heat: number | null;
  range: LightRange;
}

/** The 0-100 scale, with a frame around the plant's range and a knob at the reading. */
export function HeatBar({
  heat,
  range: { lightMin, lightMax },
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const gradientId = useId();
  const endValues = [0, MAX_HEAT].filter(
    value =>
      value <= lightMin - MIN_LABEL_DISTANCE ||
      value >= lightMax + MIN_LABEL_DISTANCE,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sunlight.heatBar', { min: lightMin, max: lightMax })}
      aria-valuemin={0}
      aria-valuemax={MAX_HEAT}
      aria-valuenow={heat ?? undefined}
      style={styles.bar}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      >
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={palette.night} />
            <Stop offset={0.3} stopColor={palette.cold} />
            <Stop offset={0.65} stopColor={palette.sun} />
            <Stop offset={1} stopColor={palette.sunset} />
          </LinearGradient>
        </Defs>
        <Rect {...BAR} rx={BAR.height / 2} fill={`url(#${gradientId})`} />
        <Rect
          x={getHeatX(lightMin)}
          y={BAR.y - 4}
          width={getHeatX(lightMax) - getHeatX(lightMin)}
          height={BAR.height + 8}
          rx={6}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
        />
        {endValues.map(value => (
          <DrawingLabel
            key={value}
            x={getHeatX(value)}
            y={40}
            text={String(value)}
          />
        ))}
        {[lightMin, lightMax].map(value => (
          <DrawingLabel
            key={value}
            x={getHeatX(value)}
            y={40}
            text={String(value)}
            color="accent"
            isBold
          />
        ))}
        {heat !== null && (
          <Circle
            cx={getHeatX(heat)}
            cy={BAR.y + BAR.height / 2}
            r={9}
            fill={colors.text}
            stroke={colors.surface}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { aspectRatio: SIZE.width / SIZE.height, marginTop: 6 },
});
