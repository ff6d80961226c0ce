import {
  LIBRARY_CREDITS,
  LICENCE_TEXTS,
  RESOURCE_CREDITS,
} from '../../../src/content/licences';
import generated from '../../../src/content/licences/generated.json';
import {
  collectLicences,
  findCopyrightLines,
  splitParagraphs,
} from '../collectLicences';

it('matches the installed dependencies (update with `npm run licences`)', () => {
  expect(generated).toEqual(collectLicences());
});

it('has the text of every credited licence', () => {
  const creditsWithoutText = [...RESOURCE_CREDITS, ...LIBRARY_CREDITS].filter(
    credit => LICENCE_TEXTS[credit.licence] === undefined,
  );
  expect(creditsWithoutText).toEqual([]);
});

it('reads a copyright line written in Markdown', () => {
  expect(findCopyrightLines('# MIT\n\n_Copyright &copy; 2015, Ada_')).toEqual([
    'Copyright © 2015, Ada',
  ]);
});

it('ignores licence terms that start with the word copyright', () => {
  expect(findCopyrightLines('Copyright Holder is the author.')).toEqual([]);
});

it('joins the lines of a paragraph', () => {
  expect(splitParagraphs('First\n  line\n\nSecond')).toEqual([
    'First line',
    'Second',
  ]);
});
