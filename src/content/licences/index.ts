import generated from './generated.json';

export interface Credit {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  /** Copyright or attribution lines. */
  notice: string;
}

export const RESOURCE_CREDITS: readonly Credit[] = [
  {
    name: 'Plus Jakarta Sans',
    licence: 'OFL-1.1',
    notice:
      'Copyright 2020 The Plus Jakarta Sans Project Authors (https://github.com/tokotype/PlusJakartaSans)',
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    notice: 'Icons by Pictogrammers (https://pictogrammers.com)',
  },
  {
    name: 'Open-Meteo',
    licence: 'CC-BY-4.0',
    notice: 'Weather data by Open-Meteo.com (https://open-meteo.com)',
  },
];

/** Written by `npm run licences`. */
export const LIBRARY_CREDITS: readonly Credit[] = generated.libraries;

/** The paragraphs of each licence, by SPDX identifier. */
export const LICENCE_TEXTS: Partial<Record<string, readonly string[]>> = {
  ...generated.texts,
  'CC-BY-4.0': [
    'Licensed under the Creative Commons Attribution 4.0 International licence: https://creativecommons.org/licenses/by/4.0/',
    'Values are rounded for display, and temperatures may be converted to Fahrenheit.',
  ],
};
