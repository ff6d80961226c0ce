import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { useDrawingColors } from '../../../../shared/theme';

const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

export function Sun({ x, y }: { x: number; y: number }): ReactElement {
  const palette = useDrawingColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={20} fill={palette.starlight} opacity={0.2} />
      <Circle r={9.5} fill={palette.sun} />
      {RAY_ANGLES.map(angle => (
        <Line
          key={angle}
          y1={13}
          y2={16.5}
          transform={`rotate(${angle})`}
          stroke={palette.sun}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}
