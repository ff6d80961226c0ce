import { type ReactElement, useId } from 'react';
import {
  Defs,
  Ellipse,
  G,
  Line,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useDrawingColors, useTheme } from '../../../../shared/theme';
import { DRAWING_WIDTH } from '../drawing/DrawingCard';
import { PottedPlant } from '../drawing/PottedPlant';

const FLOOR_Y = 112;
const STREAM_PATHS = [
  'M166 38Q190 30 206 56',
  'M165 42Q184 38 196 64',
  'M163 46Q177 46 186 72',
];

function WateringCan(): ReactElement {
  const palette = useDrawingColors();
  return (
    <G transform="translate(100 56) rotate(18)">
      <Path
        d="M-20-14C-50-22-50 18-22 14"
        fill="none"
        stroke={palette.canShade}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M18 20L52-26L48-30L16 4Z" fill={palette.canShade} />
      <Path
        d="M46-27L50-41L62-29L50-24Z"
        fill={palette.can}
        stroke={palette.can}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M-20-22H20L24 20Q24 25 19 25H-19Q-24 25-24 20Z"
        fill={palette.can}
      />
      <Path d="M-23 10H23L23.4 15H-23.4Z" fill={palette.canShade} />
      <Ellipse cy={-22} rx={20} ry={4} fill={palette.canShade} />
      <Line
        x1={-13}
        y1={-12}
        x2={-15}
        y2={3}
        stroke={palette.starlight}
        strokeOpacity={0.45}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A can watering a plant on a shelf. The wall fills `height`. */
export function WateringScene({ height }: { height: number }): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="52%" cy="25%" r="60%">
          <Stop offset={0} stopColor={palette.wallGlow} />
          <Stop offset={1} stopColor={palette.wall} />
        </RadialGradient>
      </Defs>
      <Rect
        width={DRAWING_WIDTH}
        height={height}
        fill={`url(#${gradientId})`}
      />
      <Rect
        y={FLOOR_Y}
        width={DRAWING_WIDTH}
        height={height - FLOOR_Y}
        fill={palette.floor}
      />
      <PottedPlant x={222} y={FLOOR_Y + 2} scale={1.15} />
      {STREAM_PATHS.map(path => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.water}
          strokeWidth={2.2}
          strokeDasharray="4 6"
          strokeLinecap="round"
        />
      ))}
      <WateringCan />
    </>
  );
}
