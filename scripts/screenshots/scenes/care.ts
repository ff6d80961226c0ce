import type { Scene } from '../types';

export const CARE_SCENES: Scene[] = [];
