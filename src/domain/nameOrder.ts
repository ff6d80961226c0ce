// The `zh` collation orders Chinese by pinyin and leaves the Latin alphabet as in English.
const collator = new Intl.Collator('zh', { numeric: true });

/** Natural order: "Fern 2" precedes "Fern 10". */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}

export function comparePlantsByName(
  a: { id: string; nickname: string },
  b: { id: string; nickname: string },
): number {
  return compareNames(a.nickname, b.nickname) || (a.id < b.id ? -1 : 1);
}
