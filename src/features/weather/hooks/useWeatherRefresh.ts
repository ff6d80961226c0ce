import { useEffect } from 'react';
import { useForegroundEffect } from '../../../shared/hooks/useForegroundEffect';
import { useServices } from '../../../shared/hooks/useServices';
import { getWeatherRefresher } from '../weatherRefresher';

/** Refreshes the weather at launch, in the foreground and after a change of location. Never prompts. */
export function useWeatherRefresh(): void {
  const refresher = getWeatherRefresher(useServices());
  useEffect(() => refresher.start(), [refresher]);
  useForegroundEffect(refresher.refresh);
}
