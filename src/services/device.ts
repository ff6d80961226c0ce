export interface DeviceLocale {
  /** ISO 639-1, such as `zh`. */
  languageCode: string;
  /** ISO 3166-1 alpha-2, such as `AU`. */
  countryCode: string;
}

export interface Device {
  getLocale(): DeviceLocale;
  /** Applies the theme to system dialogs and pickers. */
  setColorScheme(colorScheme: 'dark' | 'light' | 'system'): void;
  triggerHapticTick(): void;
  hideLaunchScreen(): Promise<void>;
}
