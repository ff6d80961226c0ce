import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Circle, G, Path, Rect } from 'react-native-svg';
import {
  countYesAnswers,
  type RepotAnswers,
} from '../../../../domain/repotting';
import { RADII, useDrawingColors, useTheme } from '../../../../shared/theme';
import { Foliage } from '../drawing/PottedPlant';

const SIZE = { width: 160, height: 196 };

/** The roots that show from 0, 1, 2, 3 and 4 yes answers on. */
const ROOT_LAYERS = [
  'M80 90q-3 12 1 24M80 92q-10 6-14 17M80 92q11 5 14 16M79 103l-6 7M89 99l8 1',
  'M81 114q3 9-2 19M66 109q-4 8-2 18M94 108q5 8 3 19M73 97q-12 0-19 9M86 96q13-1 21 9M81 119l8 7M65 117l-8 4',
  'M79 133q-3 11 2 21M64 127q2 10-5 19M97 127q-2 10 4 19M54 106q-8 10-4 25M107 105q7 11 3 26M89 126q3 10-1 19M73 110q-3 14-2 32M98 102q6 8 5 20',
  'M78 92q-26-3-38 8q1 30 10 56q14 6 31-2M82 92q26-3 38 8q-1 30-10 56q-14 6-29-2M50 131q2 18 22 19M110 131q-2 18-22 14M57 121q-3 12 5 17',
  'M39 106q40 16 82-2M42 120q38 16 77-1M45 134q34 15 71-1M47 147q32 14 66-1M50 158q30 6 60 0M44 96q14 34 24 64M116 96q-12 34-24 64',
];
const ESCAPED_ROOTS =
  'M72 163q1 14-8 17t-14 3M80 163q-2 12 3 18t1 8M88 163q0 12 9 15t12 7';
const DROP = 'M0-6C3-2 4 0 4 2a4 4 0 0 1-8 0C-4 0-3-2 0-6Z';

/** A pot in cross-section, whose roots fill it as answers turn to yes. */
export function PotCutaway({
  answers,
}: {
  answers: RepotAnswers;
}): ReactElement {
  const palette = useDrawingColors();
  const { colors } = useTheme();
  const rootStyle = { fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <View
      aria-hidden
      style={[styles.picture, { backgroundColor: palette.wall }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      >
        <Circle cx={80} cy={84} r={72} fill={palette.wallGlow} opacity={0.7} />
        <Foliage x={80} y={90} scale={1.3} />
        <Path
          d="M26 92H134L121 164Q120 170 113 170H47Q40 170 39 164Z"
          fill={palette.pot}
        />
        <Rect
          x={21}
          y={84}
          width={15}
          height={14}
          rx={4}
          fill={palette.potRim}
        />
        <Rect
          x={124}
          y={84}
          width={15}
          height={14}
          rx={4}
          fill={palette.potRim}
        />
        <Path
          d="M33 90Q80 84 127 90L115 160Q114 164 110 164H91V170H69V164H50Q46 164 45 160Z"
          fill={palette.soil}
        />
        {ROOT_LAYERS.slice(0, countYesAnswers(answers) + 1).map(
          (path, index) => (
            <Path
              key={path}
              d={path}
              {...rootStyle}
              stroke={palette.root}
              strokeWidth={2.2 - index * 0.2}
            />
          ),
        )}
        {answers.rootsThroughHoles && (
          <>
            <Path
              d={ESCAPED_ROOTS}
              {...rootStyle}
              stroke={palette.soil}
              strokeWidth={3.4}
            />
            <Path
              d={ESCAPED_ROOTS}
              {...rootStyle}
              stroke={palette.root}
              strokeWidth={2}
            />
          </>
        )}
        {answers.waterRunsThrough && (
          <G fill={colors.water}>
            <Path d={DROP} transform="translate(73 186) scale(0.9)" />
            <Path d={DROP} transform="translate(93 187) scale(0.7)" />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignSelf: 'center',
    width: 128,
    height: (128 * SIZE.height) / SIZE.width,
    borderRadius: RADII.control,
  },
});
