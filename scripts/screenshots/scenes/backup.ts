import type { Scene } from '../types';

export const BACKUP_SCENES: Scene[] = [];
