import type { Scene } from '../types';

export const IDENTIFY_SCENES: Scene[] = [];
