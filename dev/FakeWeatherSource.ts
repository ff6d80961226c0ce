import type { Coordinates, Weather } from '../src/domain/weather';
import type { WeatherSource } from '../src/services/weather';

export interface FakeWeatherBehaviour {
  weather: Weather;
  delayMs: number;
  /** `fail` is an unreachable server; `refuse` is an HTTP refusal. */
  outcome: 'succeed' | 'fail' | 'refuse';
}

export const DEFAULT_WEATHER_BEHAVIOUR: FakeWeatherBehaviour = {
  weather: { tempC: 22, humidityPct: 55, uvIndex: 5, rainChancePct: 20 },
  delayMs: 0,
  outcome: 'succeed',
};

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export class FakeWeatherSource implements WeatherSource {
  behaviour = DEFAULT_WEATHER_BEHAVIOUR;
  readonly requests: Coordinates[] = [];

  configure(patch: Partial<FakeWeatherBehaviour>): void {
    this.behaviour = { ...this.behaviour, ...patch };
  }

  async get(lat: number, lon: number, signal?: AbortSignal): Promise<Weather> {
    const { weather, delayMs, outcome } = this.behaviour;
    this.requests.push({ lat, lon });
    if (delayMs > 0 && !signal?.aborted) {
      await waitForDelay(delayMs, signal);
    }
    if (signal?.aborted) {
      throw new Error('Weather request aborted');
    }
    if (outcome === 'fail') {
      throw new Error('Network request failed');
    }
    if (outcome === 'refuse') {
      throw new Error('Weather request refused with status 429');
    }
    return { ...weather };
  }
}
