import { LANGUAGES } from '../../domain/language';
import {
  GLOSSARY_CATEGORIES,
  GLOSSARY_TERMS,
  GLOSSARY_TERMS_BY_ID,
} from '../glossary';

describe('glossary', () => {
  it('has at least 66 terms', () => {
    expect(GLOSSARY_TERMS.length).toBeGreaterThanOrEqual(66);
  });

  it('has terms in every category', () => {
    const categories = new Set(GLOSSARY_TERMS.map(entry => entry.category));

    expect(categories).toEqual(new Set(GLOSSARY_CATEGORIES));
  });

  it.each(LANGUAGES)('has unique term names in %s', language => {
    const names = GLOSSARY_TERMS.map(entry => entry.term[language]);

    expect(names).toEqual([...new Set(names)]);
  });

  it('indexes every term by its id', () => {
    for (const entry of GLOSSARY_TERMS) {
      expect(GLOSSARY_TERMS_BY_ID[entry.id]).toBe(entry);
    }
  });

  it('lists the American spelling of fertiliser as a synonym', () => {
    expect(GLOSSARY_TERMS_BY_ID.fertiliser.synonyms).toContain('fertilizer');
  });
});
