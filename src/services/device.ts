export interface DeviceLocale {
  /** ISO 639-1, such as `zh`. */
  languageCode: string;
  /** ISO 3166-1 alpha-2, such as `AU`. */
  countryCode: string;
}

export interface Device {
  getLocale(): DeviceLocale;
  triggerHapticTick(): void;
  hideLaunchScreen(): Promise<void>;
}
