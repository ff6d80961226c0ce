import type { GlossaryCategory } from '../../content/glossary';
import type { ColorName } from '../../shared/theme';
import type { IconName } from '../../shared/ui/Icon';

export const CATEGORY_STYLES: Record<
  GlossaryCategory,
  { icon: IconName; color: ColorName }
> = {
  water: { icon: 'water', color: 'water' },
  light: { icon: 'white-balance-sunny', color: 'fertilise' },
  soil: { icon: 'shovel', color: 'repot' },
  growth: { icon: 'sprout', color: 'accent' },
  health: { icon: 'shield-bug-outline', color: 'danger' },
  culture: { icon: 'flower', color: 'blossom' },
};
