import type { CareType } from '../../domain/plant';
import type { ColorName } from '../theme';
import type { IconName } from './Icon';

export const CARE_STYLES: Record<
  CareType,
  { icon: IconName; color: ColorName }
> = {
  water: { icon: 'water', color: 'water' },
  fertilise: { icon: 'bottle-tonic-outline', color: 'fertilise' },
  repot: { icon: 'shovel', color: 'repot' },
  treat: { icon: 'bug-outline', color: 'danger' },
  other: { icon: 'leaf', color: 'accent' },
};
