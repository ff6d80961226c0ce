import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeatherProblem } from '../../../data/weatherRefresh';
import { useServices } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Column } from '../../../shared/ui/Layout';

type Action = 'retry' | 'useLocation' | 'chooseCity' | 'openSettings';

/** The first action is the primary one. */
const ACTIONS: Record<WeatherProblem, readonly Action[]> = {
  noSource: [],
  permissionNeeded: ['useLocation', 'chooseCity'],
  permissionDenied: ['chooseCity', 'openSettings'],
  noCity: ['chooseCity'],
  noPosition: ['chooseCity', 'retry'],
  offline: ['retry'],
  requestFailed: ['retry'],
};

interface Props {
  problem: WeatherProblem;
  onRetry: () => void;
}

export function ProblemActions({
  problem,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation(['weather', 'common']);
  const { permissions } = useServices();
  const navigation = useAppNavigation();
  const buttons: Record<Action, { label: string; onPress: () => void }> = {
    retry: { label: t('common:actions.retry'), onPress: onRetry },
    useLocation: { label: t('actions.useLocation'), onPress: onRetry },
    chooseCity: {
      label: t('actions.chooseCity'),
      onPress: () => navigation.navigate('CityPicker'),
    },
    openSettings: {
      label: t('common:actions.openSettings'),
      onPress: () => permissions.openSettings(),
    },
  };
  if (ACTIONS[problem].length === 0) {
    return null;
  }
  return (
    <Column gap={8}>
      {ACTIONS[problem].map((action, index) => (
        <Button
          key={action}
          {...buttons[action]}
          variant={index === 0 ? 'primary' : 'secondary'}
        />
      ))}
    </Column>
  );
}
