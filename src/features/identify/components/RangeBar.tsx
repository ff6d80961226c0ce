import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, createStyles, useTheme } from '../../../shared/theme';
import { Gradient } from '../../../shared/ui/Gradient';
import { Column, Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';

export interface Range {
  min: number;
  max: number;
}

interface Props {
  /** The highlighted part of `scale`. */
  range: Range;
  scale: Range;
  minLabel: string;
  maxLabel: string;
  color: ColorName;
}

/** Hidden from screen readers: the card's heading states the same range. */
export function RangeBar({
  range,
  scale,
  minLabel,
  maxLabel,
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentPerUnit = 100 / (scale.max - scale.min);
  const left = `${(range.min - scale.min) * percentPerUnit}%` as const;
  const width = `${(range.max - range.min) * percentPerUnit}%` as const;
  return (
    <Column aria-hidden gap={4}>
      <View style={styles.bar}>
        <View style={styles.track}>
          <Gradient
            shape="horizontal"
            from={colors[color]}
            to={colors[color]}
            fromOpacity={0.08}
            toOpacity={0.35}
          />
        </View>
        <View
          style={[
            styles.range,
            { left, width, backgroundColor: colors[color] },
          ]}
        />
      </View>
      <Row style={styles.labels}>
        <Text variant="caption" color="secondaryText">
          {minLabel}
        </Text>
        <Text variant="caption" color="secondaryText">
          {maxLabel}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { justifyContent: 'center', height: 16 },
  track: {
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  range: { position: 'absolute', height: 16, borderRadius: 8 },
  labels: { justifyContent: 'space-between' },
}));
