import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { WeatherProblem } from '../../../data/weatherRefresh';
import { joinDetails } from '../../../i18n/formatters';
import { useSeason } from '../../../shared/hooks/useAppState';
import { useTheme } from '../../../shared/theme';
import { Card } from '../../../shared/ui/Card';
import {
  Illustration,
  type IllustrationName,
} from '../../../shared/ui/Illustration';
import { Column } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { ProblemActions } from './ProblemActions';

const ILLUSTRATION_WIDTH = 140;

const ILLUSTRATIONS: Record<WeatherProblem, IllustrationName> = {
  noSource: 'weather',
  permissionNeeded: 'location',
  permissionDenied: 'location',
  noCity: 'location',
  noPosition: 'location',
  offline: 'weather',
  requestFailed: 'weather',
};

export function LoadingWeatherCard(): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { colors } = useTheme();
  const season = useSeason();
  return (
    <Card>
      <Illustration name="weather" width={ILLUSTRATION_WIDTH} />
      <Column gap={4}>
        <Text variant="title" isCentered>
          {t(`common:seasons.${season}`)}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('loading')}
        </Text>
      </Column>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </Card>
  );
}

interface Props {
  problem: WeatherProblem;
  onRetry: () => void;
}

export function NoWeatherCard({ problem, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const season = useSeason();
  return (
    <Card>
      <Illustration name={ILLUSTRATIONS[problem]} width={ILLUSTRATION_WIDTH} />
      <Column gap={4}>
        <Text role="heading" variant="title" isCentered>
          {joinDetails(t(`common:seasons.${season}`), t('noWeather'))}
        </Text>
        <Text isCentered>{t(`problems.${problem}`)}</Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {t('seasonOnly')}
        </Text>
      </Column>
      <ProblemActions problem={problem} onRetry={onRetry} />
    </Card>
  );
}
