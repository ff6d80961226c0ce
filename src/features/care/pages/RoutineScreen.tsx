import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { Fab } from '../../../shared/ui/Fab';
import { Screen, ScrollContent } from '../../../shared/ui/Screen';
import { EmptyState, QueryFallback } from '../../../shared/ui/states';
import { CustomTaskModal } from '../components/routine/CustomTaskModal';
import { RoutineBuilder } from '../components/routine/RoutineBuilder';
import { useRoutine } from '../hooks/useRoutine';

export function RoutineScreen(): ReactElement {
  const { t } = useTranslation('care');
  const { items, query } = useRoutine();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={t('routine.title')}>
      {items === undefined && <QueryFallback query={query} />}
      {items?.length === 0 && (
        <ScrollContent>
          <EmptyState
            illustration="calendar"
            title={t('routine.empty.title')}
            message={t('routine.empty.message')}
          >
            <Button
              label={t('routine.add')}
              icon="plus"
              onPress={() => setIsAdding(true)}
            />
          </EmptyState>
        </ScrollContent>
      )}
      {items !== undefined && items.length > 0 && (
        <>
          <RoutineBuilder items={items} />
          <Fab
            accessibilityLabel={t('routine.add')}
            onPress={() => setIsAdding(true)}
          />
        </>
      )}
      {isAdding && <CustomTaskModal onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
