import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateWateringIntervalDays } from '../../domain/schedule';
import { getWeatherCondition } from '../../domain/weather';
import { useScheduleContext, useSeason } from './useAppState';

/** Returns a function that states today's watering interval and its reason in one sentence. */
export function useIntervalExplanation(): (baseIntervalDays: number) => string {
  const { t } = useTranslation();
  const { weather } = useScheduleContext();
  const season = useSeason();
  return useCallback(
    baseIntervalDays => {
      const condition = getWeatherCondition(weather);
      const isNeutralSeason = season === 'spring' || season === 'autumn';
      if (isNeutralSeason && condition === 'mild') {
        return t('interval.inSeason', {
          count: baseIntervalDays,
          season: t(`interval.seasons.${season}`),
        });
      }
      const reasons = [
        !isNeutralSeason && t(`interval.reasons.${season}`),
        condition !== 'mild' && t(`interval.reasons.${condition}`),
      ];
      return t('interval.adjusted', {
        base: t('interval.base', { count: baseIntervalDays }),
        reasons: reasons.filter(Boolean).join(t('interval.separator')),
        count: calculateWateringIntervalDays(baseIntervalDays, season, weather),
      });
    },
    [season, t, weather],
  );
}
