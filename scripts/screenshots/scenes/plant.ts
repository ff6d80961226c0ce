import type { Scene } from '../types';

export const PLANT_SCENES: Scene[] = [];
