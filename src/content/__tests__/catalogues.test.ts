import type { LocalizedText } from '../../domain/language';
import { CITIES } from '../cities';
import { GLOSSARY_TERMS } from '../glossary';
import { HISTORY_CHAPTERS } from '../history';
import { PEST_GUIDES, REMEDIES_TO_AVOID } from '../pests';
import { ALL_SPECIES, OTHER_PLANT } from '../species';

const HAN_CHARACTER = /\p{Script=Han}/u;
const LATIN_LETTER_OR_DIGIT = /[A-Za-z0-9]/;
const ASCII_PUNCTUATION_AFTER_HAN = /\p{Script=Han}[,.;:?!]/u;

const CATALOGUES: [string, readonly { id: string }[]][] = [
  ['species', [OTHER_PLANT, ...ALL_SPECIES]],
  ['pest guides', PEST_GUIDES],
  ['remedies to avoid', REMEDIES_TO_AVOID],
  ['glossary', GLOSSARY_TERMS],
  ['cities', CITIES],
  ['history', HISTORY_CHAPTERS],
];

/** Returns every LocalizedText nested in `value`, at any depth. */
function collectLocalizedTexts(value: unknown): LocalizedText[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  if ('en' in value) {
    return [value as LocalizedText];
  }
  return Object.values(value).flatMap(collectLocalizedTexts);
}

describe.each(CATALOGUES)('%s', (_name, entries) => {
  const texts = collectLocalizedTexts(entries);

  it('has unique ids', () => {
    const ids = entries.map(entry => entry.id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it('has English in every en field', () => {
    const invalidTexts = texts.filter(
      ({ en }) => !LATIN_LETTER_OR_DIGIT.test(en),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has no Chinese in an en field', () => {
    expect(texts.filter(({ en }) => HAN_CHARACTER.test(en))).toEqual([]);
  });

  it('has Chinese in every zh field', () => {
    expect(texts.filter(({ zh }) => !HAN_CHARACTER.test(zh))).toEqual([]);
  });

  it('uses full-width punctuation in Chinese', () => {
    expect(
      texts.filter(({ zh }) => ASCII_PUNCTUATION_AFTER_HAN.test(zh)),
    ).toEqual([]);
  });
});
