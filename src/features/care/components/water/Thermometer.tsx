import { type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {
  convertTemperature,
  type TemperatureUnit,
} from '../../../../domain/temperature';
import type { WaterRange } from '../../../../domain/waterTemperature';
import { useSetting } from '../../../../shared/hooks/useAppState';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { useDrawingColors, useTheme } from '../../../../shared/theme';
import { DrawingLabel } from '../drawing/DrawingLabel';

const SCALE_C = { min: 0, max: 40 };
const SCALE_X = { start: 62, end: 302 };
const TUBE = { y: 156, height: 16, startX: 34, endX: 316 };
const TICKS: Record<TemperatureUnit, number[]> = {
  C: [0, 10, 20, 30, 40],
  F: [40, 60, 80, 100],
};

/** A temperature outside the scale maps to its nearer end. */
function getScaleX(temperature: number, unit: TemperatureUnit = 'C'): number {
  const min = convertTemperature(SCALE_C.min, unit);
  const max = convertTemperature(SCALE_C.max, unit);
  const fraction = Math.min(1, Math.max(0, (temperature - min) / (max - min)));
  return SCALE_X.start + fraction * (SCALE_X.end - SCALE_X.start);
}

/** A tag above the tube, pointing at the air temperature. */
function AirMarker({ airTempC }: { airTempC: number }): ReactElement {
  const { colors } = useTheme();
  const { formatTemperature } = useFormatters();
  return (
    <G transform={`translate(${getScaleX(airTempC)} ${TUBE.y - 13})`}>
      <Path d="M-5-5L0 1L5-5Z" fill={colors.text} />
      <Rect x={-34} y={-24} width={68} height={20} rx={10} fill={colors.text} />
      <Path
        d="M-24-10a3 3 0 0 1 0-6a4 4 0 0 1 7.5-.5a3.3 3.3 0 0 1 0 6.5Z"
        fill={colors.surface}
      />
      <DrawingLabel
        x={9}
        y={-9.5}
        text={formatTemperature(airTempC)}
        color="surface"
        isBold
      />
    </G>
  );
}

interface Props {
  range: WaterRange;
  airTempC: number | null;
}

export function Thermometer({ range, airTempC }: Props): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const gradientId = useId();
  const minX = getScaleX(range.waterTempMinC);
  const maxX = getScaleX(range.waterTempMaxC);
  const { y, height, startX, endX } = TUBE;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.05} stopColor={palette.cold} />
          <Stop offset={0.6} stopColor={palette.leaf} />
          <Stop offset={0.8} stopColor={palette.sun} />
          <Stop offset={1} stopColor={palette.sunset} />
        </LinearGradient>
      </Defs>
      <Circle cx={startX} cy={y} r={16} fill={palette.frame} />
      <Rect
        x={startX}
        y={y - height / 2}
        width={endX - startX}
        height={height}
        rx={height / 2}
        fill={palette.frame}
      />
      <Rect
        x={startX}
        y={y - 4}
        width={endX - startX - 4}
        height={8}
        rx={4}
        fill={`url(#${gradientId})`}
      />
      <Circle cx={startX} cy={y} r={12} fill={palette.cold} />
      <Circle
        cx={startX - 4}
        cy={y - 4}
        r={3}
        fill={palette.starlight}
        opacity={0.6}
      />
      <Rect
        x={minX}
        y={y - 12}
        width={maxX - minX}
        height={24}
        rx={7}
        fill={colors.accent}
        stroke={palette.floor}
        strokeWidth={2}
      />
      <Path
        d={`M${(minX + maxX) / 2 - 5} ${y}l3.5 4l6.5-8`}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {TICKS[unit].map(tick => (
        <G key={tick} transform={`translate(${getScaleX(tick, unit)} ${y})`}>
          <Line
            y1={14}
            y2={19}
            stroke={colors.secondaryText}
            strokeLinecap="round"
          />
          <DrawingLabel x={2} y={33} text={`${tick}°`} />
        </G>
      ))}
      {airTempC !== null && <AirMarker airTempC={airTempC} />}
    </>
  );
}
