import * as z from 'zod';
import { LANGUAGES } from '../../src/domain/language';
import type { Variant } from './types';

/** Comma-separated lists from the command line. */
export interface VariantOptions {
  sizes?: string;
  themes?: string;
  languages?: string;
  'font-scales'?: string;
}

const DEFAULT_LAYOUTS = [
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 1 },
  { width: 390, height: 844, fontScale: 2 },
];

function parsePositiveNumber(text: string | undefined): number {
  const value = Number(text);
  if (!(value > 0)) {
    throw new Error(`Expected a positive number, got "${text}"`);
  }
  return value;
}

function listLayouts({ sizes, 'font-scales': fontScales }: VariantOptions) {
  if (sizes === undefined && fontScales === undefined) {
    return DEFAULT_LAYOUTS;
  }
  return (sizes ?? '390x844').split(',').flatMap(size => {
    const [width, height] = size.split('x');
    return (fontScales ?? '1').split(',').map(fontScale => ({
      width: parsePositiveNumber(width),
      height: parsePositiveNumber(height),
      fontScale: parsePositiveNumber(fontScale),
    }));
  });
}

export function listVariants(options: VariantOptions): Variant[] {
  const themes = z
    .array(z.enum(['dark', 'light']))
    .parse((options.themes ?? 'dark,light').split(','));
  const languages = z
    .array(z.enum(LANGUAGES))
    .parse(options.languages?.split(',') ?? LANGUAGES);

  return listLayouts(options).flatMap(layout =>
    themes.flatMap(theme =>
      languages.map(language => ({ ...layout, theme, language })),
    ),
  );
}

export function formatLayout({ width, height, fontScale }: Variant): string {
  const textSize = fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;
  return `${width}x${height}${textSize}`;
}

export function formatVariant(variant: Variant): string {
  return `${formatLayout(variant)}-${variant.theme}-${variant.language}`;
}
