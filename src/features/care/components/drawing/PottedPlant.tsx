import type { ReactElement } from 'react';
import { Ellipse, G, Line, Path, Rect } from 'react-native-svg';
import { useDrawingColors } from '../../../../shared/theme';

/** Back to front. `angle` is in degrees from the vertical. */
const LEAVES = [
  { angle: -58, stalkLength: 12, scale: 0.72, isShaded: true },
  { angle: 55, stalkLength: 14, scale: 0.76, isShaded: true },
  { angle: -14, stalkLength: 27, scale: 0.9, isShaded: true },
  { angle: 27, stalkLength: 23, scale: 0.95, isShaded: false },
  { angle: -36, stalkLength: 18, scale: 0.9, isShaded: false },
  { angle: 5, stalkLength: 9, scale: 0.78, isShaded: false },
];

const LEAF_PATH = 'M0 0C-13-3-14-22 0-35C14-22 13-3 0 0Z';
const VEIN_PATH =
  'M0 0V-28M0-6l-6-5M0-6l6-5M0-13l-6-5M0-13l6-5M0-20l-3-4M0-20l3-4';

interface Props {
  x: number;
  y: number;
  scale?: number;
}

/** Leaves that grow from (`x`, `y`), about 60 units high. */
export function Foliage({ x, y, scale = 1 }: Props): ReactElement {
  const palette = useDrawingColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {LEAVES.map(leaf => (
        <G key={leaf.angle} transform={`rotate(${leaf.angle})`}>
          <Line
            y2={-leaf.stalkLength}
            stroke={palette.leafShade}
            strokeWidth={1.8}
          />
          <G
            transform={`translate(0 ${-leaf.stalkLength}) scale(${leaf.scale})`}
          >
            <Path
              d={LEAF_PATH}
              fill={leaf.isShaded ? palette.leafShade : palette.leaf}
              stroke={palette.leafShade}
              strokeWidth={0.8}
            />
            <Path
              d={VEIN_PATH}
              fill="none"
              stroke={palette.leafVein}
              strokeOpacity={0.6}
              strokeWidth={0.8}
              strokeLinecap="round"
            />
          </G>
        </G>
      ))}
    </G>
  );
}

/** A plant whose pot stands on (`x`, `y`), about 85 units high. */
export function PottedPlant({ x, y, scale = 1 }: Props): ReactElement {
  const palette = useDrawingColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={4} rx={21} ry={3} fill={palette.shadow} opacity={0.2} />
      <Foliage x={0} y={-26} />
      <Path
        d="M-15-23H15L12-3Q11.5 0 8 0H-8Q-11.5 0-12-3Z"
        fill={palette.pot}
      />
      <Path
        d="M-15-23H15L12-3Q11.5 0 8 0H4Q9-8 9-19H-14.4Z"
        fill={palette.potShade}
        opacity={0.6}
      />
      <Rect
        x={-17}
        y={-28}
        width={34}
        height={7}
        rx={2.5}
        fill={palette.potRim}
      />
    </G>
  );
}
