import { toCalendarDate } from '../domain/calendarDate';
import type { ScheduleContext } from '../domain/schedule';
import { getApplicableWeather } from '../domain/weather';
import type { Services } from '../services';
import { loadSettings } from './settings';
import { storedWeatherCache } from './weatherCache';

/** The context for today, for code outside React. Screens use `useScheduleContext`. */
export async function loadScheduleContext(
  services: Services,
): Promise<ScheduleContext> {
  const now = services.clock.now();
  const { hemisphere } = await loadSettings(services);
  const weatherCache = await storedWeatherCache.load(services);
  return {
    date: toCalendarDate(now),
    hemisphere,
    weather: getApplicableWeather(weatherCache, now),
  };
}
