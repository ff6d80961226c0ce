import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDoneItems, type RoutineItem } from '../../../../domain/routine';
import { ProgressBar } from '../../../../shared/ui/ProgressBar';
import { Text } from '../../../../shared/ui/Text';

interface Props {
  items: readonly RoutineItem[];
}

export function RoutineProgressLabel({ items }: Props): ReactElement {
  const { t } = useTranslation('care');
  return (
    <Text variant="caption" color="secondaryText">
      {t('routine.progress', {
        done: countDoneItems(items),
        total: items.length,
      })}
    </Text>
  );
}

export function RoutineProgressBar({ items }: Props): ReactElement {
  const { t } = useTranslation('care');
  return (
    <ProgressBar
      accessibilityLabel={t('routine.progressLabel')}
      fraction={countDoneItems(items) / items.length}
    />
  );
}
