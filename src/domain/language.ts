export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same text in every language. */
export type LocalizedText = Record<Language, string>;
