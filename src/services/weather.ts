import type { Coordinates, Weather } from '../domain/weather';

export interface WeatherSource {
  /** Rejects on a network error, a refusal, an invalid response, or when `signal` aborts. */
  get(lat: number, lon: number, signal?: AbortSignal): Promise<Weather>;
}

export interface DeviceLocation {
  /** Returns a coarse position. Never prompts; rejects without permission or a position in time. */
  getCoordinates(): Promise<Coordinates>;
}

export interface NetworkStatus {
  /** True only when the device reports no connection. */
  isOffline(): Promise<boolean>;
}
