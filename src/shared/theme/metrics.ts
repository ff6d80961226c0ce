export const GUTTER = 16;
export const GAP = 12;
export const TOUCH_TARGET = 48;

export const RADII = { bar: 26, card: 24, row: 20, control: 18 } as const;

export const DURATIONS_MS = { slide: 220, enter: 280, stagger: 50 } as const;

/** Caps the text scale in the header and the tab bar, which cannot scroll. */
export const BAR_MAX_FONT_SCALE = 1.3;
