import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import {
  calculateLitDistance,
  MAX_HEAT,
  MAX_LIT_DISTANCE_M,
} from '../../../../domain/heat';
import type { NumberRange } from '../../../../domain/limits';
import { useDrawingColors, useTheme } from '../../../../shared/theme';
import { DRAWING_WIDTH } from '../drawing/DrawingCard';
import { DrawingLabel } from '../drawing/DrawingLabel';
import { PottedPlant } from '../drawing/PottedPlant';
import { Sun } from '../drawing/Sun';

export const WINDOW_SCENE_HEIGHT = 176;

const FLOOR_Y = 120;
const WALL = { x: 50, width: 8 };
const PANE = { top: 18, bottom: 92 };
const RULER = { startX: 82, unitsPerMetre: 29 };
const RULER_METRES = [0, 2, 4, 6, 8];

function getDistanceX(distanceM: number): number {
  return (
    RULER.startX + Math.min(distanceM, MAX_LIT_DISTANCE_M) * RULER.unitsPerMetre
  );
}

/** The sky, and the wall with its window in cross-section. */
function Outdoors({ baseHeat }: { baseHeat: number }): ReactElement {
  const palette = useDrawingColors();
  const hasDirectSun = baseHeat > MAX_HEAT / 2;
  return (
    <>
      <Rect width={WALL.x} height={FLOOR_Y} fill={palette.sky} />
      {hasDirectSun ? (
        <Sun x={25} y={MAX_HEAT + 16 - baseHeat} />
      ) : (
        <Path
          d="M14 50a7 7 0 0 1 1-14a10 10 0 0 1 19-1a7.5 7.5 0 0 1 1 15Z"
          fill={palette.starlight}
          opacity={0.9}
        />
      )}
      <Path
        d={`M0 104Q14 90 28 102T${WALL.x} 100V${FLOOR_Y}H0Z`}
        fill={palette.hill}
      />
      <Rect
        x={WALL.x}
        width={WALL.width}
        height={FLOOR_Y}
        fill={palette.frame}
      />
      <Rect
        x={WALL.x + 2}
        y={PANE.top}
        width={WALL.width - 4}
        height={PANE.bottom - PANE.top}
        fill={palette.sky}
      />
      <Rect
        x={WALL.x - 3}
        y={PANE.bottom}
        width={WALL.width + 12}
        height={4}
        rx={2}
        fill={palette.frame}
      />
    </>
  );
}

/** Light that fades out where the heat reaches 0. */
function Light({ baseHeat }: { baseHeat: number }): ReactElement {
  const palette = useDrawingColors();
  const gradientId = useId();
  const endX = getDistanceX(calculateLitDistance(baseHeat));
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={WALL.x}
          y1={0}
          x2={endX}
          y2={0}
        >
          <Stop
            offset={0}
            stopColor={palette.sun}
            stopOpacity={0.2 + baseHeat / 200}
          />
          <Stop offset={1} stopColor={palette.sun} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${WALL.x} ${PANE.top}L${endX} 0V${FLOOR_Y}H${WALL.x + 14}L${WALL.x} ${PANE.bottom}Z`}
        fill={`url(#${gradientId})`}
        opacity={0.5}
      />
      <Path
        d={`M${WALL.x} ${PANE.top}L${endX} ${FLOOR_Y - 30}V${FLOOR_Y}H${WALL.x + 34}L${WALL.x} ${PANE.bottom}Z`}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

interface Props {
  baseHeat: number;
  /** Null hides the plant. */
  distanceM: number | null;
  suitableDistances: NumberRange | null;
}

/** A side view of the room, with the suitable distances marked on the floor. */
export function WindowScene({
  baseHeat,
  distanceM,
  suitableDistances,
}: Props): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  return (
    <>
      <Rect width={DRAWING_WIDTH} height={FLOOR_Y} fill={palette.wall} />
      <Light baseHeat={baseHeat} />
      <Outdoors baseHeat={baseHeat} />
      <Rect
        y={FLOOR_Y}
        width={DRAWING_WIDTH}
        height={WINDOW_SCENE_HEIGHT - FLOOR_Y}
        fill={palette.floor}
      />
      {suitableDistances && (
        <Rect
          x={getDistanceX(suitableDistances.min) - 3}
          y={FLOOR_Y + 2}
          width={
            getDistanceX(suitableDistances.max) -
            getDistanceX(suitableDistances.min) +
            6
          }
          height={6}
          rx={3}
          fill={colors.accent}
        />
      )}
      {RULER_METRES.map(metres => (
        <DrawingLabel
          key={metres}
          x={getDistanceX(metres)}
          y={FLOOR_Y + 22}
          text={`${metres} m`}
        />
      ))}
      {distanceM !== null && (
        <PottedPlant x={getDistanceX(distanceM)} y={FLOOR_Y} scale={0.85} />
      )}
    </>
  );
}
