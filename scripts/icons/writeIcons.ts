import { writeFileSync } from 'node:fs';
import {
  createFont,
  createGlyphMap,
  FONT_PATHS,
  GLYPH_MAP_PATH,
} from './createIconSubset';

async function writeIcons(): Promise<void> {
  const font = await createFont();
  for (const fontPath of FONT_PATHS) {
    writeFileSync(fontPath, font);
  }
  writeFileSync(
    GLYPH_MAP_PATH,
    `${JSON.stringify(createGlyphMap(), null, 2)}\n`,
  );
  console.log(`Wrote ${[...FONT_PATHS, GLYPH_MAP_PATH].join(', ')}`);
}

writeIcons();
