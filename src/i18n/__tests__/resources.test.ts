import type { Language } from '../../domain/language';
import { resources } from '../resources';

type Namespace = keyof typeof resources.en;

const NAMESPACES = Object.keys(resources.en) as Namespace[];

function flattenMessages(
  messages: object,
  prefix = '',
): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(language: Language, namespace: Namespace): string[] {
  return flattenMessages(resources[language][namespace])
    .map(([key]) => key)
    .sort();
}

/** Returns names without their formats. Omits `count` from singular forms, where English may spell it out: "Every day". */
function listPlaceholders(key: string, text: string): string[] {
  const placeholders = new Set(text.match(/(?<={{)\w+/g));
  if (key.endsWith('_one')) {
    placeholders.delete('count');
  }
  return [...placeholders].sort();
}

function getPlaceholdersByKey(
  language: Language,
  namespace: Namespace,
): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(resources[language][namespace]).map(([key, text]) => [
      key,
      listPlaceholders(key, text),
    ]),
  );
}

function listKeysWithSuffix(keys: string[], suffix: string): string[] {
  return keys
    .filter(key => key.endsWith(suffix))
    .map(key => key.slice(0, -suffix.length))
    .sort();
}

it('has the same namespaces in both languages', () => {
  expect(Object.keys(resources.zh).sort()).toEqual([...NAMESPACES].sort());
});

describe.each(NAMESPACES)('namespace %s', namespace => {
  it('has the same keys in both languages', () => {
    expect(listKeys('zh', namespace)).toEqual(listKeys('en', namespace));
  });

  it('has the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey('zh', namespace)).toEqual(
      getPlaceholdersByKey('en', namespace),
    );
  });

  it('has both forms of every plural', () => {
    const keys = listKeys('en', namespace);
    expect(listKeysWithSuffix(keys, '_one')).toEqual(
      listKeysWithSuffix(keys, '_other'),
    );
  });
});
