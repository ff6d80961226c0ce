export * from './colors';
export * from './drawingColors';
export * from './metrics';
export * from './theme';
export { LATIN_FONT_FAMILIES, type TextVariant } from './typography';
