import fullGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { ICON_NAMES } from './iconNames';

const FULL_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const GLYPH_MAP_PATH = 'src/shared/ui/iconGlyphs.json';
/** Xcode and the preview read the first path, and Gradle the second. */
export const FONT_PATHS = [
  'assets/fonts/MaterialDesignIcons.ttf',
  'android/app/src/main/assets/fonts/MaterialDesignIcons.ttf',
];

/** Maps each of `ICON_NAMES` to its code point. */
export function createGlyphMap(): Record<string, number> {
  return Object.fromEntries(ICON_NAMES.map(name => [name, fullGlyphMap[name]]));
}

/** Returns a TrueType font with the glyphs of `ICON_NAMES` and the full font's PostScript name. */
export function createFont(): Promise<Buffer> {
  const characters = String.fromCodePoint(...Object.values(createGlyphMap()));
  return subsetFont(readFileSync(FULL_FONT_PATH), characters);
}
