import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeatherCache } from '../../../shared/hooks/useAppState';
import { Notice } from '../../../shared/ui/Notice';
import { useWeatherStatus } from '../hooks/useWeatherStatus';
import { LoadingWeatherCard, NoWeatherCard } from './NoWeatherCard';
import { ProblemActions } from './ProblemActions';
import { WeatherCard } from './WeatherCard';

/** The cached weather at any age, and the reason when it is missing or cannot be updated. */
export function WeatherSummary(): ReactElement {
  const { t } = useTranslation('weather');
  const cache = useWeatherCache();
  const { isRefreshing, problem, requestRefresh } = useWeatherStatus();
  const hasProblem = problem !== null && !isRefreshing;

  if (cache === null) {
    return hasProblem ? (
      <NoWeatherCard problem={problem} onRetry={requestRefresh} />
    ) : (
      <LoadingWeatherCard />
    );
  }
  return (
    <>
      <WeatherCard cache={cache} isRefreshing={isRefreshing} />
      {hasProblem && (
        <Notice
          icon="cloud-off-outline"
          color="fertilise"
          message={t(`problems.${problem}`)}
        >
          <ProblemActions problem={problem} onRetry={requestRefresh} />
        </Notice>
      )}
    </>
  );
}
