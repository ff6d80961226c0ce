import type { Weather } from '../../domain/weather';

export type SkyCondition = 'clear' | 'partlyCloudy' | 'rain' | 'snow';

const MIN_CLOUDY_RAIN_CHANCE_PCT = 20;
const MIN_WET_RAIN_CHANCE_PCT = 50;

/** Estimates the day's sky from `rainChancePct`, because `Weather` has no cloud cover. */
export function getSkyCondition({
  tempC,
  rainChancePct,
}: Pick<Weather, 'tempC' | 'rainChancePct'>): SkyCondition {
  if (rainChancePct === null) {
    return 'partlyCloudy';
  }
  if (rainChancePct >= MIN_WET_RAIN_CHANCE_PCT) {
    return tempC <= 0 ? 'snow' : 'rain';
  }
  return rainChancePct >= MIN_CLOUDY_RAIN_CHANCE_PCT ? 'partlyCloudy' : 'clear';
}
