import { GLOSSARY_TERMS } from '../../../content/glossary';
import { LANGUAGES } from '../../../domain/language';
import { searchGlossary } from '../searchGlossary';

function searchIds(query: string): string[] {
  return searchGlossary(query, 'en').map(term => term.id);
}

it('returns every term for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(GLOSSARY_TERMS.length);
});

it('lists English terms alphabetically', () => {
  expect(searchIds('').slice(0, 3)).toEqual([
    'acclimatising',
    'aerial-root',
    'aspect',
  ]);
});

it('lists Chinese terms by pinyin', () => {
  const names = searchGlossary('', 'zh').map(({ term }) => term.zh);
  expect(names.slice(0, 3)).toEqual(['斑锦', '板结', '半阴']);
});

it.each(LANGUAGES)('ranks each term first for its own %s name', language => {
  const firstIds = GLOSSARY_TERMS.map(
    ({ term }) => searchIds(term[language])[0],
  );
  expect(firstIds).toEqual(GLOSSARY_TERMS.map(term => term.id));
});

it.each([
  ['fertlizer', 'fertiliser'],
  ['humidty', 'humidity'],
  ['photosinthesis', 'photosynthesis'],
  ['光合做用', 'photosynthesis'],
])('tolerates the typo in "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('adds no typo matches to a correctly spelt word', () => {
  expect(searchIds('leaf')).not.toContain('slow-release-fertiliser');
});

it('matches one Chinese character', () => {
  expect(searchIds('根')).toEqual(
    expect.arrayContaining(['root-rot', 'aerial-root', 'root-bound']),
  );
});

it('matches full-width letters', () => {
  expect(searchIds('ＮＰＫ')[0]).toBe('npk');
});

it('matches a synonym', () => {
  expect(searchIds('bonsai')[0]).toBe('penjing');
});

it('matches words in any order', () => {
  expect(searchIds('rot root')[0]).toBe('root-rot');
});

it('matches a word that is only in a definition', () => {
  expect(searchIds('skewer')).toEqual(['soil-test']);
});

it('returns nothing for an unrelated word', () => {
  expect(searchIds('bicycle')).toEqual([]);
});
