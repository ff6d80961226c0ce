import { parseColor } from '../math';

/** The colour of each pigment at a tone of 1 on white paper. */
export const PIGMENTS = {
  ink: parseColor('#1b1c1e'),
  sepia: parseColor('#2e241d'),
  indigo: parseColor('#2b4552'),
  cobalt: parseColor('#2f4f94'),
  inkGreen: parseColor('#22352f'),
  sapGreen: parseColor('#587a44'),
  ochre: parseColor('#a5703c'),
  gamboge: parseColor('#f0b02c'),
  rouge: parseColor('#c22f58'),
  crimson: parseColor('#b81f34'),
  vermilion: parseColor('#c93a28'),
};

export const PAPER_COLOR = parseColor('#f4ebd8');
