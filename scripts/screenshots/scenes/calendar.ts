import type { Scene } from '../types';

export const CALENDAR_SCENES: Scene[] = [];
