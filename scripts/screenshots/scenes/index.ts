import type { Scene } from '../types';
import { BACKUP_SCENES } from './backup';
import { CALENDAR_SCENES } from './calendar';
import { CARE_SCENES } from './care';
import { GARDEN_SCENES } from './garden';
import { IDENTIFY_SCENES } from './identify';
import { LEARN_SCENES } from './learn';
import { PLANT_SCENES } from './plant';
import { SETTINGS_SCENES } from './settings';

export const SCENES: Scene[] = [
  ...GARDEN_SCENES,
  ...PLANT_SCENES,
  ...CALENDAR_SCENES,
  ...IDENTIFY_SCENES,
  ...CARE_SCENES,
  ...LEARN_SCENES,
  ...SETTINGS_SCENES,
  ...BACKUP_SCENES,
];
