import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { joinDetails } from '../../../i18n/formatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useTheme } from '../../../shared/theme';
import { Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { getChartPoints } from '../heightChartPoints';
import type { HeightEntry } from '../hooks/useGrowthEntries';

const HEIGHT = 84;
const DOT_RADIUS = 5;
/** The part of the area that lies under the lowest point. */
const BASE_HEIGHT = 12;

/** `entries` has two or more measurements, oldest first. */
export function HeightChart({
  entries,
}: {
  entries: readonly HeightEntry[];
}): ReactElement {
  const { t } = useTranslation('plant');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(2 * DOT_RADIUS);
  const points = getChartPoints(entries).map(({ x, y }) => ({
    x: DOT_RADIUS + x * (width - 2 * DOT_RADIUS),
    y: DOT_RADIUS + (1 - y) * (HEIGHT - BASE_HEIGHT - DOT_RADIUS),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points.at(-1)!;
  const formatEntry = ({ on, heightCm }: HeightEntry): string =>
    joinDetails(formatDate(on), t('growth.height', { heightCm }));
  const from = formatEntry(entries[0]!);
  const to = formatEntry(entries.at(-1)!);

  return (
    <View
      accessible
      role="img"
      aria-label={t('growth.chart', { from, to })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${DOT_RADIUS},${HEIGHT} ${line} ${lastPoint.x},${HEIGHT}`}
          fill={colors.accent}
          fillOpacity={0.14}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={DOT_RADIUS}
          fill={colors.accent}
        />
      </Svg>
      <Row isWrapping gap={4} style={styles.labels}>
        <Text variant="caption" color="secondaryText">
          {from}
        </Text>
        <Text variant="caption" color="secondaryText">
          {to}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', marginTop: 4 },
});
