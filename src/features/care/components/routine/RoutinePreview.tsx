import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type RoutineItem,
  selectPreviewItems,
} from '../../../../domain/routine';
import { useIsLargeText } from '../../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { TOUCH_TARGET } from '../../../../shared/theme';
import { Button } from '../../../../shared/ui/Button';
import { Icon } from '../../../../shared/ui/Icon';
import { Column, Row } from '../../../../shared/ui/Layout';
import { FadeIn } from '../../../../shared/ui/motion';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { QueryFallback } from '../../../../shared/ui/states';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useRoutine } from '../../hooks/useRoutine';
import { useTaskToggle } from '../../hooks/useTaskToggle';
import { CustomTaskModal } from './CustomTaskModal';
import { RoutineProgressBar, RoutineProgressLabel } from './RoutineProgress';
import { RoutineStatusCard } from './RoutineStatusCard';
import { RoutineTile } from './RoutineTile';

const PREVIEW_ITEM_COUNT = 3;

function PreviewTasks({
  items,
}: {
  items: readonly RoutineItem[];
}): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const toggleTask = useTaskToggle();
  const isLargeText = useIsLargeText();

  if (items.every(item => item.isDone)) {
    return <RoutineStatusCard status="allDone" />;
  }
  return (
    <>
      {selectPreviewItems(items, PREVIEW_ITEM_COUNT).map((item, index) => (
        <FadeIn key={item.id} index={index}>
          <RoutineTile
            item={item}
            hasPicture={!isLargeText}
            onToggle={toggleTask}
          />
        </FadeIn>
      ))}
      {items.length > PREVIEW_ITEM_COUNT && (
        <Button
          label={t('routine.seeAll', { total: items.length })}
          variant="surface"
          onPress={() => navigation.navigate('Routine')}
        />
      )}
    </>
  );
}

function EmptyPreview(): ReactElement {
  const { t } = useTranslation('care');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <RoutineStatusCard status="empty">
      <Button
        label={t('routine.add')}
        icon="plus"
        variant="secondary"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <CustomTaskModal onClose={() => setIsAdding(false)} />}
    </RoutineStatusCard>
  );
}

/** Today's progress and the next few tasks. */
export function RoutinePreview(): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { items, query } = useRoutine();
  const hasItems = items !== undefined && items.length > 0;
  return (
    <Column gap={10}>
      <View>
        <Touchable
          accessibilityHint={t('routine.openHint')}
          onPress={() => navigation.navigate('Routine')}
          style={styles.header}
        >
          <SectionHeader title={t('routine.title')}>
            <Row gap={4}>
              {hasItems && <RoutineProgressLabel items={items} />}
              <Icon name="chevron-right" />
            </Row>
          </SectionHeader>
        </Touchable>
        {hasItems && <RoutineProgressBar items={items} />}
      </View>
      {items === undefined && (
        <View style={styles.fallback}>
          <QueryFallback query={query} />
        </View>
      )}
      {items?.length === 0 && <EmptyPreview />}
      {hasItems && <PreviewTasks items={items} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: -6,
    paddingVertical: 6,
  },
  // About the height of the tasks, so that the tools do not jump when they load.
  fallback: { minHeight: 224 },
});
