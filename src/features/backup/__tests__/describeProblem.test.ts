import { readFixture } from '../../../data/backup/testing/version1';
import { LANGUAGES } from '../../../domain/language';
import { i18n } from '../../../i18n';
import {
  describeCause,
  describeField,
  describeRecord,
} from '../describeProblem';

const t = i18n.getFixedT('en', 'backup');

it.each([
  ['jsonBytes', '50 MB'],
  ['unpackedBytes', '2 GB'],
  ['entryCount', '20,000 files'],
] as const)('states the limit %s as %s', (limit, expectedText) => {
  expect(describeCause({ cause: 'limitExceeded', limit }, t)).toContain(
    expectedText,
  );
});

it('states the version of a newer file', () => {
  expect(describeCause({ cause: 'newerVersion', version: 7 }, t)).toContain(
    'format 7',
  );
});

it('numbers records from 1', () => {
  const location = {
    section: 'careEvents',
    index: 11,
    nickname: '大龟',
  } as const;
  expect(describeRecord(location, i18n.getFixedT('zh', 'backup'))).toBe(
    '养护记录第 12 项 · 大龟',
  );
});

it.each(LANGUAGES)(
  'has a label in %s for every field that can be refused',
  language => {
    const fields = [...readFixture('version-1.json').matchAll(/"(\w+)":/g)].map(
      ([, field]) => String(field),
    );
    const translate = i18n.getFixedT(language, 'backup');
    const unlabelledFields = fields.filter(
      field => describeField(field, translate) === field,
    );
    // These are named as a whole section, or make the file foreign.
    expect(unlabelledFields).toEqual(['format', 'settings', 'wizardAnswer']);
  },
);
