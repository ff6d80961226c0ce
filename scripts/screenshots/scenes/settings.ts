import type { Scene } from '../types';

export const SETTINGS_SCENES: Scene[] = [];
