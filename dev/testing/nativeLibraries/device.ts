import type { NativeConfig } from 'react-native-config';

/* Libraries without state of their own. */

export const imageResizerLibrary = { createResizedImage: jest.fn() };

/** Calls back only when a test says so, like a provider without a position. */
export const geolocationLibrary = { getCurrentPosition: jest.fn() };

export const bootSplashLibrary = { hide: jest.fn(async () => {}) };

export const hapticFeedbackLibrary = { trigger: jest.fn() };

export const localizeLibrary = {
  getLocales: () => [{ languageCode: 'en', countryCode: 'US' }],
  getCountry: () => 'AU',
};

/** The contents of .env. */
export const configLibrary: NativeConfig = {};
