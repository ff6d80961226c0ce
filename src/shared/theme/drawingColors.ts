import { useTheme } from './theme';

const SHARED_DRAWING_COLORS = {
  sun: '#FFCF4D',
  sunset: '#F28B4B',
  dusk: '#E59B8B',
  night: '#1B2A55',
  overcast: '#55708C',
  starlight: '#FFFFFF',
  pot: '#D9774B',
  potRim: '#E98F63',
  potShade: '#B65C37',
  soil: '#4A3226',
  root: '#F6E7C8',
  can: '#3F9BC4',
  canShade: '#2C7BA3',
  cold: '#5AAEF0',
  hill: '#2E7D5B',
  shadow: '#02100C',
};

const DARK_DRAWING_COLORS = {
  ...SHARED_DRAWING_COLORS,
  wall: '#1A4B54',
  wallGlow: '#2C7274',
  floor: '#15383F',
  frame: '#D5E6DD',
  sky: '#5FB0DC',
  leaf: '#52C08A',
  leafShade: '#2F9668',
  leafVein: '#B5EDCB',
};

export type DrawingColors = typeof DARK_DRAWING_COLORS;

const LIGHT_DRAWING_COLORS: DrawingColors = {
  ...SHARED_DRAWING_COLORS,
  wall: '#C9E0D8',
  wallGlow: '#E9F4EE',
  floor: '#F3E9D8',
  frame: '#FFFFFF',
  sky: '#8FD0F2',
  leaf: '#3DA872',
  leafShade: '#217A52',
  leafVein: '#C4F0D5',
};

/** The palette of the pictures that are drawn in SVG. Not for text. */
export function useDrawingColors(): DrawingColors {
  return useTheme().colorScheme === 'dark'
    ? DARK_DRAWING_COLORS
    : LIGHT_DRAWING_COLORS;
}
