import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_POINTS,
  SCORE_PARTS,
  type ScorePart,
} from '../../../domain/wizardScore';
import type { ColorName } from '../../../shared/theme';
import { Grid } from '../../../shared/ui/Grid';
import { Column } from '../../../shared/ui/Layout';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';

const PART_COLORS: Record<ScorePart, ColorName> = {
  light: 'fertilise',
  time: 'water',
  pets: 'accent',
};

export function ScoreBreakdown({
  points,
}: {
  points: Record<ScorePart, number>;
}): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <Grid columnCount={SCORE_PARTS.length} gap={8}>
      {SCORE_PARTS.map(part => (
        <Column key={part} accessible gap={4}>
          <Text variant="caption" color="secondaryText">
            {t(`results.parts.${part}`)}
          </Text>
          <ProgressBar
            accessibilityLabel={t(`results.parts.${part}`)}
            fraction={points[part] / MAX_POINTS[part]}
            color={PART_COLORS[part]}
          />
          <Text variant="captionBold">
            {t('results.points', {
              points: points[part],
              max: MAX_POINTS[part],
            })}
          </Text>
        </Column>
      ))}
    </Grid>
  );
}
