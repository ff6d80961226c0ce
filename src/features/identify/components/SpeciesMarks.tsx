import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Layout';

const DIFFICULTY_LEVELS = [1, 2, 3, 4, 5];

/** Five leaves, of which `difficulty` are highlighted. */
export function DifficultyMeter({
  difficulty,
}: {
  difficulty: number;
}): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <Row
      accessible
      role="img"
      aria-label={t('difficulty.label', { difficulty })}
      gap={0}
    >
      {DIFFICULTY_LEVELS.map(level => (
        <Icon
          key={level}
          name="leaf"
          size={16}
          color={level <= difficulty ? 'accent' : 'border'}
        />
      ))}
    </Row>
  );
}

export function PetSafetyMark({ isSafe }: { isSafe: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isSafe ? 'petSafety.safe' : 'petSafety.toxic')}
    >
      <Icon
        name={isSafe ? 'paw' : 'paw-off'}
        size={18}
        color={isSafe ? 'accent' : 'danger'}
      />
    </View>
  );
}
