import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { RADII, useDrawingColors } from '../../../shared/theme';
import type { SkyCondition } from '../skyCondition';

const WIDTH = 96;
const HEIGHT = 80;
const CLOUD_PATH =
  'M11 28a10 10 0 0 1-1-20a14 14 0 0 1 26-1a10.5 10.5 0 0 1 3 21z';
const DROP_POSITIONS = [
  { x: 32, y: 45 },
  { x: 42, y: 50 },
  { x: 53, y: 45 },
  { x: 63, y: 50 },
];

function SunDisc({ x, y }: { x: number; y: number }): ReactElement {
  const palette = useDrawingColors();
  return (
    <>
      <Circle cx={x} cy={y} r={26} fill={palette.starlight} opacity={0.16} />
      <Circle cx={x} cy={y} r={20} fill={palette.starlight} opacity={0.28} />
      <Circle cx={x} cy={y} r={14} fill={palette.sun} />
    </>
  );
}

function Cloud({ x, y }: { x: number; y: number }): ReactElement {
  const palette = useDrawingColors();
  return (
    <Path
      d={CLOUD_PATH}
      transform={`translate(${x} ${y})`}
      fill={palette.starlight}
    />
  );
}

function Precipitation({ isSnow }: { isSnow: boolean }): ReactElement {
  const palette = useDrawingColors();
  return (
    <G
      fill={palette.starlight}
      stroke={palette.starlight}
      strokeWidth={2.4}
      strokeLinecap="round"
    >
      {DROP_POSITIONS.map(({ x, y }) =>
        isSnow ? (
          <Circle key={x} cx={x} cy={y + 2} r={1.4} />
        ) : (
          <Line key={x} x1={x + 1} y1={y} x2={x - 1} y2={y + 6} />
        ),
      )}
    </G>
  );
}

function SkyContent({ condition }: { condition: SkyCondition }): ReactElement {
  switch (condition) {
    case 'clear':
      return <SunDisc x={48} y={33} />;
    case 'partlyCloudy':
      return (
        <>
          <SunDisc x={60} y={29} />
          <Cloud x={14} y={25} />
        </>
      );
    case 'rain':
    case 'snow':
      return (
        <>
          <Cloud x={24} y={12} />
          <Precipitation isSnow={condition === 'snow'} />
        </>
      );
  }
}

/** Decorative: the readings beside it carry the same information. */
export function SkyPicture({
  condition,
}: {
  condition: SkyCondition;
}): ReactElement {
  const palette = useDrawingColors();
  const gradientId = useId();
  const skyColor =
    condition === 'rain' || condition === 'snow'
      ? palette.overcast
      : palette.cold;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={skyColor} />
            <Stop offset={1} stopColor={palette.sky} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <SkyContent condition={condition} />
        <Path d="M30 80q34-26 66-16v16z" fill={palette.hill} />
        <Path d="M0 66q36-8 76 14H0z" fill={palette.leaf} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, overflow: 'hidden' },
});
