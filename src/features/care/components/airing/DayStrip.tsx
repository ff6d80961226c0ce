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
  type AiringWindow,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '../../../../domain/airing';
import type { ClockTime } from '../../../../domain/calendarDate';
import { useDrawingColors, useTheme } from '../../../../shared/theme';
import { DRAWING_WIDTH } from '../drawing/DrawingCard';
import { DrawingLabel } from '../drawing/DrawingLabel';
import { Sun } from '../drawing/Sun';

export const DAY_STRIP_HEIGHT = 180;

const HORIZON_Y = 100;
const TRACK = { x: 27, y: 112, width: 286, height: 14 };
const LABEL_HOURS = [0, 6, 12, 18, 24];
const STARS = [
  [14, 52],
  [50, 16],
  [58, 46],
  [286, 22],
  [306, 50],
  [324, 18],
] as const;

/** Keeps a 5-minute window visible. */
const MIN_WINDOW_WIDTH = 5;

function getMinuteX(minuteOfDay: number): number {
  return TRACK.x + (minuteOfDay / MINUTES_PER_DAY) * TRACK.width;
}

/** The sky from midnight to midnight. */
function Sky(): ReactElement {
  const palette = useDrawingColors();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.08} stopColor={palette.night} />
          <Stop offset={0.26} stopColor={palette.dusk} />
          <Stop offset={0.44} stopColor={palette.sky} />
          <Stop offset={0.58} stopColor={palette.sky} />
          <Stop offset={0.76} stopColor={palette.dusk} />
          <Stop offset={0.94} stopColor={palette.night} />
        </LinearGradient>
      </Defs>
      <Rect
        width={DRAWING_WIDTH}
        height={HORIZON_Y}
        fill={`url(#${gradientId})`}
      />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.2} fill={palette.starlight} />
      ))}
      <Path d="M32 18a9 9 0 1 0 7 14a8 8 0 0 1-7-14Z" fill={palette.root} />
      <Sun x={DRAWING_WIDTH / 2} y={27} />
      <Path
        d={`M0 84Q40 70 86 86T180 84T270 86T${DRAWING_WIDTH} 78V${HORIZON_Y}H0Z`}
        fill={palette.hill}
      />
    </>
  );
}

/** A block on the track, under a pin with a gust of wind. */
function WindowMarker({
  airingWindow,
}: {
  airingWindow: AiringWindow;
}): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const startMinute = toMinuteOfDay(airingWindow.startTime);
  const endMinute = startMinute + airingWindow.minutes;
  const x = getMinuteX(startMinute);
  const width = Math.max(
    MIN_WINDOW_WIDTH,
    getMinuteX(Math.min(endMinute, MINUTES_PER_DAY)) - x,
  );
  const blockProps = {
    y: TRACK.y,
    height: TRACK.height,
    rx: 2.5,
    fill: colors.accent,
  };
  return (
    <>
      <Rect {...blockProps} x={x} width={width} />
      {endMinute > MINUTES_PER_DAY && (
        <Rect
          {...blockProps}
          x={TRACK.x}
          width={getMinuteX(endMinute - MINUTES_PER_DAY) - TRACK.x}
        />
      )}
      <G transform={`translate(${x + width / 2} 68)`}>
        <Line y2={TRACK.y - 68} stroke={colors.accent} strokeWidth={1.5} />
        <Circle
          r={13}
          fill={colors.accent}
          stroke={palette.starlight}
          strokeWidth={1.5}
        />
        <Path
          d="M-7-2H1a2.4 2.4 0 1 0-2.2-3.2M-7 1H5.5a2.2 2.2 0 1 0-1.5-3.8M-7 4H1a2 2 0 1 1-1.8 3"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </G>
    </>
  );
}

interface Props {
  airingWindows: readonly AiringWindow[];
  currentTime: ClockTime;
}

export function DayStrip({ airingWindows, currentTime }: Props): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const currentX = getMinuteX(toMinuteOfDay(currentTime));
  return (
    <>
      <Sky />
      <Rect
        y={HORIZON_Y}
        width={DRAWING_WIDTH}
        height={DAY_STRIP_HEIGHT - HORIZON_Y}
        fill={palette.floor}
      />
      <Rect {...TRACK} rx={4} fill={colors.border} opacity={0.6} />
      {LABEL_HOURS.map(hour => (
        <DrawingLabel
          key={hour}
          x={getMinuteX(hour * 60)}
          y={TRACK.y + 31}
          text={`${hour}:00`}
        />
      ))}
      {airingWindows.map(airingWindow => (
        <WindowMarker key={airingWindow.id} airingWindow={airingWindow} />
      ))}
      <Path
        d={`M${currentX} ${TRACK.y + TRACK.height + 2}V${TRACK.y - 3}l-3-4h6l-3 4`}
        fill={colors.text}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  );
}
