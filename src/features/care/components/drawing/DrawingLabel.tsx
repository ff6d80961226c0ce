import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import {
  type ColorName,
  LATIN_FONT_FAMILIES,
  useTheme,
} from '../../../../shared/theme';

interface Props {
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  color?: ColorName;
  isBold?: boolean;
}

/** A figure inside a drawing, centred on `x`. */
export function DrawingLabel({
  x,
  y,
  text,
  color = 'secondaryText',
  isBold = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={12}
      fontFamily={LATIN_FONT_FAMILIES[isBold ? 'bold' : 'medium']}
      fill={colors[color]}
    >
      {text}
    </SvgText>
  );
}
