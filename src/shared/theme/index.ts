export * from './colors';
export * from './metrics';
export * from './theme';
export type { TextVariant } from './typography';
