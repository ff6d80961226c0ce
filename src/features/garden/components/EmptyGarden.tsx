import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { ScrollContent } from '../../../shared/ui/Screen';
import { EmptyState } from '../../../shared/ui/states';

export function EmptyGarden(): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration="garden"
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button
          icon="plus"
          label={t('common:actions.addPlant')}
          onPress={() => navigation.navigate('PlantForm')}
        />
        <Button
          variant="surface"
          icon="auto-fix"
          label={t('empty.wizard')}
          onPress={() => navigation.navigate('Wizard')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
