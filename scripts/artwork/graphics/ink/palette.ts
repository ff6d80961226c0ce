import { parseColor } from '../math';

/** The colour of each pigment at a tone of 1 on white paper. */
export const PIGMENTS = {
  ink: parseColor('#1b1c1e'),
  sepia: parseColor('#2e241d'),
  indigo: parseColor('#2b4552'),
  cobalt: parseColor('#2f4f94'),
  inkGreen: parseColor('#252f2c'),
  sapGreen: parseColor('#5c744c'),
  ochre: parseColor('#a5703c'),
  gamboge: parseColor('#e6b042'),
  rouge: parseColor('#b43c55'),
  crimson: parseColor('#ad2a35'),
  vermilion: parseColor('#c93a28'),
};

export const PAPER_COLOR = parseColor('#f4ebd8');
