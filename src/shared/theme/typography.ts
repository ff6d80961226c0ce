import type { TextStyle } from 'react-native';
import type { Language } from '../../domain/language';

type Fonts = Record<'medium' | 'bold', TextStyle>;

/** Figures inside a drawing use these families in every language. */
export const LATIN_FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
};

const FONTS: Record<Language, Fonts> = {
  en: {
    medium: { fontFamily: LATIN_FONT_FAMILIES.medium },
    bold: { fontFamily: LATIN_FONT_FAMILIES.bold },
  },
  zh: { medium: { fontWeight: '400' }, bold: { fontWeight: '700' } },
};

const ITALIC_FONT: TextStyle = { fontFamily: 'PlusJakartaSans-MediumItalic' };

export type TextVariant =
  | 'display'
  | 'header'
  | 'title'
  | 'subtitle'
  | 'label'
  | 'reading'
  | 'body'
  | 'caption'
  | 'captionBold'
  | 'latinName';

export type Typography = Record<TextVariant, TextStyle>;

export function createTypography(language: Language): Typography {
  const { medium, bold } = FONTS[language];
  return {
    display: { ...bold, fontSize: 36, lineHeight: 44 },
    header: { ...bold, fontSize: 24, lineHeight: 32 },
    title: { ...bold, fontSize: 19, lineHeight: 26 },
    subtitle: { ...bold, fontSize: 16, lineHeight: 22 },
    label: { ...bold, fontSize: 14, lineHeight: 20 },
    reading: { ...medium, fontSize: 16, lineHeight: 27 },
    body: { ...medium, fontSize: 15, lineHeight: 22 },
    caption: { ...medium, fontSize: 13, lineHeight: 18 },
    captionBold: { ...bold, fontSize: 13, lineHeight: 18 },
    latinName: { ...ITALIC_FONT, fontSize: 13, lineHeight: 18 },
  };
}
