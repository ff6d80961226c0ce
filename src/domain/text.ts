export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims, and removes NUL characters, at which SQLite truncates text. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Folds case, full-width forms, accents and repeated spaces, for matching only. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export type ParsedNumber = number | 'invalid' | 'ambiguous';

/** Reads "12.5", "12,5" and "１２．５" as 12.5. "1,200" can mean 1200 or 1.2, so it is ambiguous. */
export function parseNumber(text: string): ParsedNumber {
  const normalizedText = text.normalize('NFKC').trim();
  if (/^[1-9]\d{0,2},\d{3}$/.test(normalizedText)) {
    return 'ambiguous';
  }
  const decimalText = normalizedText.replace(/[,。]/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimalText)
    ? Number(decimalText)
    : 'invalid';
}
