import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/routes';
import { Button } from './Button';
import { ScrollScreen } from './Screen';
import { EmptyState } from './states';

/** For a screen whose plant was deleted while it stayed open in another tab. */
export function MissingPlantScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen title={t('tabs.GardenTab')}>
      <EmptyState illustration="search" message={t('errors.missingPlant')}>
        <Button label={t('actions.back')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
