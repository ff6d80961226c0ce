import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  calculateHeat,
  findSuitableDistances,
  getHeatVerdict,
  type HeatVerdict,
  type LightRange,
} from '../../../../domain/heat';
import type { NumberRange } from '../../../../domain/limits';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import type { ColorName } from '../../../../shared/theme';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Column, Row } from '../../../../shared/ui/Layout';
import { Text } from '../../../../shared/ui/Text';
import { DrawingCard } from '../drawing/DrawingCard';
import { HeatBar } from './HeatBar';
import { WINDOW_SCENE_HEIGHT, WindowScene } from './WindowScene';

const VERDICT_STYLES: Record<
  HeatVerdict,
  { icon: IconName; color: ColorName }
> = {
  tooDark: { icon: 'weather-night', color: 'water' },
  good: { icon: 'check-circle', color: 'accent' },
  tooStrong: { icon: 'fire', color: 'danger' },
};

function Verdict({ verdict }: { verdict: HeatVerdict }): ReactElement {
  const { t } = useTranslation('care');
  const { icon, color } = VERDICT_STYLES[verdict];
  return (
    <Row gap={6}>
      <Icon name={icon} color={color} size={20} />
      <Text variant="title" color={color} style={styles.verdict}>
        {t(`sunlight.verdicts.${verdict}`)}
      </Text>
    </Row>
  );
}

function SuitableDistances({
  distances,
}: {
  distances: NumberRange | null;
}): ReactElement {
  const { t } = useTranslation('care');
  function formatDistances({ min, max }: NumberRange): string {
    if (max === 0) {
      return t('sunlight.distances.sill');
    }
    return min === 0
      ? t('sunlight.distances.within', { max })
      : t('sunlight.distances.between', { min, max });
  }
  return (
    <Text variant="caption" color="secondaryText">
      {distances ? formatDistances(distances) : t('sunlight.distances.none')}
    </Text>
  );
}

interface Props {
  baseHeat: number;
  /** Null while the typed distance is invalid. */
  distanceM: number | null;
  range: LightRange;
}

export function HeatCard({ baseHeat, distanceM, range }: Props): ReactElement {
  const { t } = useTranslation('care');
  const Stack = useIsLargeText() ? Column : Row;
  const heat = distanceM === null ? null : calculateHeat(baseHeat, distanceM);
  const suitableDistances = findSuitableDistances(baseHeat, range);
  return (
    <DrawingCard
      height={WINDOW_SCENE_HEIGHT}
      drawing={
        <WindowScene
          baseHeat={baseHeat}
          distanceM={distanceM}
          suitableDistances={suitableDistances}
        />
      }
    >
      <Stack aria-live="polite">
        <Text variant="display" style={styles.reading}>
          {heat ?? '–'}
        </Text>
        <Column gap={0} style={styles.verdict}>
          {heat === null ? (
            <Text variant="title" color="secondaryText">
              {t('sunlight.noDistance')}
            </Text>
          ) : (
            <Verdict verdict={getHeatVerdict(heat, range)} />
          )}
          <SuitableDistances distances={suitableDistances} />
        </Column>
      </Stack>
      <HeatBar heat={heat} range={range} />
    </DrawingCard>
  );
}

const styles = StyleSheet.create({
  reading: { minWidth: 50 },
  verdict: { flexShrink: 1 },
});
