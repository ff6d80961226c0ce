const SHARED_COLORS = {
  primary: '#0C7489',
  /** Text on `primary`, `due`, `overdue`, `scrim` and `viewer`. */
  onFill: '#FFFFFF',
  due: '#1668AD',
  overdue: '#B5361E',
  /** Behind a label that lies on a picture. */
  scrim: '#06221CCC',
  backdrop: '#02100CB3',
  /** Behind a full-screen picture. */
  viewer: '#04140F',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#06221C',
  backgroundGlow: '#0E3F31',
  barStart: '#08271F',
  barEnd: '#0F4636',
  /** Separates a bar from the cards that scroll under it. */
  barShadow: '#02100C66',
  surface: '#1B4639',
  raised: '#285747',
  /** Tracks and input fields. */
  sunken: '#051C16',
  border: '#3F6B5C',
  text: '#FFFFFF',
  secondaryText: '#B9D3C8',
  accent: '#5FE0B3',
  onAccent: '#06221C',
  water: '#8CCBFA',
  fertilise: '#FFD666',
  repot: '#E8BD9C',
  blossom: '#E3BDF5',
  danger: '#FFB3A3',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#E6F1EA',
  backgroundGlow: '#E6F1EA',
  barStart: '#F9FCFA',
  barEnd: '#F9FCFA',
  barShadow: '#12382E24',
  surface: '#FFFFFF',
  raised: '#EDF5F0',
  sunken: '#DFEBE4',
  border: '#BFD4C9',
  text: '#12382E',
  secondaryText: '#4A6B60',
  accent: '#09745A',
  onAccent: '#FFFFFF',
  water: '#1668AD',
  fertilise: '#856200',
  repot: '#8A5430',
  blossom: '#8344A3',
  danger: '#B5361E',
};

/** `color` is `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
