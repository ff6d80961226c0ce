import type { Scene } from '../types';

export const LEARN_SCENES: Scene[] = [];
