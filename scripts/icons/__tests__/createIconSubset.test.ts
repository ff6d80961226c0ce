import { readFileSync } from 'node:fs';
import glyphMap from '../../../src/shared/ui/iconGlyphs.json';
import { createFont, createGlyphMap, FONT_PATHS } from '../createIconSubset';

it('matches the committed glyph map (update with `npm run icons`)', () => {
  expect(glyphMap).toEqual(createGlyphMap());
});

it.each(FONT_PATHS)(
  'matches %s (update with `npm run icons`)',
  async fontPath => {
    expect(readFileSync(fontPath).equals(await createFont())).toBe(true);
  },
);
